import { defineCollection } from "../common";

/** What a file is for. The feature that owns the kind decides who reads it. */
export const FILE_KINDS = [
  "material",
  "assignmentBrief",
  "submission",
  "doubt",
  "chat",
  "question",
] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** A complete, verified upload. Written only by the server. The id is the `fileKey`. */
export interface FileRecord {
  id: string;
  ownerId: string;
  kind: FileKind;
  mime: string;
  sizeBytes: number;
  createdAt: Date;
  /** When the cleanup job next checks whether a document refers to the file. */
  nextCheckAt: Date;
  /** Whether the last check found no reference. A second such check removes the file. */
  isUnreferenced: boolean;
}

export const fileRecords = defineCollection<FileRecord>("files");
