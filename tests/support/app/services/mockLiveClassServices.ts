export function createMockLiveClassServices() {
  return {};
}
