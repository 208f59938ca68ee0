export function createFakeCallService(_providersUrl: string) {
  return undefined;
}
