import { addDuration } from "@tarang/domain/common";
import type { Attachment, FileRecord } from "@tarang/domain/files";
import { STUDENT } from "../factories";

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  return { fileKey: "file1", name: "photo.jpg", mime: "image/jpeg", sizeBytes: 1000, ...fields };
}

export function buildFileRecord(fields: Partial<FileRecord> = {}): FileRecord {
  return {
    id: "file1",
    ownerId: STUDENT.id,
    kind: "doubt",
    mime: "image/jpeg",
    sizeBytes: 1000,
    createdAt: new Date(),
    nextCheckAt: addDuration(new Date(), { days: 1 }),
    isUnreferenced: false,
    ...fields,
  };
}
