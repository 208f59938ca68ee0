export type CoursesErrorCode = "notEnrolled" | "endBeforeStart";
