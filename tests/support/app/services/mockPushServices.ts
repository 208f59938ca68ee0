const createSubscriptionMock = () => jest.fn(() => () => {});

export function createMockPushServices() {
  return {
    pushService: {
      register: jest.fn(async () => "token1"),
      unregister: jest.fn(async () => {}),
      onTokenChange: createSubscriptionMock(),
      onReceive: createSubscriptionMock(),
      onOpen: createSubscriptionMock(),
    },
    notificationCenter: {
      getPermission: jest.fn(async () => "granted"),
      requestPermission: jest.fn(async () => "granted"),
      schedule: jest.fn(async () => {}),
      cancelScheduled: jest.fn(async () => {}),
      dismissShown: jest.fn(async () => {}),
    },
  };
}
