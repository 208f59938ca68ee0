import type { User, WriteKind } from "@tarang/domain/auth";
import type { Collection, Contract, Entity } from "@tarang/domain/common";
import type { FileKind } from "@tarang/domain/files";
import type { BackendDriver } from "../../dev/BackendDriver";
import type { ActorName } from "./actors";

type DescribeCount = (documentId: string, actor: User) => [kind: WriteKind, subjectId: string];

interface CollectionRow {
  collection: Collection<Entity>;
  /** Tells rows of one collection apart. */
  title?: string;
  /** A realistic document about `STUDENT`, `PARENT` or `TEACHER`. The purge test uses it too. */
  document: Entity & Record<string, unknown>;
  /** Saves the other documents that the rules look up. */
  arrange?: (driver: BackendDriver) => Promise<unknown>;
  /** The fields that the list query filters on, with the values of `document`. */
  listBy?: string[];
  /** The document, with its `id`, that `actor` would create as their own. */
  create?: (actor: User) => Entity & Record<string, unknown>;
  /** A valid change to `document`. */
  update?: Record<string, unknown>;
  /** The fields that an update may change, if they are more than those of `update`. */
  editableFields?: string[];
  /** The operations that the rules accept only together with a write counter. */
  counts?: Partial<Record<"create" | "update", DescribeCount>>;
  /** An operation that is left out is denied to everyone. */
  allowed: Partial<Record<"get" | "list" | "create" | "update" | "delete", ActorName[]>>;
}

interface CallableRow {
  contract: Contract;
  /** Saves what the call needs, and returns a valid input. */
  arrange: (driver: BackendDriver) => unknown;
  /** Everyone else gets `unauthenticated`, `forbidden`, `notEnrolled` or `notFound`. */
  allowed: ActorName[];
}

interface FileRow {
  kind: FileKind;
  title?: string;
  owner: User;
  /** Saves the document that refers to the file. */
  arrange: (driver: BackendDriver, fileKey: string) => Promise<unknown>;
  allowed: ActorName[];
}

/** One feature's rows of the access matrix. */
export interface FeatureAccess {
  collections: CollectionRow[];
  callables: CallableRow[];
  files?: FileRow[];
}
