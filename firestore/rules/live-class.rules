function isInLiveClass(sessionId) {
  return getClassSession(sessionId).status == 'live' && isEnrolled(getClassSession(sessionId).batchId);
}

function getClassChatIntervalSec(sessionId) {
  let room = /databases/$(database)/documents/classRooms/$(sessionId);
  return exists(room) ? get(room).data.chatIntervalSec : 5;
}

function isValidClassChatState(stateId, state) {
  return hasFields(['sessionId', 'studentId', 'lastMessageId', 'lastMessageAt', 'isSilenced'])
    && isInLiveClass(state.sessionId)
    && stateId == state.sessionId + '_' + request.auth.uid
    && state.studentId == request.auth.uid
    && isText(state.lastMessageId, 1, 40)
    && state.lastMessageAt == request.time
    && state.isSilenced == false;
}

// The student's chat state has to name this one message in the same commit.
function isClassMessageMetered(sessionId, messageId) {
  let state = getAfter(/databases/$(database)/documents/classChatStates/$(sessionId + '_' + request.auth.uid)).data;
  return state.lastMessageId == messageId && state.lastMessageAt == request.time;
}

function getClassPoll(pollId) {
  return get(/databases/$(database)/documents/classPolls/$(pollId)).data;
}

match /classRooms/{sessionId} {
  allow read: if isBatchMember(resource.data.batchId);
}

match /handRaises/{handId} {
  allow read: if isUser(resource.data.studentId) || ownsClassSession(resource.data.sessionId);
  allow create, update: if hasFields(['sessionId', 'studentId', 'studentName', 'raisedAt', 'state'])
    && isInLiveClass(request.resource.data.sessionId)
    && handId == request.resource.data.sessionId + '_' + request.auth.uid
    && request.resource.data.studentId == request.auth.uid
    && request.resource.data.studentName == getAccount().name
    && request.resource.data.raisedAt == request.time
    && request.resource.data.state == 'raised'
    && isCounted('handRaise', handId);
  allow update: if isUser(resource.data.studentId)
    && changesOnly(['state'])
    && request.resource.data.state == 'lowered';
}

match /classMessages/{messageId} {
  allow read: if isBatchMember(resource.data.batchId);
  allow create: if isUser(request.resource.data.authorId)
    && messageId.matches('[A-Za-z0-9]{1,40}')
    && hasFields(['sessionId', 'batchId', 'authorId', 'authorName', 'text', 'createdAt'])
    && request.resource.data.authorName == getAccount().name
    && isText(request.resource.data.text, 1, 300)
    && request.resource.data.createdAt == request.time
    && getClassSession(request.resource.data.sessionId).batchId == request.resource.data.batchId
    && getClassSession(request.resource.data.sessionId).status == 'live'
    && ((ownsClassSession(request.resource.data.sessionId) && isCounted('teacherClassMessage', messageId))
      || (getClassSession(request.resource.data.sessionId).isChatOpen
        && isClassMessageMetered(request.resource.data.sessionId, messageId)));
}

match /classChatStates/{stateId} {
  allow read: if isUser(resource.data.studentId) || ownsClassSession(resource.data.sessionId);
  allow create: if isValidClassChatState(stateId, request.resource.data);
  allow update: if isValidClassChatState(stateId, request.resource.data)
    && !resource.data.isSilenced
    && (resource.data.lastMessageAt == null
      || request.time >= resource.data.lastMessageAt + duration.value(getClassChatIntervalSec(resource.data.sessionId), 's'));
}

match /classPolls/{pollId} {
  allow read: if isBatchMember(resource.data.batchId);
}

match /pollVotes/{voteId} {
  allow read: if isUser(resource.data.studentId) || ownsBatch(getClassPoll(resource.data.pollId).batchId);
  allow create: if hasFields(['pollId', 'studentId', 'optionIndex'])
    && isInLiveClass(getClassPoll(request.resource.data.pollId).sessionId)
    && getClassPoll(request.resource.data.pollId).isOpen
    && voteId == request.resource.data.pollId + '_' + request.auth.uid
    && request.resource.data.studentId == request.auth.uid
    && isIntBetween(request.resource.data.optionIndex, 0, getClassPoll(request.resource.data.pollId).options.size() - 1);
}
