// domain/src/auth/writeCounter.ts has the same figures.
function getMaxWritesPerWindow(kind) {
  return {
    'announcement': 200,
    'assignment': 60,
    'batch': 60,
    'chatMessage': 300,
    'chatReadMarker': 600,
    'course': 60,
    'doubt': 30,
    'doubtReply': 300,
    'handRaise': 60,
    'materialFile': 100,
    'rename': 10,
    'teacherClassMessage': 300
  }[kind];
}

// Whether the same commit advances the user's counter of this kind, and names subjectId in it.
function isCounted(kind, subjectId) {
  let counter = getAfter(/databases/$(database)/documents/writeCounters/$(kind + '_' + request.auth.uid)).data;
  return counter.subjectId == subjectId && counter.countedAt == request.time;
}

function isValidWriteCounter(counterId, counter) {
  return hasFields(['kind', 'userId', 'count', 'windowStartedAt', 'subjectId', 'countedAt'])
    && isUser(counter.userId)
    && counterId == counter.kind + '_' + counter.userId
    && isIntBetween(counter.count, 1, getMaxWritesPerWindow(counter.kind))
    && isText(counter.subjectId, 1, 250)
    && counter.countedAt == request.time;
}

function startsWriteWindow(counter) {
  return counter.count == 1
    && counter.windowStartedAt == request.time
    && (resource == null || request.time >= resource.data.windowStartedAt + duration.value(1, 'h'));
}

function continuesWriteWindow(counter) {
  return resource != null
    && counter.count == resource.data.count + 1
    && counter.windowStartedAt == resource.data.windowStartedAt;
}

match /writeCounters/{counterId} {
  // The id decides, because the document is absent until the first write.
  allow get: if isUser(counterId.split('_')[1]);
  allow create, update: if isValidWriteCounter(counterId, request.resource.data)
    && (startsWriteWindow(request.resource.data) || continuesWriteWindow(request.resource.data));
}
