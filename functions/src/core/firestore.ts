import { AppError, type Collection, type Entity } from "@tarang/domain/common";
import { chunk } from "es-toolkit";
import type {
  CollectionReference,
  DocumentData,
  FirestoreDataConverter,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from "firebase-admin/firestore";
import type { Context } from "./context";

type FirestoreContext = Pick<Context, "firestore">;

const PAGE_SIZE = 500;
const CONCURRENT_ITEM_COUNT = 50;

export function createConverter<T extends Entity>(
  collection: Collection<T>,
): FirestoreDataConverter<T> {
  return {
    toFirestore: ({ id: _id, ...data }: DocumentData) => data,
    fromFirestore: (snapshot) => collection.toEntity(snapshot.id, snapshot.data()),
  };
}

/** A typed reference. `create` and `set` take a whole entity, whose `id` is not stored. */
export function getCollection<T extends Entity>(
  { firestore }: FirestoreContext,
  collection: Collection<T>,
): CollectionReference<T> {
  return firestore.collection(collection.name).withConverter(createConverter(collection));
}

export async function getDocument<T extends Entity>(
  context: FirestoreContext,
  collection: Collection<T>,
  id: string,
): Promise<T | null> {
  const snapshot = await getCollection(context, collection).doc(id).get();
  return snapshot.data() ?? null;
}

export async function requireDocument<T extends Entity>(
  context: FirestoreContext,
  collection: Collection<T>,
  id: string,
): Promise<T> {
  const document = await getDocument(context, collection, id);
  if (document === null) throw new AppError("notFound", { collection: collection.name });
  return document;
}

/** Reads `ids` in one round trip, and leaves out those that do not exist. */
export async function getDocuments<T extends Entity>(
  context: FirestoreContext,
  collection: Collection<T>,
  ids: string[],
): Promise<T[]> {
  if (ids.length === 0) return [];
  const references = ids.map((id) => getCollection(context, collection).doc(id));
  const snapshots = await context.firestore.getAll(...references);
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.data() as T);
}

export async function countDocuments<T>(query: Query<T>): Promise<number> {
  return (await query.count().get()).data().count;
}

export async function listDocuments<T>(query: Query<T>): Promise<T[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}

/** Yields the results of `query` a page at a time, so that memory stays bounded. */
export async function* iteratePages<T>(query: Query<T>, pageSize = PAGE_SIZE): AsyncGenerator<T[]> {
  let cursor: QueryDocumentSnapshot<T> | undefined;
  do {
    const { docs } = await (cursor ? query.startAfter(cursor) : query).limit(pageSize).get();
    if (docs.length > 0) yield docs.map((document) => document.data());
    cursor = docs[pageSize - 1];
  } while (cursor);
}

/** Calls `write` for each item, and commits a batch per 500 items. */
export async function writeInBatches<T>(
  { firestore }: FirestoreContext,
  items: T[],
  write: (batch: WriteBatch, item: T) => void,
): Promise<void> {
  for (const page of chunk(items, PAGE_SIZE)) {
    const batch = firestore.batch();
    page.forEach((item) => write(batch, item));
    await batch.commit();
  }
}

/** Applies `patch` to every result of `query`. */
export async function updateAll(query: Query<Entity>, patch: DocumentData): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query, docs, (batch, document) => batch.update(document.ref, patch));
}

export async function deleteAll(query: Query<Entity>): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query, docs, (batch, document) => batch.delete(document.ref));
}

/** Processes every item even if some fail, then throws the failures together. */
export async function processEach<T>(
  items: Iterable<T>,
  process: (item: T) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    await process(item).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} item(s) failed; first: ${String(errors[0])}`,
    );
  }
}

/** Like `processEach`, with a bounded number of items in flight. */
export function processConcurrently<T>(items: T[], process: (item: T) => Promise<unknown>) {
  return processEach(chunk(items, CONCURRENT_ITEM_COUNT), async (group) => {
    const results = await Promise.allSettled(group.map(process));
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  });
}
