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
