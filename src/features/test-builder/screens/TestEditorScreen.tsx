export function TestEditorScreen() {
  return null;
}
