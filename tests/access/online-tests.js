import { addDuration } from "@tarang/domain/common";
import {
  answerSheets,
  attempts,
  cancelTestContract,
  correctKeyContract,
  createAnswerSheet,
  createAttempt,
  extendTestContract,
  getSolutionsContract,
  onlineTests,
  startAttemptContract,
  submitAttemptContract,
  testPapers,
  testReports,
  updateTestContract,
} from "@tarang/domain/online-tests";
import { serverTimestamp } from "firebase/firestore";
import { BATCH_MEMBERS } from "../support/actors";
import { STUDENT, TEACHER } from "../support/factories";
import {
  buildTestContent,
  buildTestWithPaper,
  FORCE_QUESTION,
  saveTest,
} from "../support/online-tests/factories";

const { test: onlineTest, paper } = buildTestWithPaper();
const attempt = createAttempt(onlineTest, STUDENT, new Date());
const testInput = { testId: onlineTest.id };

const report = {
  id: onlineTest.id,
  batchId: onlineTest.batchId,
  teacherId: TEACHER.id,
  attemptCount: 0,
  averageScore: 0,
  topScore: 0,
  histogram: [],
  questions: [],
  rankedAt: new Date(),
};

function defineCallableRow(contract, input, allowed, testFields = {}) {
  return {
    contract,
    async arrange(driver) {
      await saveTest(driver, testFields);
      await driver.save(attempts, attempt);
      await driver.save(answerSheets, createAnswerSheet(attempt));
      return { ...testInput, ...input };
    },
    allowed,
  };
}

function defineFigureRow(title, testFields, hasAttempt, allowed) {
  return {
    kind: "question",
    title,
    owner: TEACHER,
    async arrange(driver, imageKey) {
      await saveTest(driver, { ...testFields, questions: [{ ...FORCE_QUESTION, imageKey }] });
      if (hasAttempt) await driver.save(attempts, attempt);
    },
    allowed,
  };
}

const ATTEMPT_READERS = ["student", "parent", "teacher"];

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: onlineTests,
      document: onlineTest,
      listBy: ["batchId", "teacherId"],
      allowed: { get: BATCH_MEMBERS, list: BATCH_MEMBERS },
    },
    { collection: testPapers, document: paper, listBy: ["batchId"], allowed: { get: ["teacher"] } },
    {
      collection: testReports,
      document: report,
      listBy: ["batchId"],
      allowed: { get: ["teacher"] },
    },
    {
      collection: attempts,
      title: "by student",
      document: attempt,
      listBy: ["studentId"],
      allowed: { get: ATTEMPT_READERS, list: ["student", "parent"] },
    },
    {
      collection: attempts,
      title: "by test",
      document: attempt,
      listBy: ["teacherId", "testId"],
      allowed: { get: ATTEMPT_READERS, list: ["teacher"] },
    },
    {
      collection: answerSheets,
      document: createAnswerSheet(attempt),
      listBy: ["studentId"],
      update: { entriesJson: "[]", version: 1, updatedAt: serverTimestamp() },
      allowed: { get: ["student"], update: ["student"] },
    },
  ],
  callables: [
    defineCallableRow(startAttemptContract, {}, ["student", "classmate"]),
    defineCallableRow(submitAttemptContract, { entries: [], isTimeUp: false }, ["student"]),
    defineCallableRow(getSolutionsContract, {}, ["student", "classmate"], { status: "ranked" }),
    defineCallableRow(updateTestContract, { content: buildTestContent() }, ["teacher"]),
    defineCallableRow(correctKeyContract, { questionId: "q1", key: FORCE_QUESTION }, ["teacher"]),
    defineCallableRow(extendTestContract, { closesAt: addDuration(new Date(), { days: 1 }) }, [
      "teacher",
    ]),
    defineCallableRow(cancelTestContract, {}, ["teacher"]),
  ],
  files: [
    defineFigureRow("of an open test", {}, false, ["teacher"]),
    defineFigureRow("of a test that one student started", {}, true, ["student", "teacher"]),
    defineFigureRow("of a ranked test", { status: "ranked" }, false, BATCH_MEMBERS),
  ],
};
