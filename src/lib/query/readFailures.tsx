import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { isRefusal } from "../reportError";
import { Store, useStore } from "../store";

/** The number of failed reads in one scope. Reads outside every scope count in the default. */
const FailureCountContext = createContext(new Store(0));

/** Counts the failed reads of one route. It is above `Screen`, where a screen calls its hooks. */
export function ReadFailureScope({ children }: { children: ReactNode }) {
  const [failureCount] = useState(() => new Store(0));
  return <FailureCountContext value={failureCount}>{children}</FailureCountContext>;
}

/** Counts `error` in the enclosing scope until it is null. `QueryView` shows a refusal instead. */
export function useReportReadFailure(error: Error | null): void {
  const failureCount = use(FailureCountContext);
  const hasFailed = error !== null && !isRefusal(error);
  useEffect(() => {
    if (!hasFailed) return;
    failureCount.set(failureCount.get() + 1);
    return () => failureCount.set(failureCount.get() - 1);
  }, [hasFailed, failureCount]);
}

/** Whether any read of the current route has failed, so that what it shows may be outdated. */
export function useHasReadFailure(): boolean {
  return useStore(use(FailureCountContext)) > 0;
}
