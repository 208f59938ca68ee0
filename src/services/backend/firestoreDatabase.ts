import { AppError, type Collection, type Entity } from "@tarang/domain/common";
import { withTimeout } from "es-toolkit/promise/withTimeout";
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type SnapshotMetadata,
} from "firebase/firestore";
import type { Database, ListQuery, Observer, Write } from "./Backend";
import { sendRequest, toAppError } from "./firebaseErrors";

const RESPONSE_TIMEOUT_MS = 15_000;

function readDocument<T extends Entity>(source: Collection<T>, snapshot: DocumentSnapshot) {
  const data = snapshot.data({ serverTimestamps: "estimate" });
  return data ? source.toEntity(snapshot.id, data) : null;
}

function readList<T extends Entity>(source: Collection<T>, snapshot: QuerySnapshot): T[] {
  return snapshot.docs.flatMap((document) => readDocument(source, document) ?? []);
}

function buildQuery<T extends Entity>(firestore: Firestore, list: ListQuery<T>) {
  return query(
    collection(firestore, list.collection.name),
    ...(list.where ?? []).map((filter) => where(...filter)),
    ...(list.orderBy ?? []).map((order) => orderBy(...order)),
    ...(list.limit === undefined ? [] : [limit(list.limit)]),
  );
}

/**
 * Passes on only snapshots that the server confirmed, because an offline snapshot is empty and
 * would replace saved data. A listener that stays unconfirmed reports `unreachable`.
 */
function watchServerSnapshots<Snapshot extends { metadata: SnapshotMetadata }, T>(
  subscribe: (next: (snapshot: Snapshot) => void, error: (error: Error) => void) => () => void,
  read: (snapshot: Snapshot) => T,
  { onData, onError }: Observer<T>,
): () => void {
  const startTimer = () =>
    setTimeout(() => onError(new AppError("unreachable")), RESPONSE_TIMEOUT_MS);
  let timer = startTimer();
  const unsubscribe = subscribe(
    (snapshot) => {
      clearTimeout(timer);
      if (snapshot.metadata.fromCache) timer = startTimer();
      else onData(read(snapshot));
    },
    (error) => {
      clearTimeout(timer);
      onError(toAppError(error));
    },
  );
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function commitWrites(firestore: Firestore, writes: Write[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const write of writes) {
    const reference = doc(firestore, write.collectionName, write.id);
    if (write.operation === "delete") batch.delete(reference);
    else if (write.operation === "set") batch.set(reference, write.fields);
    else batch.update(reference, write.fields);
  }
  // Without a connection the SDK keeps the promise pending.
  return withTimeout(() => batch.commit(), RESPONSE_TIMEOUT_MS);
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  const listenOptions = { includeMetadataChanges: true };
  return {
    createId: () => doc(collection(firestore, "ids")).id,
    getDocument: (source, id) =>
      sendRequest(async () =>
        readDocument(source, await getDocFromServer(doc(firestore, source.name, id))),
      ),
    getList: (list, afterId) =>
      sendRequest(async () => {
        const cursor = afterId
          ? [startAfter(await getDocFromServer(doc(firestore, list.collection.name, afterId)))]
          : [];
        const snapshot = await getDocsFromServer(query(buildQuery(firestore, list), ...cursor));
        return readList(list.collection, snapshot);
      }),
    getCount: (list) =>
      sendRequest(async () => (await getCountFromServer(buildQuery(firestore, list))).data().count),
    watchDocument: (source, id, observer) =>
      watchServerSnapshots(
        (next, error) => onSnapshot(doc(firestore, source.name, id), listenOptions, next, error),
        (snapshot: DocumentSnapshot) => readDocument(source, snapshot),
        observer,
      ),
    watchList: (list, observer) =>
      watchServerSnapshots(
        (next, error) => onSnapshot(buildQuery(firestore, list), listenOptions, next, error),
        (snapshot: QuerySnapshot) => readList(list.collection, snapshot),
        observer,
      ),
    commit: (...writes) => sendRequest(() => commitWrites(firestore, writes)),
    async reconnect() {
      // Both are queued at once, so that no read runs between them and fails as offline.
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
}
