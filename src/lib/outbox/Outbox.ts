import { getErrorCode, type ErrorCode } from "@tarang/domain/common";
import { sortBy } from "es-toolkit/array/sortBy";
import type { AccountStorage } from "../accountStorage";
import { isConnectionError, reportError } from "../reportError";
import { getServerNow } from "../serverClock";
import { Store } from "../store";

const KEY_PREFIX = "outbox:";
const RETRY_DELAY_MS = 3000;

export interface OutboxEntry<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  createdAt: Date;
  /** Set when the server refused the entry. It then waits for `retry` or `remove`. */
  errorCode: ErrorCode | null;
}

/** Must be idempotent: an entry is sent again if the app is killed before its removal. */
type Sender = (entry: OutboxEntry) => Promise<void>;

/** Unsent writes. They are stored at once, survive a restart, and are sent in order per kind. */
export class Outbox {
  readonly entries = new Store<OutboxEntry[]>([]);
  private readonly senders = new Map<string, Sender>();
  private readonly sendingKinds = new Set<string>();
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly storage: AccountStorage) {}

  async restore(): Promise<void> {
    const stored = await this.storage.readValuesByPrefix<OutboxEntry>(KEY_PREFIX);
    this.entries.set(sortBy(stored, ["createdAt"]));
  }

  registerSender(kind: string, send: Sender): () => void {
    this.senders.set(kind, send);
    this.flush();
    return () => this.senders.delete(kind);
  }

  /** Adds an entry, or replaces the one with the same `id`. */
  async put(kind: string, id: string, payload: unknown): Promise<void> {
    await this.save({ id, kind, payload, createdAt: getServerNow(), errorCode: null });
    this.flush();
  }

  async retry(id: string): Promise<void> {
    const entry = this.entries.get().find((candidate) => candidate.id === id);
    if (entry) await this.put(entry.kind, id, entry.payload);
  }

  remove(id: string): Promise<void> {
    this.entries.set(this.entries.get().filter((entry) => entry.id !== id));
    return this.storage.removeItem(KEY_PREFIX + id);
  }

  flush(): void {
    for (const kind of this.senders.keys()) this.sendKind(kind).catch(reportError);
  }

  private save(entry: OutboxEntry): Promise<void> {
    this.entries.set([...this.entries.get().filter(({ id }) => id !== entry.id), entry]);
    return this.storage.writeValue(KEY_PREFIX + entry.id, entry);
  }

  private findNextEntry(kind: string): OutboxEntry | undefined {
    return this.entries.get().find((entry) => entry.kind === kind && entry.errorCode === null);
  }

  private async sendKind(kind: string): Promise<void> {
    if (this.sendingKinds.has(kind)) return;
    this.sendingKinds.add(kind);
    try {
      for (let entry = this.findNextEntry(kind); entry; entry = this.findNextEntry(kind)) {
        const send = this.senders.get(kind);
        if (!send) return;
        await this.sendEntry(entry, send);
      }
    } catch (error) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.flush(), RETRY_DELAY_MS);
      throw error;
    } finally {
      this.sendingKinds.delete(kind);
    }
  }

  private async sendEntry(entry: OutboxEntry, send: Sender): Promise<void> {
    // An entry that was replaced during the request stays, so that its new payload is sent.
    const isCurrent = () => this.entries.get().includes(entry);
    try {
      await send(entry);
      if (isCurrent()) await this.remove(entry.id);
    } catch (error) {
      if (isConnectionError(error)) throw error;
      if (isCurrent()) await this.save({ ...entry, errorCode: getErrorCode(error) });
    }
  }
}
