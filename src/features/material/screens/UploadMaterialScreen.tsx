export function UploadMaterialScreen() {
  return null;
}
