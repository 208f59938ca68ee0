export type StudentPerformanceErrorCode = "groupEmpty" | "tooFewStudents" | "tooManyGroups";
