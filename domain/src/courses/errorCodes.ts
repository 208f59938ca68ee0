export type CoursesErrorCode =
  "notEnrolled" | "endBeforeStart" | "courseHasBatches" | "batchNotEmpty";
