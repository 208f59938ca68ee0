export interface FileServices {
  fileCache: { clear(): Promise<void> };
}
