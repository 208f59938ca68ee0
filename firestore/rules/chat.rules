function getChatThread(threadId) {
  return get(/databases/$(database)/documents/chatThreads/$(threadId)).data;
}

function isChatMember(thread) {
  return isUser(thread.parentId) || isUser(thread.teacherId);
}

// Whether the written document names the members of the thread, and the user is one of them.
function isWrittenByChatMember(thread) {
  return isChatMember(thread)
    && request.resource.data.parentId == thread.parentId
    && request.resource.data.teacherId == thread.teacherId;
}

function hasLinkedChatWard(thread) {
  return exists(/databases/$(database)/documents/parentLinks/$(thread.parentId + '_' + thread.studentId));
}

function isValidChatContent(message) {
  return isIdList(message.imageKeys, 3)
    && (isText(message.text, 1, 2000) || (message.text == null && message.imageKeys.size() > 0));
}

match /chatThreads/{threadId} {
  allow read: if isChatMember(resource.data);
}

match /chatMessages/{messageId} {
  allow read: if isChatMember(getChatThread(resource.data.threadId));
  allow create: if hasFields(['threadId', 'parentId', 'teacherId', 'authorId', 'text', 'imageKeys', 'createdAt'])
    && isWrittenByChatMember(getChatThread(request.resource.data.threadId))
    && hasLinkedChatWard(getChatThread(request.resource.data.threadId))
    && isCounted('chatMessage', messageId)
    && request.resource.data.authorId == request.auth.uid
    && request.resource.data.createdAt == request.time
    && isValidChatContent(request.resource.data);
  allow update: if isMessageDeletion();
}

match /chatReadMarkers/{markerId} {
  allow create, update: if hasFields(['parentId', 'teacherId', 'readAt'])
    && isWrittenByChatMember(getChatThread(request.resource.data.parentId + '_' + request.resource.data.teacherId))
    && markerId == request.resource.data.parentId + '_' + request.resource.data.teacherId + '_' + request.auth.uid
    && request.resource.data.readAt == request.time
    // Not markerId, which would keep the other member's id in the counter after their purge.
    && isCounted('chatReadMarker', request.auth.uid);
}
