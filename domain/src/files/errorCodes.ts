export type FilesErrorCode =
  | "imageTooLarge"
  | "pdfTooLarge"
  | "fileTooLarge"
  | "fileEmpty"
  | "fileTypeUnsupported"
  | "notAPdf"
  | "imageUnreadable"
  | "uploadIncomplete"
  | "fileMissing"
  | "uploadCancelled"
  | "tooManyFiles"
  | "phoneStorageFull";
