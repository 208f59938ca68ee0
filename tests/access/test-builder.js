import { readFileSync } from "node:fs";
import { batches } from "@tarang/domain/courses";
import {
  copyBatchTestsContract,
  getResultSheetContract,
  publishDraftContract,
  readWorkbookContract,
  testDraftPapers,
  testDrafts,
} from "@tarang/domain/test-builder";
import { difference } from "es-toolkit";
import { serverTimestamp } from "firebase/firestore";
import { BATCH, buildBatch } from "../support/factories";
import { buildTestContent, saveTest } from "../support/online-tests/factories";
import { buildDraftDocuments } from "../support/test-builder/factories";

const { draft, paper } = buildDraftDocuments();
const OWNER = ["teacher"];

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: testDrafts,
      document: draft,
      listBy: ["teacherId"],
      create: (actor) => ({
        ...draft,
        id: "draft2",
        teacherId: actor.id,
        updatedAt: serverTimestamp(),
      }),
      update: { title: "Weekly test 8", updatedAt: serverTimestamp() },
      editableFields: difference(Object.keys(draft), ["id", "batchId", "teacherId"]),
      allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    },
    {
      collection: testDraftPapers,
      document: paper,
      arrange: (driver) => driver.save(testDrafts, draft),
      listBy: ["teacherId"],
      create: (actor) => ({ ...paper, teacherId: actor.id }),
      update: { questionsJson: "[]" },
      allowed: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    },
  ],
  callables: [
    {
      contract: publishDraftContract,
      arrange: () => ({ testId: draft.id, batchId: BATCH.id, content: buildTestContent() }),
      allowed: OWNER,
    },
    {
      contract: copyBatchTestsContract,
      async arrange(driver) {
        const toBatch = await driver.save(batches, buildBatch({ id: "batch2" }));
        return { fromBatchId: BATCH.id, toBatchId: toBatch.id };
      },
      allowed: OWNER,
    },
    {
      contract: getResultSheetContract,
      arrange: async (driver) => ({ testId: (await saveTest(driver)).id }),
      allowed: OWNER,
    },
    {
      contract: readWorkbookContract,
      arrange: () => ({ bytes: readFileSync("tests/support/test-builder/questions.xlsx") }),
      allowed: ["teacher", "otherTeacher"],
    },
  ],
};
