// Generated from firestore/rules by `npm run build:firestore`. What is not allowed is denied.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // announcements.rules

    function isValidAnnouncementContent(announcement) {
      return announcement.kind in ['update', 'exam', 'special', 'session', 'course']
        && isText(announcement.title, 1, 120)
        && isText(announcement.body, 1, 1000);
    }

    // A link grants nothing: the target's own rules decide who can open it.
    function isValidAnnouncementLink(link) {
      let idField = {'Test': 'testId', 'Session': 'sessionId', 'Material': 'materialId', 'Course': 'courseId'}[link.target.name];
      return link.keys().hasOnly(['target', 'title'])
        && isText(link.title, 1, 200)
        && link.target.keys().hasOnly(['name', 'params'])
        && link.target.params.keys().hasOnly([idField])
        && link.target.params[idField].matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    match /announcements/{announcementId} {
      allow read: if isUser(resource.data.teacherId) || isEnrolled(resource.data.batchId);
      allow create: if hasFields(['postId', 'batchId', 'teacherId', 'isForAllBatches', 'kind', 'title', 'body', 'link', 'createdAt'])
        && ownsBatch(request.resource.data.batchId)
        && request.resource.data.teacherId == request.auth.uid
        && request.resource.data.postId.matches('[A-Za-z0-9]{1,40}')
        && announcementId == request.resource.data.postId + '_' + request.resource.data.batchId
        && isCounted('announcement', announcementId)
        && request.resource.data.isForAllBatches is bool
        && request.resource.data.createdAt == request.time
        && isValidAnnouncementContent(request.resource.data)
        && (request.resource.data.link == null || isValidAnnouncementLink(request.resource.data.link));
      allow update: if isUser(resource.data.teacherId)
        && changesOnly(['kind', 'title', 'body'])
        && isCounted('announcement', resource.data.postId)
        && isValidAnnouncementContent(request.resource.data);
      allow delete: if isUser(resource.data.teacherId);
    }

    // assignments.rules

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

    // auth.rules

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['name', 'language', 'pushTokens', 'mutedCategories'])
        && isText(request.resource.data.name, 1, 60)
        && (request.resource.data.name == resource.data.name || isCounted('rename', userId))
        && request.resource.data.language in ['en', 'hi']
        && request.resource.data.pushTokens is list
        && request.resource.data.pushTokens.size() <= 20
        && request.resource.data.pushTokens.join('').size() <= 20000
        && isIdList(request.resource.data.mutedCategories, 20);
    }

    match /invitations/{invitationId} {
      allow read: if isUser(resource.data.inviterId);
    }

    match /parentLinks/{linkId} {
      allow read: if isUser(resource.data.parentId) || isUser(resource.data.studentId);
    }

    // chat.rules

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

    // common.rules

    // An ID token outlives a deletion request by up to an hour, so the account's status is read too.
    function getAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isSignedIn() {
      return request.auth != null && getAccount().status == 'active';
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role && isSignedIn();
    }

    function isParentOf(studentId) {
      return hasRole('parent')
        && exists(/databases/$(database)/documents/parentLinks/$(request.auth.uid + '_' + studentId));
    }

    function getBatch(batchId) {
      return get(/databases/$(database)/documents/batches/$(batchId)).data;
    }

    function ownsBatch(batchId) {
      return hasRole('teacher') && getBatch(batchId).teacherId == request.auth.uid;
    }

    function isEnrolled(batchId) {
      return hasRole('student')
        && get(/databases/$(database)/documents/enrollments/$(batchId + '_' + request.auth.uid)).data.status == 'active';
    }

    function isBatchMember(batchId) {
      return ownsBatch(batchId) || isEnrolled(batchId);
    }

    // Whether the written document has exactly these fields.
    function hasFields(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isIntBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    // The pattern alone admits a day that its month lacks, such as 2027-02-31.
    function isCalendarDate(value) {
      return value is string
        && value.matches('2[0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    // Whether value is a list of at most maxCount short strings, such as ids or file keys.
    function isIdList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && !('' in value)
        && value.join('').matches('[A-Za-z0-9_-]*')
        && value.join('').size() <= value.size() * 200;
    }

    // The author empties a message, which stays in its thread as a sign that it was deleted.
    function isMessageDeletion() {
      return isUser(resource.data.authorId)
        && changesOnly(['text', 'imageKeys'])
        && request.resource.data.text == null
        && request.resource.data.imageKeys == [];
    }

    // courses.rules

    function isValidCourse(course) {
      return isText(course.title, 1, 120)
        && isText(course.description, 0, 2000)
        && isIntBetween(course.priceMinor, 0, 100000000)
        && course.published is bool;
    }

    function isValidBatch(batch) {
      return isText(batch.name, 1, 120)
        && isCalendarDate(batch.startDate)
        && isCalendarDate(batch.endDate)
        && batch.startDate <= batch.endDate;
    }

    function getCourse(courseId) {
      return get(/databases/$(database)/documents/courses/$(courseId)).data;
    }

    match /courses/{courseId} {
      allow read: if isUser(resource.data.teacherId) || (isSignedIn() && resource.data.published == true);
      allow create: if hasRole('teacher')
        && isCounted('course', courseId)
        && hasFields(['teacherId', 'teacherName', 'title', 'description', 'priceMinor', 'currency', 'published', 'createdAt'])
        && request.resource.data.teacherId == request.auth.uid
        && request.resource.data.teacherName == getAccount().name
        && request.resource.data.currency == 'INR'
        && request.resource.data.createdAt == request.time
        && isValidCourse(request.resource.data);
      allow update: if isUser(resource.data.teacherId)
        && isCounted('course', courseId)
        && changesOnly(['title', 'description', 'priceMinor', 'published'])
        && isValidCourse(request.resource.data);
    }

    match /batches/{batchId} {
      allow read: if isUser(resource.data.teacherId)
        || (isSignedIn() && getCourse(resource.data.courseId).published == true);
      // Unpublishing a course closes admissions, but its students still open the batch.
      // A parent's screens take its name from the enrollment.
      allow get: if hasRole('student')
        && exists(/databases/$(database)/documents/enrollments/$(batchId + '_' + request.auth.uid));
      allow create: if hasRole('teacher')
        && isCounted('batch', batchId)
        && batchId.matches('[A-Za-z0-9]{1,40}')
        && hasFields(['courseId', 'courseTitle', 'teacherId', 'teacherName', 'name', 'startDate', 'endDate', 'timeZone', 'createdAt'])
        && getCourse(request.resource.data.courseId).teacherId == request.auth.uid
        && request.resource.data.courseTitle == getCourse(request.resource.data.courseId).title
        && request.resource.data.teacherId == request.auth.uid
        && request.resource.data.teacherName == getAccount().name
        && request.resource.data.timeZone == 'Asia/Kolkata'
        && request.resource.data.createdAt == request.time
        && isValidBatch(request.resource.data);
      allow update: if isUser(resource.data.teacherId)
        && isCounted('batch', batchId)
        && changesOnly(['name', 'startDate', 'endDate'])
        && isValidBatch(request.resource.data);
    }

    match /enrollments/{enrollmentId} {
      allow read: if isUser(resource.data.studentId)
        || isUser(resource.data.teacherId)
        || isParentOf(resource.data.studentId);
    }

    // doubts.rules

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

    // fees.rules

    function canReadFeeRecord(record) {
      return isUser(record.studentId) || isUser(record.teacherId) || isParentOf(record.studentId);
    }

    match /feeDues/{feeDueId} {
      allow read: if canReadFeeRecord(resource.data);
    }

    match /receipts/{receiptId} {
      allow read: if canReadFeeRecord(resource.data);
    }

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.teacherId);
    }

    match /batchInvitations/{invitationId} {
      allow read: if isUser(resource.data.teacherId);
    }

    // A student sees the plan before enrolling. The document is absent for the default plan.
    match /feePlans/{batchId} {
      allow get: if ownsBatch(batchId)
        || (isSignedIn() && getCourse(getBatch(batchId).courseId).published == true);
    }

    match /upiAccounts/{teacherId} {
      allow get: if isUser(teacherId) || hasRole('student') || hasRole('parent');
    }

    // live-class.rules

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

    // material.rules

    function hasValidMaterialDetails(material) {
      return isText(material.title, 1, 120) && isText(material.chapter, 1, 60);
    }

    // The file must be the teacher's own complete upload, described as the server recorded it.
    function hasNewMaterialFile(material) {
      let file = get(/databases/$(database)/documents/files/$(material.fileKey)).data;
      return file.ownerId == request.auth.uid
        && file.kind == 'material'
        && file.mime == material.mime
        && file.sizeBytes == material.sizeBytes
        && material.uploadId.matches('[A-Za-z0-9]{1,40}')
        && material.updatedAt == request.time;
    }

    // addMaterials creates them, because rules cannot count a batch's documents.
    match /materials/{materialId} {
      allow read: if isBatchMember(resource.data.batchId);
      allow update: if isUser(resource.data.teacherId)
        && changesOnly(['chapter', 'title', 'fileKey', 'mime', 'sizeBytes', 'uploadId', 'updatedAt'])
        && hasValidMaterialDetails(request.resource.data)
        && (changesOnly(['chapter', 'title'])
          || (hasNewMaterialFile(request.resource.data) && isCounted('materialFile', materialId)));
      allow delete: if isUser(resource.data.teacherId);
    }

    match /materialViews/{viewsId} {
      // The id decides, because the document is absent until the student opens a file.
      allow get: if isUser(viewsId.split('_')[1]);
      allow create, update: if isEnrolled(request.resource.data.batchId)
        && hasFields(['batchId', 'studentId', 'fileKeys'])
        && viewsId == request.resource.data.batchId + '_' + request.auth.uid
        && request.resource.data.studentId == request.auth.uid
        && isIdList(request.resource.data.fileKeys, 600);
    }

    // notifications.rules

    match /inboxItems/{itemId} {
      allow read: if isUser(resource.data.userId);
    }

    // online-tests.rules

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

    // recordings.rules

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

    // sessions.rules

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

    // student-performance.rules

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

    // test-builder.rules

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

    // write-limits.rules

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
  }
}
