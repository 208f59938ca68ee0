import { defineCollection } from "@tarang/domain/common";
import {
  completeUploadContract,
  fileRecords,
  getFileUrlContract,
  removeFileContract,
  startUploadContract,
} from "@tarang/domain/files";
import { omit } from "es-toolkit";
import { pendingUploads } from "../../functions/src/files/uploads";
import { buildFileRecord } from "../support/files/factories";

const record = buildFileRecord();
const pendingUpload = omit(record, ["nextCheckAt", "isUnreferenced"]);

async function arrangeFile(driver) {
  await driver.save(fileRecords, record);
  return { fileKey: record.id };
}

function defineStartRow(kind, allowed) {
  const input = { fileKey: "file2", kind, mime: "image/jpeg", sizeBytes: 1000 };
  return { contract: startUploadContract, arrange: () => input, allowed };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    { collection: fileRecords, document: record, listBy: ["ownerId"], allowed: {} },
    { collection: pendingUploads, document: pendingUpload, listBy: ["ownerId"], allowed: {} },
    {
      collection: defineCollection("fileManifests"),
      document: { id: record.id, chunkIds: ["chunk1"] },
      allowed: {},
    },
    {
      collection: defineCollection("fileChunks"),
      document: { id: "chunk1", fileKey: record.id },
      listBy: ["fileKey"],
      allowed: {},
    },
    {
      collection: defineCollection("fileTombstones"),
      document: { id: "removedFile1", removalId: "removal1" },
      allowed: {},
    },
  ],
  callables: [
    defineStartRow("material", ["teacher", "otherTeacher"]),
    defineStartRow("chat", ["parent", "unlinkedParent", "teacher", "otherTeacher"]),
    {
      contract: completeUploadContract,
      async arrange(driver) {
        await driver.save(pendingUploads, pendingUpload);
        return { fileKey: record.id };
      },
      allowed: ["student"],
    },
    { contract: getFileUrlContract, arrange: arrangeFile, allowed: ["student"] },
    { contract: removeFileContract, arrange: arrangeFile, allowed: ["student"] },
  ],
};
