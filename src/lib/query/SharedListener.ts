import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import type { Observer } from "../../services";
import { Store } from "../store";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type Watch<T> = (observer: Observer<T>) => () => void;

/** The one Firestore listener of a query key. It writes into the cache, and retries after a failure. */
class SharedListener {
  readonly error = new Store<Error | null>(null);
  private consumerCount = 0;
  private watch?: Watch<unknown>;
  private unsubscribe?: () => void;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(private readonly onData: (data: unknown) => void) {}

  /** Listens until every consumer has called the function that this returns. */
  retain(watch: Watch<unknown>): () => void {
    this.consumerCount += 1;
    if (this.consumerCount === 1) {
      this.watch = watch;
      this.restart();
    }
    return () => {
      this.consumerCount -= 1;
      if (this.consumerCount > 0) return;
      this.stop();
      this.error.set(null);
    };
  }

  restart(): void {
    this.stop();
    this.unsubscribe = this.watch?.({
      onData: (data) => {
        clearTimeout(this.retryTimer);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
        this.onData(data);
        this.error.set(null);
      },
      onError: (error) => {
        clearTimeout(this.retryTimer);
        this.retryTimer = setTimeout(() => this.restart(), this.retryDelayMs);
        this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        this.error.set(error);
      },
    });
  }

  private stop(): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }
}

const listenersByClient = new WeakMap<QueryClient, Map<string, SharedListener>>();

export function getSharedListener(queryClient: QueryClient, queryKey: QueryKey): SharedListener {
  const listeners = listenersByClient.get(queryClient) ?? new Map<string, SharedListener>();
  listenersByClient.set(queryClient, listeners);
  const keyHash = hashKey(queryKey);
  const listener =
    listeners.get(keyHash) ??
    new SharedListener((data) => queryClient.setQueryData(queryKey, data));
  listeners.set(keyHash, listener);
  return listener;
}
