export function SavedMaterialScreen() {
  return null;
}
