export { PendingAssignmentRow } from "./components/AssignmentRow";
export { useGradingSummary } from "./hooks/grading";
export { useAssignmentProgress, usePendingAssignments } from "./hooks/studentAssignments";
