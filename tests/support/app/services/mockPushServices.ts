export function createMockPushServices() {
  return {};
}
