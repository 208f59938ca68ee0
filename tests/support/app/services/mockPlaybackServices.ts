export function createMockPlaybackServices() {
  return {};
}
