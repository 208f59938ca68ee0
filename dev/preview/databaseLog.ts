import { differenceWith, isEqual } from "es-toolkit";
import type { Database, Observer } from "../../src/services";

export interface DatabaseOperation {
  kind: "read" | "write";
  collectionName: string;
  documentCount: number;
  startedAtMs: number;
  endedAtMs: number;
}

declare global {
  interface Window {
    databaseLog: DatabaseOperation[];
  }
}

const MAX_LOG_LENGTH = 10_000;

function logOperation(
  kind: DatabaseOperation["kind"],
  collectionName: string,
  documentCount: number,
  startedAtMs: number,
) {
  if (window.databaseLog.length >= MAX_LOG_LENGTH) return;
  window.databaseLog.push({
    kind,
    collectionName,
    documentCount,
    startedAtMs,
    endedAtMs: performance.now(),
  });
}

async function logRead<T>(
  collectionName: string,
  request: Promise<T>,
  cursorCount = 0,
): Promise<T> {
  const startedAtMs = performance.now();
  const result = await request;
  logOperation("read", collectionName, [result].flat().length + cursorCount, startedAtMs);
  return result;
}

/** A listener is billed for its first results, and then for each changed document. */
function logListener<T>(collectionName: string, observer: Observer<T>): Observer<T> {
  const startedAtMs = performance.now();
  let previous: unknown[] | undefined;
  return {
    onError: observer.onError,
    onData(data) {
      const documents: unknown[] = [data].flat();
      const changedCount = differenceWith(documents, previous ?? [], isEqual).length;
      if (!previous || changedCount > 0)
        logOperation("read", collectionName, changedCount, startedAtMs);
      previous = documents;
      observer.onData(data);
    },
  };
}

/** Records the app's Firestore operations in `window.databaseLog`, which the benchmarks read. */
export function withDatabaseLog(database: Database): Database {
  window.databaseLog = [];
  return {
    ...database,
    getDocument: (collection, id) => logRead(collection.name, database.getDocument(collection, id)),
    getList: (query, afterId) =>
      logRead(query.collection.name, database.getList(query, afterId), afterId ? 1 : 0),
    getCount: (query) => logRead(query.collection.name, database.getCount(query)),
    watchDocument: (collection, id, observer) =>
      database.watchDocument(collection, id, logListener(collection.name, observer)),
    watchList: (query, observer) =>
      database.watchList(query, logListener(query.collection.name, observer)),
    commit(...writes) {
      for (const write of writes) logOperation("write", write.collectionName, 1, performance.now());
      return database.commit(...writes);
    },
  };
}
