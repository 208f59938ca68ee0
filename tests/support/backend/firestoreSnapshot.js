import { isEqual, union } from "es-toolkit";
import { runTriggers } from "../../../functions/src/features";

const MAX_TRIGGER_DEPTH = 10;

/** Every document of the project, by path. */
export async function readAllDocuments({ context }) {
  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}

/** The trigger events that lead from one result of `readAllDocuments` to another. */
export function listChanges(before, after) {
  return union(Object.keys(before), Object.keys(after))
    .filter((path) => !isEqual(before[path], after[path]))
    .map((path) => {
      const [collectionName, id] = path.split("/");
      return { collectionName, id, before: before[path] ?? null, after: after[path] ?? null };
    });
}

export async function deliverInOrder(backend, changes) {
  for (const change of changes) await runTriggers(backend.context, change.collectionName, change);
}

/** Runs `write`, then the triggers of its changes, and of theirs, until nothing changes. */
export async function runWithTriggers(backend, write, deliver = deliverInOrder) {
  let previous = await readAllDocuments(backend);
  await write();
  for (let depth = 0; depth < MAX_TRIGGER_DEPTH; depth += 1) {
    const current = await readAllDocuments(backend);
    const changes = listChanges(previous, current);
    if (changes.length === 0) return;
    previous = current;
    await deliver(backend, changes);
  }
  throw new Error(`Triggers still write after ${MAX_TRIGGER_DEPTH} rounds`);
}
