import { useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactNode } from "react";
import { AccountContext, type Account } from "../features/auth";
import { AccountStorage, AccountStorageContext, useAccountStorage } from "../lib/accountStorage";
import { subscribeToReconnect } from "../lib/network";
import { Outbox, OutboxContext, useOutbox } from "../lib/outbox";
import { createPersistOptions, createQueryClient, saveCacheOnBackground } from "../lib/query";
import { reportError } from "../lib/reportError";

function createScope(account: Account) {
  const storage = new AccountStorage(account.userId);
  return {
    account,
    storage,
    outbox: new Outbox(storage),
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(storage),
  };
}

/** Holds the screens back until the saved cache and the outbox are read, so none starts empty. */
function RestoreGate({ children }: { children: ReactNode }) {
  const outbox = useOutbox();
  const isCacheRestoring = useIsRestoring();
  const [isOutboxRestored, setIsOutboxRestored] = useState(false);
  useEffect(() => {
    void outbox
      .restore()
      .catch(reportError)
      .then(() => setIsOutboxRestored(true));
    return subscribeToReconnect(() => outbox.flush());
  }, [outbox]);
  const queryClient = useQueryClient();
  const storage = useAccountStorage();
  useEffect(
    // Before it is restored, the cache is empty and would overwrite the saved one.
    () => (isCacheRestoring ? undefined : saveCacheOnBackground(queryClient, storage)),
    [isCacheRestoring, queryClient, storage],
  );
  return isOutboxRestored && !isCacheRestoring ? children : null;
}

/** Everything that belongs to one account. Key it by the user id. */
export function AccountScope({ children, ...account }: Account & { children: ReactNode }) {
  const [scope] = useState(() => createScope(account));
  useEffect(() => scope.storage.open(), [scope]);
  return (
    <AccountContext value={scope.account}>
      <AccountStorageContext value={scope.storage}>
        <OutboxContext value={scope.outbox}>
          <PersistQueryClientProvider
            client={scope.queryClient}
            persistOptions={scope.persistOptions}
          >
            <RestoreGate>{children}</RestoreGate>
          </PersistQueryClientProvider>
        </OutboxContext>
      </AccountStorageContext>
    </AccountContext>
  );
}
