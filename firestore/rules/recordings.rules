function isValidWatchProgress(progressId, progress) {
  return hasFields(['sessionId', 'batchId', 'studentId', 'positionSec', 'durationSec', 'updatedAt'])
    && progress.studentId == request.auth.uid
    && progressId == progress.sessionId + '_' + request.auth.uid
    && progress.batchId == get(/databases/$(database)/documents/sessions/$(progress.sessionId)).data.batchId
    && isIntBetween(progress.positionSec, 0, 86400)
    && isIntBetween(progress.durationSec, 0, 86400)
    && progress.updatedAt == request.time;
}

match /watchProgress/{progressId} {
  allow get: if isUser(progressId.split('_')[1]);
  allow list: if isUser(resource.data.studentId);
  allow create, update: if isEnrolled(request.resource.data.batchId)
    && isValidWatchProgress(progressId, request.resource.data);
}
