import type { Collection, Entity } from "@tarang/domain/common";
import { getCollection, iteratePages, type Context } from "../core";

/** Every document of `collection` that belongs to the batch, by document id. */
export async function loadBatchDocuments<T extends Entity & { batchId: string }>(
  context: Context,
  collection: Collection<T>,
  batchId: string,
): Promise<Map<string, T>> {
  const documents = new Map<string, T>();
  const query = getCollection(context, collection).where("batchId", "==", batchId);
  for await (const page of iteratePages(query)) {
    for (const document of page) documents.set(document.id, document);
  }
  return documents;
}
