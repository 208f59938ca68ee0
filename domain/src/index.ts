export { parseNumericAnswer } from "./online-tests";
export { parseQuestionText } from "./test-builder";
