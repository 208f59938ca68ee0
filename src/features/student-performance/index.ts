export { PerformanceSummaryRow } from "./components/PerformanceSummaryRow";
export { WardProgress } from "./components/WardProgress";
export { WeakChapters } from "./components/WeakChapters";
export { useNeedsAttentionCount } from "./hooks/attention";
