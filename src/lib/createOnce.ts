import type { WriteKind } from "@tarang/domain/auth";
import { getErrorCode, type Collection, type Entity, type ErrorCode } from "@tarang/domain/common";
import { setDocument, updateDocument, useServices, type Database, type Fields } from "../services";
import { useCountedCommit } from "./countedCommit";

const REFUSAL_CODES: ErrorCode[] = ["forbidden", "hourlyLimitReached"];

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
 * Awaits `commit`, which creates the document `id`. The rules refuse a repetition, so a refusal is
 * a success if the document exists. Resolves to whether it was such a repetition.
 */
export async function confirmCreation(
  database: Database,
  collection: Collection<Entity>,
  id: string,
  commit: Promise<void>,
): Promise<boolean> {
  try {
    await commit;
    return false;
  } catch (error) {
    const isRefused = REFUSAL_CODES.includes(getErrorCode(error));
    if (!isRefused || !(await isStored(database, collection, id))) throw error;
    return true;
  }
}

/**
 * Returns a function that creates a document within the limit of `kind`, and may be repeated. A
 * repetition writes only `editableFields`, which the user may have changed before trying again.
 * The function resolves to whether it was a repetition.
 */
export function useCreateOnce(kind: WriteKind) {
  const { database } = useServices();
  const commitCounted = useCountedCommit(kind);
  return async <T extends Entity>(
    collection: Collection<T>,
    id: string,
    fields: Fields<T>,
    editableFields?: Partial<Fields<T>>,
  ) => {
    const creation = commitCounted(id, setDocument(collection, id, fields));
    const isRepetition = await confirmCreation(database, collection, id, creation);
    if (isRepetition && editableFields) {
      await commitCounted(id, updateDocument(collection, id, editableFields));
    }
    return isRepetition;
  };
}
