import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppError } from "@tarang/domain/common";
import type { PushMessage } from "../functions/src/services/PushSender";
import { reportError } from "../src/lib/reportError";
import type {
  NotificationCenter,
  PushService,
  PushServices,
} from "../src/services/push/PushServices";

const TOKEN_KEY = "fake-push-token";
const POLL_INTERVAL_MS = 2000;

interface LocalServices {
  notificationCenter: NotificationCenter;
  pushService: Pick<PushService, "onReceive" | "onOpen">;
}

/** Takes the token from `FakePush`, and shows its pushes as local notifications while the app runs. */
export function withFakePushDelivery(services: LocalServices, providersUrl: string): PushServices {
  const { pushService, notificationCenter } = services;

  async function sendRequest(method: string, path: string): Promise<Response> {
    const response = await fetch(`${providersUrl}/pushSender${path}`, { method }).catch(() => null);
    if (!response?.ok) throw new AppError("unreachable");
    return response;
  }

  async function deliverMessages(): Promise<void> {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    if (token === null) return;
    const response = await sendRequest("POST", `/tokens/${token}/deliveries`);
    for (const { title, body, data } of (await response.json()) as PushMessage[]) {
      const firesAt = new Date();
      await notificationCenter.schedule({ id: data.inboxItemId, title, body, data, firesAt });
    }
  }
  setInterval(() => void deliverMessages().catch(reportError), POLL_INTERVAL_MS);

  return {
    notificationCenter,
    pushService: {
      onReceive: (handler) => pushService.onReceive(handler),
      onOpen: (handler) => pushService.onOpen(handler),
      async register() {
        const storedToken = await AsyncStorage.getItem(TOKEN_KEY);
        const token = storedToken ?? (await (await sendRequest("POST", "/tokens")).text());
        await AsyncStorage.setItem(TOKEN_KEY, token);
        return token;
      },
      async unregister() {
        const token = await AsyncStorage.getItem(TOKEN_KEY);
        if (token !== null) await sendRequest("DELETE", `/tokens/${token}`);
        await AsyncStorage.removeItem(TOKEN_KEY);
      },
      onTokenChange: () => () => undefined,
    },
  };
}
