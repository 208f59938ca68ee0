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
