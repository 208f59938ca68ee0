function isDoubtParticipant(doubt) {
  return isUser(doubt.studentId) || isUser(doubt.teacherId);
}

function getDoubt(doubtId) {
  return get(/databases/$(database)/documents/doubts/$(doubtId)).data;
}

function hasValidDoubtMessage(message) {
  return (message.text == null || isText(message.text, 1, 2000)) && isIdList(message.imageKeys, 3);
}

function isQuotedQuestion(question) {
  return question.keys().hasOnly(['text', 'imageKey'])
    && isText(question.text, 0, 5000)
    && (question.imageKey == null || isIdList([question.imageKey], 1));
}

function isValidNewDoubt(doubt) {
  return doubt.studentId == request.auth.uid
    && doubt.studentName == getAccount().name
    && doubt.teacherId == getBatch(doubt.batchId).teacherId
    && isText(doubt.chapter, 1, 60)
    && hasValidDoubtMessage(doubt)
    && (doubt.question == null || isQuotedQuestion(doubt.question))
    && (doubt.imageKeys.size() > 0 || doubt.question != null || isText(doubt.text, 10, 2000))
    && doubt.status == 'open'
    && doubt.isFollowUp == false
    && doubt.waitingSince == request.time
    && doubt.updatedAt == request.time
    && doubt.createdAt == request.time;
}

function canReplyToDoubt(doubt) {
  return isUser(doubt.teacherId) || (isUser(doubt.studentId) && isEnrolled(doubt.batchId));
}

match /doubts/{doubtId} {
  allow read: if isDoubtParticipant(resource.data);
  allow create: if isEnrolled(request.resource.data.batchId)
    && isCounted('doubt', doubtId)
    && doubtId.matches('[A-Za-z0-9]{1,40}')
    && hasFields(['batchId', 'teacherId', 'studentId', 'studentName', 'chapter', 'text', 'imageKeys', 'question', 'status', 'isFollowUp', 'waitingSince', 'updatedAt', 'createdAt'])
    && isValidNewDoubt(request.resource.data);
  allow delete: if isUser(resource.data.studentId);
}

match /doubtReplies/{replyId} {
  allow read: if isDoubtParticipant(getDoubt(resource.data.doubtId));
  allow create: if canReplyToDoubt(getDoubt(request.resource.data.doubtId))
    && isCounted('doubtReply', replyId)
    && replyId.matches('[A-Za-z0-9]{1,40}')
    && hasFields(['doubtId', 'authorId', 'authorName', 'text', 'imageKeys', 'createdAt'])
    && request.resource.data.authorId == request.auth.uid
    && request.resource.data.authorName == getAccount().name
    && hasValidDoubtMessage(request.resource.data)
    && (request.resource.data.text != null || request.resource.data.imageKeys.size() > 0)
    && request.resource.data.createdAt == request.time;
  allow update: if isMessageDeletion();
}
