import { readFileSync } from "node:fs";
import { addDuration } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import { attempts } from "@tarang/domain/online-tests";
import {
  copyBatchTestsContract,
  getResultSheetContract,
  publishDraftContract,
  readWorkbookContract,
  testDrafts,
} from "@tarang/domain/test-builder";
import { ACTORS } from "../../support/actors";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import {
  BATCH,
  buildBatch,
  buildEnrollment,
  CLASSMATE,
  STUDENT,
  TEACHER,
} from "../../support/factories";
import {
  buildRankedAttempt,
  buildTestContent,
  saveTest,
} from "../../support/online-tests/factories";
import { saveDraft } from "../../support/test-builder/factories";

const backend = setUpBackend();

describe("copying a batch's tests", () => {
  const startDate = addDuration(new Date(BATCH.startDate), { days: 7 }).toISOString().slice(0, 10);
  const toBatch = buildBatch({ id: "batch2", startDate });
  const copyTests = () =>
    backend.call(copyBatchTestsContract, TEACHER, { fromBatchId: BATCH.id, toBatchId: toBatch.id });
  const listCopies = () => backend.list(testDrafts, { batchId: toBatch.id });

  beforeEach(() => backend.save(batches, toBatch));

  test("makes a draft of each test and each draft, except a cancelled test", async () => {
    await saveTest(backend, { title: "Published" });
    await saveTest(backend, { id: "test2", status: "cancelled" });
    await saveDraft(backend, { title: "Draft" });

    await copyTests();

    expect((await listCopies()).map(({ title }) => title).sort()).toEqual(["Draft", "Published"]);
  });

  test("moves the window by the difference of the start dates", async () => {
    const { opensAt } = await saveTest(backend);

    await copyTests();

    expect(await listCopies()).toMatchObject([{ opensAt: addDuration(opensAt, { days: 7 }) }]);
  });

  test("copies only what an earlier run left out", async () => {
    await saveTest(backend);
    await copyTests();
    await saveDraft(backend);

    expect(await copyTests()).toEqual({ copiedCount: 1 });
  });

  test("does not copy again once the copy is published", async () => {
    await saveTest(backend);
    await copyTests();
    const [{ id }] = await listCopies();
    await backend.call(publishDraftContract, TEACHER, {
      testId: id,
      batchId: toBatch.id,
      content: buildTestContent(),
    });
    await backend.context.firestore.doc(`testDrafts/${id}`).delete();

    expect(await copyTests()).toEqual({ copiedCount: 0 });
  });

  test("into another teacher's batch is refused", async () => {
    await backend.save(batches, { ...toBatch, teacherId: ACTORS.otherTeacher.id });

    expect(await getRejectionCode(copyTests())).toBe("forbidden");
  });
});

test("publishing a draft again reports that it was published", async () => {
  const input = { testId: "draft1", batchId: BATCH.id, content: buildTestContent() };
  await backend.call(publishDraftContract, TEACHER, input);

  expect(await backend.call(publishDraftContract, TEACHER, input)).toEqual({ wasPublished: true });
});

describe("the result sheet", () => {
  const getSheet = ({ id }) => backend.call(getResultSheetContract, TEACHER, { testId: id });

  beforeEach(() =>
    backend.save(
      enrollments,
      buildEnrollment(ACTORS.expired, { status: "expired", removedAt: backend.now }),
    ),
  );

  test("lists an active student without an attempt as absent", async () => {
    const test = await saveTest(backend);
    await backend.save(attempts, buildRankedAttempt({ q1: "B" }, { test }));

    expect(await getSheet(test)).toMatchObject({
      results: [{ studentName: STUDENT.name, score: 4 }],
      absentees: [{ name: CLASSMATE.name }],
    });
  });

  test.each([
    ["keeps an absentee once the batch has ended", null, [STUDENT.id, CLASSMATE.id]],
    ["leaves out a removed student", new Date(), [STUDENT.id]],
  ])("%s", async (_description, removedAt, expectedIds) => {
    const test = await saveTest(backend);
    await backend.save(enrollments, buildEnrollment(CLASSMATE, { status: "expired", removedAt }));

    expect((await getSheet(test)).absentees.map(({ id }) => id)).toEqual(expectedIds);
  });

  test("leaves out a student whose payment was undone", async () => {
    const test = await saveTest(backend);
    await backend.save(enrollments, buildEnrollment(CLASSMATE, { status: "pending_payment" }));

    expect((await getSheet(test)).absentees).toEqual([{ id: STUDENT.id, name: STUDENT.name }]);
  });

  test("leaves out a student who joined after the close", async () => {
    const test = await saveTest(backend);
    await backend.save(
      enrollments,
      buildEnrollment(CLASSMATE, { activatedAt: addDuration(test.closesAt, { days: 1 }) }),
    );

    expect((await getSheet(test)).absentees).toEqual([{ id: STUDENT.id, name: STUDENT.name }]);
  });
});

describe("reading a workbook", () => {
  test("gives a number as Excel shows it, in the row where Excel shows it", async () => {
    const bytes = readFileSync("tests/support/test-builder/questions.xlsx");

    const [{ rows }] = await backend.call(readWorkbookContract, TEACHER, { bytes });

    expect(rows[5]).toEqual(["Add 0.1 m and 0.2 m.", "", "", "0.3"]);
  });

  test("refuses a file that is no workbook", async () => {
    const call = backend.call(readWorkbookContract, TEACHER, { bytes: Buffer.from("a,b") });

    expect(await getRejectionCode(call)).toBe("spreadsheetUnreadable");
  });
});
