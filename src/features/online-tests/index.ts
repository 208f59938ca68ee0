export { AnswerInput } from "./components/AnswerInput";
export { ChapterBars } from "./components/ChapterBars";
export { MarksPills, QuestionCard } from "./components/QuestionCard";
export { SolutionView } from "./components/SolutionView";
export { PendingTestRow } from "./components/TestRows";
export { AnswerSync } from "./hooks/answerOutbox";
export { usePendingTests, useTest, type PendingTest } from "./hooks/tests";
