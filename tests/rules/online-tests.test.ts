import { addDuration } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import { answerSheets, createAnswerSheet, createAttempt } from "@tarang/domain/online-tests";
import { range } from "es-toolkit";
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from "firebase/firestore";
import { access } from "../access/online-tests";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { BATCH, buildBatch, buildEnrollment, STUDENT } from "../support/factories";
import { buildTest } from "../support/online-tests/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

async function trySave(sheetFields, patch = {}) {
  const sheet = {
    ...createAnswerSheet(createAttempt(buildTest(), STUDENT, new Date())),
    version: 3,
  };
  await rules.backend.save(answerSheets, { ...sheet, ...sheetFields });
  const reference = doc(rules.connectAs(STUDENT), answerSheets.name, sheet.id);
  const save = { entriesJson: "[]", version: 4, updatedAt: serverTimestamp() };
  return isAllowed(updateDoc(reference, { ...save, ...patch }));
}

function tryListTests(batchIds) {
  const tests = collection(rules.connectAs(STUDENT), "tests");
  return isAllowed(getDocsFromServer(query(tests, where("batchId", "in", batchIds))));
}

test("a save that arrives just after the deadline is accepted", async () => {
  expect(await trySave({ deadline: new Date() })).toBe(true);
});

test("a save more than 5 s after the deadline is refused", async () => {
  expect(await trySave({ deadline: addDuration(new Date(), { seconds: -6 }) })).toBe(false);
});

test("a save after the submission is refused", async () => {
  expect(await trySave({ isSubmitted: true })).toBe(false);
});

test.each([
  ["repeats the stored version", { version: 3 }],
  ["skips a version", { version: 5 }],
  ["moves the deadline", { deadline: addDuration(new Date(), { days: 1 }) }],
  ["forges its time", { updatedAt: new Date() }],
  ["holds entries that are not a string", { entriesJson: [] }],
  ["holds more than 40,000 characters", { entriesJson: "a".repeat(40_001) }],
])("a save that %s is refused", async (_description, patch) => {
  expect(await trySave({}, patch)).toBe(false);
});

test("a student can learn that their own attempt does not exist", async () => {
  const reference = doc(rules.connectAs(STUDENT), "attempts", `test1_${STUDENT.id}`);

  expect(await isAllowed(getDocFromServer(reference))).toBe(true);
});

test("a student lists the tests of nine batches in one query", async () => {
  const ownBatches = range(9).map((index) => buildBatch({ id: `own${index}` }));
  await rules.backend.saveAll(batches, ownBatches);
  await rules.backend.saveAll(
    enrollments,
    ownBatches.map((batch) => buildEnrollment(STUDENT, {}, batch)),
  );

  expect(await tryListTests(ownBatches.map(({ id }) => id))).toBe(true);
});

test("a student cannot add another batch to the query for tests", async () => {
  expect(await tryListTests([BATCH.id, "otherBatch"])).toBe(false);
});
