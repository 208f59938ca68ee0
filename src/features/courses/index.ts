export { BatchField } from "./components/BatchField";
export { BatchMenu } from "./components/BatchMenu";
export { CreateBatchPrompt } from "./components/CreateBatchPrompt";
export {
  getOnlyBatchId,
  useBatch,
  useCurrentBatches,
  useTeacherBatches,
  type BatchSummary,
} from "./hooks/batches";
export { useCourse, useTeacherCourses } from "./hooks/courses";
export { useActiveEnrollments, useEnrollment, useEnrollments } from "./hooks/enrollments";
export { useCourseLabels } from "./hooks/labels";
export { useRoster, useRosterEntry } from "./hooks/roster";
export { useShareBatchAction } from "./hooks/shareBatch";
