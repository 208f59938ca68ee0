export type TestBuilderErrorCode =
  | "testTitleEmpty"
  | "optionEmpty"
  | "tooManyQuestions"
  | "importNotUtf8"
  | "importTypeUnsupported"
  | "spreadsheetUnreadable"
  | "keyCountMismatch"
  | "keyNumberUnknown"
  | "keyNumberRepeated"
  | "figureNotUploaded"
  | "keyUnreadable";
