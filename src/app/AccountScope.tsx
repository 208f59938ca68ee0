import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactNode } from "react";
import { AccountContext, type Account } from "../features/auth";
import { AccountStorage, AccountStorageContext } from "../lib/accountStorage";
import { subscribeToReconnect } from "../lib/network";
import { Outbox, OutboxContext, useOutbox } from "../lib/outbox";
import { createCachePersistence, createQueryClient } from "../lib/query";
import { reportError } from "../lib/reportError";

function createScope(account: Account) {
  const storage = new AccountStorage(account.userId);
  return {
    account,
    storage,
    outbox: new Outbox(storage),
    queryClient: createQueryClient(),
    cachePersistence: createCachePersistence(storage),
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
  return isOutboxRestored && !isCacheRestoring ? children : null;
}

/** Everything that belongs to one account. Key it by the user id. */
export function AccountScope({ children, ...account }: Account & { children: ReactNode }) {
  const [scope] = useState(() => createScope(account));
  useEffect(() => scope.storage.open(), [scope]);
  useEffect(() => scope.cachePersistence.flushOnBackground(), [scope]);
  return (
    <AccountContext value={scope.account}>
      <AccountStorageContext value={scope.storage}>
        <OutboxContext value={scope.outbox}>
          <PersistQueryClientProvider
            client={scope.queryClient}
            persistOptions={scope.cachePersistence.options}
          >
            <RestoreGate>{children}</RestoreGate>
          </PersistQueryClientProvider>
        </OutboxContext>
      </AccountStorageContext>
    </AccountContext>
  );
}
