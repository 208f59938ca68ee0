import { joinIds } from "@tarang/domain/common";
import {
  attentionFlags,
  batchInsights,
  buildBatchInsight,
  deletePeerGroupContract,
  getMistakeCountsContract,
  getPracticeSetContract,
  leaderboardEntries,
  peerGroupMembers,
  peerGroups,
  performanceSummaries,
  recordPracticeAnswerContract,
  savePeerGroupContract,
  splitBatchContract,
} from "@tarang/domain/student-performance";
import { practiceRecords } from "../../functions/src/student-performance/practice";
import { refreshRequests } from "../../functions/src/student-performance/refreshQueue";
import { BATCH_MEMBERS } from "../support/actors";
import { BATCH, STUDENT } from "../support/factories";
import { saveTest } from "../support/online-tests/factories";
import {
  buildAttentionFlag,
  buildLeaderboardEntry,
  buildSummary,
} from "../support/student-performance/factories";

const batchId = BATCH.id;
const SUMMARY_READERS = ["student", "parent", "teacher"];
const TEACHER_READS = { get: ["teacher"], list: ["teacher"] };

const buildGroupInput = () => ({
  batchId,
  groupId: "group1",
  name: "Team Raman",
  names: ["Team Raman", "Team Bose"],
  studentIds: [STUDENT.id],
});

async function saveRankedTest(driver) {
  const { id } = await saveTest(driver, { status: "ranked" });
  return { testId: id, chapter: null, questionId: "q1", value: "B" };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: performanceSummaries,
      title: "by student",
      document: buildSummary(),
      listBy: ["studentId"],
      allowed: { get: SUMMARY_READERS, list: ["student", "parent"] },
    },
    {
      collection: performanceSummaries,
      title: "of an ended enrollment",
      document: buildSummary({ isActive: false }),
      listBy: ["studentId", "teacherId"],
      allowed: { get: SUMMARY_READERS, list: SUMMARY_READERS },
    },
    {
      collection: leaderboardEntries,
      document: buildLeaderboardEntry(),
      listBy: ["batchId", "boardId"],
      allowed: { get: BATCH_MEMBERS, list: BATCH_MEMBERS },
    },
    {
      collection: batchInsights,
      document: buildBatchInsight(BATCH, [], [], new Date()),
      allowed: { get: ["teacher"] },
    },
    {
      collection: attentionFlags,
      document: buildAttentionFlag(),
      listBy: ["teacherId"],
      allowed: TEACHER_READS,
    },
    {
      collection: peerGroups,
      document: { id: "group1", batchId, name: "Team Raman", position: 0 },
      listBy: ["batchId"],
      allowed: TEACHER_READS,
    },
    {
      collection: peerGroupMembers,
      document: {
        id: joinIds(batchId, STUDENT.id),
        batchId,
        groupId: "group1",
        studentId: STUDENT.id,
      },
      listBy: ["batchId"],
      allowed: TEACHER_READS,
    },
    {
      collection: practiceRecords,
      document: {
        id: joinIds("test1", STUDENT.id),
        testId: "test1",
        studentId: STUDENT.id,
        solvedQuestionIds: ["q1"],
      },
      listBy: ["studentId"],
      allowed: {},
    },
    {
      collection: refreshRequests,
      document: { id: batchId, isStale: true, isRunning: false, runAt: new Date() },
      allowed: {},
    },
  ],
  callables: [
    { contract: savePeerGroupContract, arrange: buildGroupInput, allowed: ["teacher"] },
    { contract: deletePeerGroupContract, arrange: buildGroupInput, allowed: ["teacher"] },
    { contract: splitBatchContract, arrange: buildGroupInput, allowed: ["teacher"] },
    {
      contract: getMistakeCountsContract,
      arrange: () => ({}),
      allowed: ["student", "classmate", "unenrolled", "unpaid", "expired"],
    },
    {
      contract: getPracticeSetContract,
      arrange: saveRankedTest,
      allowed: ["student", "classmate"],
    },
    {
      contract: recordPracticeAnswerContract,
      arrange: saveRankedTest,
      allowed: ["student", "classmate"],
    },
  ],
};
