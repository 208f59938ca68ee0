export function MistakePracticeScreen() {
  return null;
}
