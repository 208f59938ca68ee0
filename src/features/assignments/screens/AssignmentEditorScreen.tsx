export function AssignmentEditorScreen() {
  return null;
}
