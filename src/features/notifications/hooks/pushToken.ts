import AsyncStorage from "@react-native-async-storage/async-storage";
import { users } from "@tarang/domain/auth";
import { registerPushTokenContract } from "@tarang/domain/notifications";
import { arrayRemove } from "firebase/firestore";
import { useEffect } from "react";
import { subscribeToForeground, subscribeToReconnect } from "../../../lib/network";
import { reportError } from "../../../lib/reportError";
import { updateDocument, useServices, type Services } from "../../../services";
import { useAccount, useCapabilities } from "../../auth";

/** Outside the account's storage, so that a sign-out without a connection is finished later. */
const TOKEN_KEY = "push-token";

/** Runs `task` now and on each reconnection or return to the app, until the result is called. */
function runWhenReachable(task: () => Promise<void>): () => void {
  const runTask = () => void task().catch(reportError);
  const subscriptions = [subscribeToReconnect(runTask), subscribeToForeground(runTask)];
  runTask();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function usePushRegistration(): void {
  const { pushService, callFunction } = useServices();
  const hasPush = useCapabilities().data?.hasPush;

  useEffect(() => {
    if (!hasPush) return;
    let savedToken: string | null = null;
    async function saveToken(token: string) {
      if (token === savedToken) return;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      await callFunction(registerPushTokenContract, { token });
      savedToken = token;
    }
    const subscriptions = [
      runWhenReachable(async () => saveToken(await pushService.register())),
      pushService.onTokenChange((token) => void saveToken(token).catch(reportError)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [hasPush, pushService, callFunction]);
}

/** Returns the function to await before signing out. It never rejects. */
export function useUnregisterPush(): () => Promise<void> {
  const { database } = useServices();
  const { userId } = useAccount();
  async function removeToken() {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    if (token === null) return;
    await database.commit(updateDocument(users, userId, { pushTokens: arrayRemove(token) }));
  }
  // After a failure, `useSignedOutNotificationCleanup` still invalidates the token.
  return () => removeToken().catch(reportError);
}

async function invalidateToken({ pushService }: Services): Promise<void> {
  if ((await AsyncStorage.getItem(TOKEN_KEY)) === null) return;
  await pushService.unregister();
  await AsyncStorage.removeItem(TOKEN_KEY);
}

/** Ends the previous account's pushes and reminders, however it was signed out. */
export function useSignedOutNotificationCleanup(): void {
  const services = useServices();
  useEffect(() => {
    services.notificationCenter.cancelScheduled().catch(reportError);
    services.notificationCenter.dismissShown().catch(reportError);
    return runWhenReachable(() => invalidateToken(services));
  }, [services]);
}
