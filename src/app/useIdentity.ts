import AsyncStorage from "@react-native-async-storage/async-storage";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useState } from "react";
import { eraseAccountStorage } from "../lib/accountStorage";
import { reportError } from "../lib/reportError";
import { useServices, type Identity, type Services } from "../services";

const STORAGE_KEY = "identity";

async function eraseAccountData(services: Services): Promise<void> {
  await Promise.all([
    eraseAccountStorage(),
    services.documentStore.clear(),
    services.fileCache.clear(),
  ]);
}

/**
 * Who is signed in: null for no one, and undefined while that is unknown. It starts from the
 * stored identity, because restoring the Auth user can take 30 s on a weak network. When the user
 * changes, the previous account's data is erased before the next one is shown.
 */
export function useIdentity(): Identity | null | undefined {
  const services = useServices();
  const [identity, setIdentity] = useState<Identity | null>();

  useEffect(() => {
    let current: Identity | null = null;

    async function restoreIdentity() {
      current = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "null") as Identity | null;
      if (current) setIdentity(current);
    }

    async function applyIdentity(next: Identity | null) {
      if (current && current.userId !== next?.userId) {
        setIdentity(undefined);
        await eraseAccountData(services);
      }
      if (!isEqual(current, next)) {
        current = next;
        await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next));
      }
      setIdentity(current);
    }

    let queue = restoreIdentity().catch(reportError);
    return services.auth.watchIdentity((next) => {
      queue = queue.then(() => applyIdentity(next)).catch(reportError);
    });
  }, [services]);

  return identity;
}
