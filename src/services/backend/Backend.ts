import type { AppError, Collection, Contract, Entity, Role } from "@tarang/domain/common";
import type { FieldValue, WhereFilterOp } from "firebase/firestore";
import type { z } from "zod";

/** `role` is null until sign-up is complete. */
export interface Identity {
  userId: string;
  role: Role | null;
}

export interface AuthService {
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Fetches a token with the current claims, which `watchIdentity` then reports. */
  refreshIdentity(): Promise<void>;
  watchIdentity(onIdentity: (identity: Identity | null) => void): () => void;
}

type FieldName<T> = Exclude<keyof T & string, "id">;

/** A Firestore query as plain data, so that it is also its own cache key. */
export interface ListQuery<T extends Entity> {
  collection: Collection<T>;
  where?: [field: FieldName<T>, operator: WhereFilterOp, value: unknown][];
  orderBy?: [field: FieldName<T>, direction: "asc" | "desc"][];
  limit?: number;
}

export interface Observer<T> {
  onData: (data: T) => void;
  onError: (error: AppError) => void;
}

/** The stored fields of `T`. Any may be a sentinel such as `serverTimestamp()`. */
export type Fields<T> = { [Key in FieldName<T>]: T[Key] | FieldValue };

export type Write =
  | { operation: "set" | "update"; collectionName: string; id: string; fields: object }
  | { operation: "delete"; collectionName: string; id: string };

export function setDocument<T extends Entity>(
  { name }: Collection<T>,
  id: string,
  fields: NoInfer<Fields<T>>,
): Write {
  return { operation: "set", collectionName: name, id, fields };
}

export function updateDocument<T extends Entity>(
  { name }: Collection<T>,
  id: string,
  fields: NoInfer<Partial<Fields<T>>>,
): Write {
  return { operation: "update", collectionName: name, id, fields };
}

export function deleteDocument({ name }: Collection<Entity>, id: string): Write {
  return { operation: "delete", collectionName: name, id };
}

/** Firestore. Reads come from the server, never from its cache, and failures are `AppError`s. */
export interface Database {
  createId(): string;
  getDocument<T extends Entity>(collection: Collection<T>, id: string): Promise<T | null>;
  /** `afterId` is the id of the last document of the previous page. */
  getList<T extends Entity>(query: ListQuery<T>, afterId?: string): Promise<T[]>;
  getCount<T extends Entity>(query: ListQuery<T>): Promise<number>;
  watchDocument<T extends Entity>(
    collection: Collection<T>,
    id: string,
    observer: Observer<T | null>,
  ): () => void;
  watchList<T extends Entity>(query: ListQuery<T>, observer: Observer<T[]>): () => void;
  /** Applies `writes` atomically. Offline it rejects, and queues nothing. */
  commit(...writes: Write[]): Promise<void>;
  /** Skips the SDK's reconnection backoff, which reaches 60 s. */
  reconnect(): Promise<void>;
}

export type CallFunction = <Input extends z.ZodType, Output>(
  contract: Contract<Input, Output>,
  input: z.input<Input>,
) => Promise<Output>;

export interface Backend {
  auth: AuthService;
  database: Database;
  callFunction: CallFunction;
}
