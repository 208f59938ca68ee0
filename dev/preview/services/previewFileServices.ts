import type { Backend } from "../../../src/services/backend/Backend";
import type { FileServices } from "../../../src/services/files/FileServices";

export function createPreviewFileServices(_backend: Backend): FileServices {
  return { fileCache: { clear: () => Promise.resolve() } };
}
