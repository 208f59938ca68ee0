import type { Collection, Entity } from "@tarang/domain/common";
import type { ListQuery } from "../../services";

// Every key starts with its collection's name, which is what an action invalidates.

export function getDocumentKey(collection: Collection<Entity>, id: string | null) {
  return [collection.name, "document", id];
}

export function getListKey<T extends Entity>(
  shape: "list" | "pages" | "count",
  query: ListQuery<T> | null,
) {
  return [query?.collection.name, shape, query?.where, query?.orderBy, query?.limit];
}
