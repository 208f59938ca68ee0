export { DoubtSync } from "./components/DoubtSync";
export { useUnansweredDoubtSummary } from "./hooks/inbox";
