import { joinIds } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { fileRecords, PDF_MIME } from "@tarang/domain/files";
import {
  addMaterialsContract,
  copyBatchMaterialContract,
  materials,
  materialViews,
} from "@tarang/domain/material";
import { serverTimestamp } from "firebase/firestore";
import { ACTORS, BATCH_MEMBERS } from "../support/actors";
import { BATCH, buildBatch, STUDENT, TEACHER } from "../support/factories";
import { buildFileRecord } from "../support/files/factories";
import { buildMaterial } from "../support/material/factories";

export function buildMaterialFile(id) {
  return buildFileRecord({ id, ownerId: TEACHER.id, kind: "material", mime: PDF_MIME });
}

function buildViews({ id }) {
  return { id: joinIds(BATCH.id, id), batchId: BATCH.id, studentId: id, fileKeys: ["file1"] };
}

const saveNewFile = (driver) => driver.save(fileRecords, buildMaterialFile("file2"));

const materialRow = {
  collection: materials,
  document: buildMaterial(),
  arrange: saveNewFile,
  listBy: ["batchId"],
  create: (actor) =>
    buildMaterial({ fileKey: "file2", teacherId: actor.id, updatedAt: serverTimestamp() }),
  allowed: { get: BATCH_MEMBERS, list: BATCH_MEMBERS, update: ["teacher"], delete: ["teacher"] },
};

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    { ...materialRow, title: "details", update: { title: "Rolling", chapter: "Friction" } },
    {
      ...materialRow,
      title: "file",
      update: { fileKey: "file2", updatedAt: serverTimestamp() },
      editableFields: ["chapter", "title", "fileKey", "mime", "sizeBytes", "uploadId", "updatedAt"],
      counts: { update: (id) => ["materialFile", id] },
    },
    {
      collection: materialViews,
      document: buildViews(STUDENT),
      listBy: ["batchId"],
      create: buildViews,
      update: { fileKeys: ["file1", "file2"] },
      allowed: { get: ["student"], create: ["student", "classmate"], update: ["student"] },
    },
  ],
  callables: [
    {
      contract: addMaterialsContract,
      async arrange(driver) {
        const files = [{ fileKey: (await saveNewFile(driver)).id, title: "Rolling" }];
        return { batchId: BATCH.id, uploadId: "upload2", chapter: "Rotational motion", files };
      },
      allowed: ["teacher"],
    },
    {
      contract: copyBatchMaterialContract,
      async arrange(driver) {
        const target = await driver.save(batches, buildBatch({ id: "batch2" }));
        return { fromBatchId: BATCH.id, toBatchId: target.id };
      },
      allowed: ["teacher"],
    },
  ],
  files: [
    {
      kind: "material",
      owner: TEACHER,
      arrange: (driver, fileKey) => driver.save(materials, buildMaterial({ fileKey })),
      allowed: BATCH_MEMBERS,
    },
    {
      kind: "material",
      title: "that only another teacher's material quotes",
      owner: ACTORS.otherTeacher,
      arrange: (driver, fileKey) => driver.save(materials, buildMaterial({ fileKey })),
      allowed: ["otherTeacher"],
    },
  ],
};
