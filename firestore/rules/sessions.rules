function getClassSession(sessionId) {
  return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
}

function ownsClassSession(sessionId) {
  return hasRole('teacher') && getClassSession(sessionId).teacherId == request.auth.uid;
}

function canReadAttendance(attendance) {
  return isUser(attendance.studentId) || isUser(attendance.teacherId) || isParentOf(attendance.studentId);
}

match /sessions/{sessionId} {
  allow read: if isUser(resource.data.teacherId) || isBatchMember(resource.data.batchId);
}

match /meetingLinks/{sessionId} {
  allow get: if ownsClassSession(sessionId);
}

match /presences/{presenceId} {
  allow read: if ownsClassSession(resource.data.sessionId);
  // A heartbeat extends an interval that joinSession opened, by at most 90 s.
  allow update: if isUser(resource.data.studentId)
    && changesOnly(['lastSeenAt', 'hasLeft'])
    && request.resource.data.hasLeft is bool
    && request.resource.data.lastSeenAt == request.time
    && request.time <= resource.data.lastSeenAt + duration.value(90, 's');
}

match /attendanceRecords/{recordId} {
  allow read: if canReadAttendance(resource.data);
}

match /attendanceSummaries/{summaryId} {
  allow read: if canReadAttendance(resource.data);
}
