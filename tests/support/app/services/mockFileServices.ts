export function createMockFileServices() {
  return { fileCache: { clear: () => Promise.resolve() } };
}
