import type { Collection, Entity } from "@tarang/domain/common";
import type { FileKind, FileRecord } from "@tarang/domain/files";
import type { HttpsOptions } from "firebase-functions/https";
import type { Callable } from "./callable";
import type { CallerContext, Context } from "./context";

/** What one feature contributes to the deployed functions. */
export interface Feature {
  callables?: Callable[];
  triggers?: Trigger[];
  /** Run every minute, by name. A job finds its due work by state, so it catches up after an outage. */
  jobs?: Record<string, (context: Context) => Promise<void>>;
  /** Plain HTTP functions, by name: webhooks and file transfers. */
  endpoints?: Record<string, Endpoint>;
  userData?: UserDataLocation[];
  filePolicies?: FilePolicies;
}

/** `before` is null for a created document, and `after` for a deleted one. */
export interface Change<T> {
  id: string;
  before: T | null;
  after: T | null;
}

export interface Trigger {
  collectionName: string;
  run: (context: Context, change: Change<object>) => Promise<void>;
}

/** `handler` runs at least once per write, in any order, so it acts on the current documents. */
export function defineTrigger<T extends Entity>(
  collection: Collection<T>,
  handler: (context: Context, change: Change<T>) => Promise<void>,
): Trigger {
  return {
    collectionName: collection.name,
    run: (context, { id, before, after }) =>
      handler(context, {
        id,
        before: before && collection.toEntity(id, before),
        after: after && collection.toEntity(id, after),
      }),
  };
}

export interface EndpointRequest {
  method: string;
  query: Record<string, unknown>;
  headers: Record<string, string | string[] | undefined>;
  body: Buffer;
}

export interface EndpointResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

export interface Endpoint {
  options?: HttpsOptions;
  handle: (context: Context, request: EndpointRequest) => Promise<EndpointResponse>;
}

/** Where a collection refers to a user. Renaming, data export and the purge all follow it. */
export interface UserDataLocation<T extends Entity = Entity, Field = keyof T & string> {
  collection: Collection<T>;
  /** The field that holds the user's id. */
  idField: Field;
  /** The field that holds a copy of the user's name. */
  nameField?: Field;
  /** Whether the documents are part of that user's "Download my data". */
  isExported: boolean;
  /**
   * `delete` removes the documents. `anonymize` keeps them and blanks `idField`, `nameField` and
   * `personalFields`, so the document id must not contain the user's id.
   */
  onPurge: "delete" | "anonymize";
  personalFields?: Field[];
}

export function defineUserData<T extends Entity>(location: UserDataLocation<T>): UserDataLocation {
  return location as unknown as UserDataLocation;
}

/** Who may use the files of one kind. A file's owner can always read it. */
export interface FilePolicy {
  /** A reference counts only in a document that `file.ownerId` wrote, as anyone can quote a key. */
  canRead: (context: CallerContext, file: FileRecord) => Promise<boolean>;
  /** A file that no document refers to is removed by a job. */
  isReferenced: (context: Context, file: FileRecord) => Promise<boolean>;
}

export type FilePolicies = Partial<Record<FileKind, FilePolicy>>;
