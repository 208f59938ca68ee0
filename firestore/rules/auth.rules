match /users/{userId} {
  allow get: if isUser(userId);
  allow update: if isUser(userId)
    && changesOnly(['name', 'language', 'pushTokens', 'mutedCategories'])
    && isText(request.resource.data.name, 1, 60)
    && (request.resource.data.name == resource.data.name || isCounted('rename', userId))
    && request.resource.data.language in ['en', 'hi']
    && request.resource.data.pushTokens is list
    && request.resource.data.pushTokens.size() <= 20
    && request.resource.data.pushTokens.join('').size() <= 20000
    && isIdList(request.resource.data.mutedCategories, 20);
}

match /invitations/{invitationId} {
  allow read: if isUser(resource.data.inviterId);
}

match /parentLinks/{linkId} {
  allow read: if isUser(resource.data.parentId) || isUser(resource.data.studentId);
}
