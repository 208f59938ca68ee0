export { BatchField } from "./components/BatchField";
export { BatchMenu } from "./components/BatchMenu";
export { useBatch, useCurrentBatches, useTeacherBatches, type BatchSummary } from "./hooks/batches";
export { useCourse, useTeacherCourses } from "./hooks/courses";
export { useActiveEnrollments, useEnrollment, useEnrollments } from "./hooks/enrollments";
