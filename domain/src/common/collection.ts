import { cloneDeepWith } from "es-toolkit/object/cloneDeepWith";

export interface Entity {
  id: string;
}

/** A top-level Firestore collection whose documents have the type `T`. */
export interface Collection<T extends Entity> {
  readonly name: string;
  /** Builds the entity from a stored document. The id is not stored as a field. */
  readonly toEntity: (id: string, data: object) => T;
}

interface Timestamp {
  toDate(): Date;
}

function isTimestamp(value: unknown): value is Timestamp {
  return typeof (value as Partial<Timestamp> | null)?.toDate === "function";
}

/** Both Firestore SDKs store a `Date` as a timestamp; entities hold it as a `Date` again. */
export function defineCollection<T extends Entity>(name: string): Collection<T> {
  return {
    name,
    toEntity: (id, data) =>
      cloneDeepWith({ ...data, id }, (value) =>
        isTimestamp(value) ? value.toDate() : undefined,
      ) as T,
  };
}

/** The id of a document that exists once per combination, such as `{batchId}_{studentId}`. */
export function joinIds(...ids: string[]): string {
  return ids.join("_");
}
