import { MemoryDatabase } from "../MemoryDatabase";
import { createMockFileServices } from "./mockFileServices";
import { createMockLiveClassServices } from "./mockLiveClassServices";
import { createMockPaymentServices } from "./mockPaymentServices";
import { createMockPlaybackServices } from "./mockPlaybackServices";
import { createMockPushServices } from "./mockPushServices";

const DEFAULT_CALLABLES = {
  getCapabilities: () => ({ hasSms: true, hasPush: true, hasPaymentGateway: true, hasCalls: true }),
  getServerTime: () => ({ now: new Date() }),
};

const createAsyncMock = () => jest.fn(async () => {});

function createDocumentStore() {
  const documents = new Map();
  return {
    read: async (name) => documents.get(name) ?? null,
    write: async (name, text) => void documents.set(name, text),
    remove: async (name) => void documents.delete(name),
    clear: async () => documents.clear(),
  };
}

/** `callables` answers calls by contract name. Input is checked against the contract. */
export function createMockServices(callables = {}) {
  return {
    auth: {
      signInWithToken: createAsyncMock(),
      signOut: createAsyncMock(),
      refreshIdentity: createAsyncMock(),
      watchIdentity: jest.fn(() => () => {}),
    },
    database: new MemoryDatabase(),
    async callFunction(contract, input) {
      const respond = callables[contract.name] ?? DEFAULT_CALLABLES[contract.name];
      if (!respond) throw new Error(`The test has no response for the callable ${contract.name}`);
      return respond(contract.input.parse(input));
    },
    DatePicker: () => null,
    documentStore: createDocumentStore(),
    links: {
      getInitialUrl: async () => null,
      subscribe: () => () => {},
      openUrl: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    sharing: {
      shareText: createAsyncMock(),
      shareTextFile: createAsyncMock(),
      sharePdf: createAsyncMock(),
    },
    lockOrientation: createAsyncMock(),
    ...createMockFileServices(),
    ...createMockLiveClassServices(),
    ...createMockPaymentServices(),
    ...createMockPlaybackServices(),
    ...createMockPushServices(),
  };
}
