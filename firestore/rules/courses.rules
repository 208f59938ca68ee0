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
