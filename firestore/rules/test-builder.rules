// A teacher may ask for, or delete again, a draft that does not exist.
function ownsStoredTestDraft() {
  return hasRole('teacher') && (resource == null || resource.data.teacherId == request.auth.uid);
}

function isValidTestDraft(draft) {
  return hasFields(['batchId', 'teacherId', 'title', 'instructions', 'opensAt', 'closesAt', 'durationMin', 'negativeMark', 'keyRelease', 'markingPreset', 'questionCount', 'imageKeys', 'updatedAt'])
    && draft.teacherId == request.auth.uid
    && isText(draft.title, 0, 120)
    && isText(draft.instructions, 0, 1000)
    && draft.opensAt is timestamp
    && draft.closesAt is timestamp
    && isIntBetween(draft.durationMin, 1, 360)
    && draft.negativeMark is number && draft.negativeMark >= 0 && draft.negativeMark <= 1
    && draft.keyRelease in ['onClose', 'onSubmit']
    && draft.markingPreset in [null, 'jeeMain', 'neet', 'jeeAdvanced']
    && isIntBetween(draft.questionCount, 0, 200)
    && isIdList(draft.imageKeys, 200)
    && draft.updatedAt == request.time;
}

match /testDrafts/{testId} {
  allow get, delete: if ownsStoredTestDraft();
  allow list: if isUser(resource.data.teacherId);
  allow create, update: if ownsStoredTestDraft()
    && ownsBatch(request.resource.data.batchId)
    && isValidTestDraft(request.resource.data);
}

match /testDraftPapers/{testId} {
  allow get, delete: if ownsStoredTestDraft();
  allow create, update: if ownsStoredTestDraft()
    && hasFields(['teacherId', 'questionsJson'])
    && request.resource.data.teacherId == request.auth.uid
    && getAfter(/databases/$(database)/documents/testDrafts/$(testId)).data.teacherId == request.auth.uid
    && isText(request.resource.data.questionsJson, 2, 900000);
}
