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
