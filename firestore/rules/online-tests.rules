// An attempt and its answer sheet have the id {testId}_{studentId}. Matching on it lets a student
// learn that their own does not exist yet.
function isOwnAttemptId(attemptId) {
  return hasRole('student') && attemptId.matches('.+_' + request.auth.uid);
}

// Answers are accepted for 5 s after the deadline, for transit.
function isAnswerSheetOpen() {
  return resource.data.isSubmitted == false
    && request.time <= resource.data.deadline + duration.value(5, 's');
}

match /tests/{testId} {
  allow read: if isUser(resource.data.teacherId) || isEnrolled(resource.data.batchId);
}

match /testPapers/{testId} {
  allow read: if isUser(resource.data.teacherId);
}

match /testReports/{testId} {
  allow read: if isUser(resource.data.teacherId);
}

match /attempts/{attemptId} {
  allow get: if isOwnAttemptId(attemptId);
  allow read: if isUser(resource.data.studentId)
    || isUser(resource.data.teacherId)
    || isParentOf(resource.data.studentId);
}

match /answerSheets/{attemptId} {
  allow get: if isOwnAttemptId(attemptId);
  allow update: if isUser(resource.data.studentId)
    && isAnswerSheetOpen()
    && changesOnly(['entriesJson', 'version', 'updatedAt'])
    && isText(request.resource.data.entriesJson, 2, 40000)
    && request.resource.data.version == resource.data.version + 1
    && request.resource.data.updatedAt == request.time;
}
