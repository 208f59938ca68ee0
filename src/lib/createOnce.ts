import { postingSuspensions } from "@tarang/domain/auth";
import {
  AppError,
  getErrorCode,
  joinIds,
  type Collection,
  type Entity,
} from "@tarang/domain/common";
import { setDocument, useServices, type Database, type Fields } from "../services";
import { useAccountStorage } from "./accountStorage";
import { getServerNow } from "./serverClock";

async function isPostingSuspended(database: Database, collectionName: string, userId: string) {
  const suspension = await database.getDocument(
    postingSuspensions,
    joinIds(collectionName, userId),
  );
  return suspension !== null && suspension.expiresAt > getServerNow();
}

async function isStored(database: Database, collection: Collection<Entity>, id: string) {
  try {
    return (await database.getDocument(collection, id)) !== null;
  } catch (error) {
    // Rules that read the document's fields refuse a get of one that does not exist.
    if (getErrorCode(error) === "forbidden") return false;
    throw error;
  }
}

/**
 * Returns a function that creates a document and may be repeated. Rules deny the repetition as an
 * update, so a denial counts as success if the document exists.
 */
export function useCreateOnce() {
  const { database } = useServices();
  const { userId } = useAccountStorage();
  return async <T extends Entity>(collection: Collection<T>, id: string, fields: Fields<T>) => {
    try {
      await database.commit(setDocument(collection, id, fields));
    } catch (error) {
      if (getErrorCode(error) !== "forbidden") throw error;
      if (await isStored(database, collection, id)) return;
      const isSuspended = await isPostingSuspended(database, collection.name, userId);
      throw isSuspended ? new AppError("rateLimited") : error;
    }
  };
}
