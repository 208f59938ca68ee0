import { getErrorCode, type Collection, type Entity } from "@tarang/domain/common";
import { setDocument, useServices, type Fields } from "../services";

/**
 * Returns a function that creates a document and may be repeated. Rules deny the repetition as an
 * update, so a denial counts as success if the document exists.
 */
export function useCreateOnce() {
  const { database } = useServices();
  return async <T extends Entity>(collection: Collection<T>, id: string, fields: Fields<T>) => {
    try {
      await database.commit(setDocument(collection, id, fields));
    } catch (error) {
      if (getErrorCode(error) !== "forbidden") throw error;
      if ((await database.getDocument(collection, id)) === null) throw error;
    }
  };
}
