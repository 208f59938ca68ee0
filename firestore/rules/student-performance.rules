match /performanceSummaries/{summaryId} {
  allow read: if isUser(resource.data.studentId)
    || isUser(resource.data.teacherId)
    || isParentOf(resource.data.studentId);
}

match /leaderboardEntries/{entryId} {
  allow read: if isBatchMember(resource.data.batchId);
}

match /batchInsights/{batchId} {
  allow get: if ownsBatch(batchId);
}

match /attentionFlags/{flagId} {
  allow read: if isUser(resource.data.teacherId);
}

match /peerGroups/{groupId} {
  allow read: if ownsBatch(resource.data.batchId);
}

match /peerGroupMembers/{memberId} {
  allow read: if ownsBatch(resource.data.batchId);
}
