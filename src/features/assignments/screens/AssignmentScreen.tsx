export function AssignmentScreen() {
  return null;
}
