// Generated from firestore/rules by `npm run build:firestore`. What is not allowed is denied.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // auth.rules

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['name', 'language', 'pushTokens', 'mutedCategories'])
        && isText(request.resource.data.name, 1, 60)
        && request.resource.data.language in ['en', 'hi']
        && request.resource.data.pushTokens is list
        && request.resource.data.pushTokens.size() <= 20
        && request.resource.data.pushTokens.join('').size() <= 20000
        && isIdList(request.resource.data.mutedCategories, 20);
    }

    match /parentLinks/{linkId} {
      allow read: if isUser(resource.data.parentId) || isUser(resource.data.studentId);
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

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // Whether value is a list of at most maxCount short strings, such as ids or file keys.
    function isIdList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && value.join(',').matches('([A-Za-z0-9_-]{1,200},?)*');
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
        && hasFields(['teacherId', 'teacherName', 'title', 'description', 'priceMinor', 'currency', 'published', 'createdAt'])
        && request.resource.data.teacherId == request.auth.uid
        && request.resource.data.teacherName == getAccount().name
        && request.resource.data.currency == 'INR'
        && request.resource.data.createdAt == request.time
        && isValidCourse(request.resource.data);
      allow update: if isUser(resource.data.teacherId)
        && changesOnly(['title', 'description', 'priceMinor', 'published'])
        && isValidCourse(request.resource.data);
    }

    match /batches/{batchId} {
      allow read: if isUser(resource.data.teacherId)
        || ((hasRole('student') || hasRole('parent')) && getCourse(resource.data.courseId).published == true);
      allow get: if hasRole('student')
        && exists(/databases/$(database)/documents/enrollments/$(batchId + '_' + request.auth.uid));
      allow create: if hasRole('teacher')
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
        && changesOnly(['name', 'startDate', 'endDate'])
        && isValidBatch(request.resource.data);
    }

    match /enrollments/{enrollmentId} {
      allow read: if isUser(resource.data.studentId)
        || isUser(resource.data.teacherId)
        || isParentOf(resource.data.studentId);
    }
  }
}
