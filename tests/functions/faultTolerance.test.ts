import { addDuration } from "@tarang/domain/common";
import { cloneDeepWith } from "es-toolkit";
import { Timestamp, WriteBatch } from "firebase-admin/firestore";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { ALL_SEED_STEPS } from "../../dev/seed/steps";
import { writeInBatches } from "../../functions/src/core";
import { jobs, runScheduledJobs } from "../../functions/src/features";
import { setUpBackend } from "../support/backend";
import {
  deliverInOrder,
  listChanges,
  readAllDocuments,
  runWithTriggers,
} from "../support/backend/firestoreSnapshot";

// Each test replays the triggers of a seeded term, then the jobs of a day on which classes end,
// a test closes and reminders fall due, and compares every document with an undisturbed replay.

const backend = setUpBackend();
const JOB_RUN_COUNT = 4;
/** Longer than any job's lease or retry delay. */
const JOB_INTERVAL_MIN = 11;
const TIMEOUT_MS = 300_000;

let seededDocuments;
let seededAt;
let expected;

async function replay({
  deliver = deliverInOrder,
  runJobs = (_runIndex) => runScheduledJobs(backend.context),
}) {
  const { firestore } = backend.context;
  await backend.reset();
  backend.now = seededAt;
  const writeSeed = () =>
    writeInBatches(backend.context, Object.entries(seededDocuments), (batch, [path, data]) =>
      batch.set(firestore.doc(path), data),
    );
  await runWithTriggers(backend, writeSeed, deliver);
  const firstRunAt = addDuration(seededAt, { days: 4 });
  for (let runIndex = 0; runIndex < JOB_RUN_COUNT; runIndex += 1) {
    backend.now = addDuration(firstRunAt, { minutes: runIndex * JOB_INTERVAL_MIN });
    await runWithTriggers(backend, () => runJobs(runIndex), deliver);
  }
  // Work that is retried is done by a later run, so the runs' own times are not compared.
  return cloneDeepWith(await readAllDocuments(backend), (value) =>
    value instanceof Timestamp && value.toDate() >= firstRunAt && value.toDate() <= backend.now
      ? "time of a job run"
      : undefined,
  );
}

beforeEach(async () => {
  if (expected) return;
  await seedDemoClass(backend, ALL_SEED_STEPS);
  seededDocuments = await readAllDocuments(backend);
  seededAt = new Date();
  expected = await replay({});
}, TIMEOUT_MS);

/** Runs `task` with its second commit failing, as if the instance had crashed, and then again. */
async function interruptAndRetry(task) {
  const commit = WriteBatch.prototype._commit;
  let commitCount = 0;
  const spy = jest.spyOn(WriteBatch.prototype, "_commit").mockImplementation(function (
    ...parameters
  ) {
    commitCount += 1;
    return commitCount === 2
      ? Promise.reject(new Error("interrupted"))
      : commit.apply(this, parameters);
  });
  const [firstRun] = await Promise.allSettled([task()]);
  spy.mockRestore();
  if (firstRun.status === "rejected") await task();
}

test("the jobs of the undisturbed replay catch up on the open test", () => {
  const listTestStatuses = (documents) =>
    Object.keys(documents)
      .filter((path) => path.startsWith("tests/"))
      .map((path) => documents[path].status);
  const countRanked = (documents) =>
    listTestStatuses(documents).filter((status) => status === "ranked").length;

  expect(countRanked(expected)).toBe(countRanked(seededDocuments) + 1);
});

test(
  "triggers that arrive twice and in reverse order give the same documents",
  async () => {
    const deliver = (driver, changes) =>
      deliverInOrder(driver, [...changes.toReversed(), ...changes]);

    expect(listChanges(expected, await replay({ deliver }))).toEqual([]);
  },
  TIMEOUT_MS,
);

test(
  "interrupted triggers and jobs give the same documents after a retry",
  async () => {
    async function deliver(driver, changes) {
      for (const change of changes) await interruptAndRetry(() => deliverInOrder(driver, [change]));
    }
    async function runJobs(runIndex) {
      if (runIndex >= JOB_RUN_COUNT / 2) return runScheduledJobs(backend.context);
      for (const name of Object.keys(jobs)) await interruptAndRetry(() => backend.runJob(name));
    }

    expect(listChanges(expected, await replay({ deliver, runJobs }))).toEqual([]);
  },
  TIMEOUT_MS,
);
