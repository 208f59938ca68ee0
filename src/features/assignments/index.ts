export { PendingAssignmentRow } from "./components/AssignmentRow";
export { PendingAssignmentsStatusRow } from "./components/PendingAssignmentsStatusRow";
export { useGradingSummary } from "./hooks/grading";
export { useAssignmentProgress, usePendingAssignments } from "./hooks/studentAssignments";
