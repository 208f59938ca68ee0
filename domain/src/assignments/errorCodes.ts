export type AssignmentsErrorCode =
  | "submissionEmpty"
  | "submissionGraded"
  | "submissionReplaced"
  | "gradeInvalid"
  | "gradeOutOfRange"
  | "assignmentEmpty"
  | "assignmentDueInPast";
