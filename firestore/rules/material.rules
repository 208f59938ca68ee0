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
