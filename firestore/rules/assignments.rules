function isBriefAttachment(assignment, index) {
  let attachments = assignment.attachments;
  return index >= attachments.size()
    || (attachments[index].keys().hasOnly(['fileKey', 'name', 'mime', 'sizeBytes'])
      && attachments[index].fileKey == assignment.fileKeys[index]
      && isText(attachments[index].name, 1, 120)
      && isText(attachments[index].mime, 1, 100)
      && attachments[index].sizeBytes is int);
}

function isValidAssignment(assignment) {
  return isText(assignment.title, 1, 120)
    && isText(assignment.brief, 0, 4000)
    && isIdList(assignment.fileKeys, 5)
    && assignment.attachments is list
    && assignment.attachments.size() == assignment.fileKeys.size()
    && isBriefAttachment(assignment, 0)
    && isBriefAttachment(assignment, 1)
    && isBriefAttachment(assignment, 2)
    && isBriefAttachment(assignment, 3)
    && isBriefAttachment(assignment, 4)
    && assignment.dueAt is timestamp
    && (assignment.remindAt == null || assignment.remindAt is timestamp)
    && isIntBetween(assignment.maxMarks, 1, 1000);
}

match /assignments/{assignmentId} {
  allow read: if isBatchMember(resource.data.batchId);
  allow create: if ownsBatch(request.resource.data.batchId)
    && isCounted('assignment', assignmentId)
    && assignmentId.matches('[A-Za-z0-9]{1,40}')
    && hasFields(['batchId', 'teacherId', 'title', 'brief', 'attachments', 'fileKeys', 'dueAt', 'maxMarks', 'remindAt', 'hasGrades', 'createdAt'])
    && request.resource.data.teacherId == request.auth.uid
    && request.resource.data.hasGrades == false
    && request.resource.data.createdAt == request.time
    && isValidAssignment(request.resource.data);
  allow update: if isUser(resource.data.teacherId)
    && isCounted('assignment', assignmentId)
    && changesOnly(['title', 'brief', 'attachments', 'fileKeys', 'dueAt', 'maxMarks', 'remindAt'])
    && (!resource.data.hasGrades || request.resource.data.maxMarks == resource.data.maxMarks)
    && isValidAssignment(request.resource.data);
  allow delete: if isUser(resource.data.teacherId);
}

match /submissions/{submissionId} {
  allow read: if isUser(resource.data.studentId)
    || isUser(resource.data.teacherId)
    || isParentOf(resource.data.studentId);
}
