export function AnswerSync() {
  return null;
}
