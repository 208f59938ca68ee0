export { DueBanner } from "./components/DueBanner";
export { DueRow } from "./components/DueRow";
export { PaymentRecovery } from "./components/PaymentRecovery";
export { useEnrollmentDues, useOpenDues } from "./hooks/dues";
export { useFeeTotals } from "./hooks/totals";
