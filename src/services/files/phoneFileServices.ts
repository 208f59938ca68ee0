import type { Backend } from "../backend/Backend";
import type { FileServices } from "./FileServices";

export function createPhoneFileServices(_backend: Backend): FileServices {
  return { fileCache: { clear: () => Promise.resolve() } };
}
