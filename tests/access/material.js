import { joinIds } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { fileRecords, PDF_MIME } from "@tarang/domain/files";
import { copyBatchMaterialContract, materials, materialViews } from "@tarang/domain/material";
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

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: materials,
      document: buildMaterial(),
      arrange: (driver) => driver.save(fileRecords, buildMaterialFile("file2")),
      listBy: ["batchId"],
      create: (actor) =>
        buildMaterial({ fileKey: "file2", teacherId: actor.id, updatedAt: serverTimestamp() }),
      update: { title: "Rolling" },
      allowed: {
        get: BATCH_MEMBERS,
        list: BATCH_MEMBERS,
        create: ["teacher"],
        update: ["teacher"],
        delete: ["teacher"],
      },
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
