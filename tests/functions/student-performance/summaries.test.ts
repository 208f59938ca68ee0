import { users } from "@tarang/domain/auth";
import { addDuration, joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { attempts, correctKeyContract, onlineTests } from "@tarang/domain/online-tests";
import {
  batchInsights,
  leaderboardEntries,
  performanceSummaries,
} from "@tarang/domain/student-performance";
import { sortBy } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";
import {
  refreshRequests,
  requestRefresh,
} from "../../../functions/src/student-performance/refreshQueue";
import { ACTORS } from "../../support/actors";
import { setUpBackend } from "../../support/backend";
import { BATCH, buildEnrollment, CLASSMATE, STUDENT, TEACHER } from "../../support/factories";
import { buildTest, POWER_QUESTION } from "../../support/online-tests/factories";
import { saveClosedTest } from "../../support/student-performance/closedTests";

const backend = setUpBackend();

const runJob = () => backend.runJob("refreshPerformance");
const getSummary = (student) => backend.get(performanceSummaries, joinIds(BATCH.id, student.id));

async function refresh() {
  await backend.runJob("scoreDueTests");
  await requestRefresh(backend.context, BATCH.id);
  await runJob();
}

async function listBoard(boardId) {
  const entries = await backend.list(leaderboardEntries, { boardId });
  return sortBy(entries, ["rank", "studentId"]).map((row) => [row.rank, row.studentId, row.score]);
}

async function saveEnrollment(student, fields) {
  const before = await backend.get(enrollments, joinIds(BATCH.id, student.id));
  const after = await backend.save(enrollments, buildEnrollment(student, fields));
  await backend.runTriggers(enrollments, before, after);
  await runJob();
}

const removeClassmate = () =>
  saveEnrollment(CLASSMATE, { status: "expired", removedAt: new Date() });

/** Out of 8 each, the student scores 3 and 8, and the classmate 8 and 4. */
async function saveTerm() {
  const buildSheets = (own, other) => [
    [STUDENT, own],
    [CLASSMATE, other],
  ];
  await saveClosedTest(backend, { id: "test1", daysAgo: 8, sheets: buildSheets("BA", "BC") });
  await saveClosedTest(backend, { id: "test2", sheets: buildSheets("BC", "B ") });
}

afterEach(() => jest.restoreAllMocks());

test("a summary holds the student's totals, averages and chapters", async () => {
  await saveTerm();

  await refresh();

  expect(await getSummary(STUDENT)).toMatchObject({
    totalMarks: 11,
    averagePercent: 68.75,
    batchAveragePercent: 71.88,
    standing: { rank: 2, previousRank: 2 },
    results: [
      { score: 3, rank: 2, penaltyMarks: 1, batchPercent: 68.75 },
      { score: 8, rank: 1, penaltyMarks: 0, batchPercent: 75 },
    ],
    chapters: [
      { chapter: "Work, energy and power", correctCount: 1, questionCount: 2 },
      { chapter: "Laws of motion", correctCount: 2, questionCount: 2 },
    ],
  });
});

test("a completed ranking requests a refresh", async () => {
  const ranked = buildTest({ status: "ranked", rankingCount: 1 });

  await backend.runTriggers(onlineTests, buildTest(), ranked);

  expect(await backend.get(refreshRequests, BATCH.id)).toMatchObject({ isStale: true });
});

test("a corrected key changes the leaderboards", async () => {
  await saveTerm();
  await refresh();
  const key = { ...POWER_QUESTION, answer: "A" };

  await backend.call(correctKeyContract, TEACHER, { testId: "test1", questionId: "q2", key });
  await refresh();

  expect(await listBoard("test1")).toEqual([
    [1, STUDENT.id, 8],
    [2, CLASSMATE.id, 3],
  ]);
  expect(await listBoard(BATCH.id)).toEqual([
    [1, STUDENT.id, 16],
    [2, CLASSMATE.id, 7],
  ]);
});

test("a removed student leaves the ranks and the averages", async () => {
  await saveTerm();
  await refresh();

  await removeClassmate();

  expect(await backend.list(leaderboardEntries, { studentId: CLASSMATE.id })).toEqual([]);
  expect(await getSummary(STUDENT)).toMatchObject({
    standing: { rank: 1 },
    batchAveragePercent: 68.75,
  });
});

test("a restored student gets their figures back", async () => {
  await saveTerm();
  await refresh();
  const expected = await getSummary(CLASSMATE);
  await removeClassmate();

  await saveEnrollment(CLASSMATE, {});

  expect(await getSummary(CLASSMATE)).toEqual(expected);
  expect(await listBoard("test1")).toHaveLength(2);
});

test("a late joiner is not ranked before their first test", async () => {
  await saveTerm();
  await refresh();

  await saveEnrollment(ACTORS.unenrolled, { joinedAt: backend.now, activatedAt: backend.now });

  expect(await getSummary(ACTORS.unenrolled)).toMatchObject({
    standing: null,
    batchAveragePercent: 71.88,
  });
});

test("a student stays on the leaderboard when the batch ends", async () => {
  await saveTerm();
  await refresh();

  await saveEnrollment(CLASSMATE, { status: "expired" });

  expect(await getSummary(CLASSMATE)).toMatchObject({ isActive: false, standing: { rank: 1 } });
});

test("a deleted account leaves the leaderboards without waiting for the job", async () => {
  await saveTerm();
  await refresh();
  const deleted = await backend.save(users, { ...CLASSMATE, status: "deleted" });

  await backend.runTriggers(users, CLASSMATE, deleted);

  expect(await backend.list(leaderboardEntries, { studentId: CLASSMATE.id })).toEqual([]);
});

test("a repeated refresh reads no attempt and rewrites no summary or row", async () => {
  await saveTerm();
  await refresh();
  const getAll = jest.spyOn(backend.context.firestore, "getAll");
  const set = jest.spyOn(WriteBatch.prototype, "set");

  await refresh();

  const listCollections = (spy) => spy.mock.calls.map(([reference]) => reference.parent.id);
  expect(listCollections(getAll)).not.toContain(attempts.name);
  expect(listCollections(set)).toEqual([refreshRequests.name, batchInsights.name]);
});

test("a refresh that fails before saving the summaries completes on its retry", async () => {
  await saveTerm();
  const { set } = WriteBatch.prototype;
  const failingSet = jest.spyOn(WriteBatch.prototype, "set").mockImplementation(function (
    reference,
    ...parameters
  ) {
    if (reference.parent.id === performanceSummaries.name) throw new Error("Commit failed");
    return set.call(this, reference, ...parameters);
  });
  await expect(refresh()).rejects.toThrow("Commit failed");
  failingSet.mockRestore();

  backend.now = addDuration(backend.now, { minutes: 1 });
  await runJob();

  expect(await listBoard(BATCH.id)).toHaveLength(2);
});

test("a crashed refresh is taken over only when its lease has ended", async () => {
  const runAt = addDuration(backend.now, { minutes: 10 });
  await backend.save(refreshRequests, { id: BATCH.id, isStale: false, isRunning: true, runAt });
  await refresh();
  expect(await getSummary(STUDENT)).toBeNull();

  backend.now = runAt;
  await runJob();

  expect(await getSummary(STUDENT)).not.toBeNull();
});
