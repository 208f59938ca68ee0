export { PerformanceSummaryRow } from "./components/PerformanceSummaryRow";
export { WardProgress } from "./components/WardProgress";
export { useNeedsAttentionCount } from "./hooks/attention";
