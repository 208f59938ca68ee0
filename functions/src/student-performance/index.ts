import {
  attentionFlags,
  batchInsights,
  deletePeerGroupContract,
  getMistakeCountsContract,
  getPracticeSetContract,
  leaderboardEntries,
  peerGroupMembers,
  performanceSummaries,
  recordPracticeAnswerContract,
  savePeerGroupContract,
  splitBatchContract,
} from "@tarang/domain/student-performance";
import { defineCallable, defineUserData, type Feature } from "../core";
import { deletePeerGroup, savePeerGroup, splitBatch } from "./peerGroups";
import {
  getMistakeCounts,
  getPracticeSet,
  practiceRecords,
  recordPracticeAnswer,
} from "./practice";
import { refreshPerformance } from "./refreshQueue";
import { triggers } from "./triggers";

const BY_STUDENT = { idField: "studentId", isExported: true, onPurge: "delete" } as const;
const BY_TEACHER = { idField: "teacherId", isExported: false, onPurge: "delete" } as const;

export const studentPerformanceFeature: Feature = {
  callables: [
    defineCallable(savePeerGroupContract, savePeerGroup),
    defineCallable(deletePeerGroupContract, deletePeerGroup),
    defineCallable(splitBatchContract, splitBatch),
    defineCallable(getPracticeSetContract, getPracticeSet),
    defineCallable(recordPracticeAnswerContract, recordPracticeAnswer),
    defineCallable(getMistakeCountsContract, getMistakeCounts),
  ],
  triggers,
  jobs: { refreshPerformance },
  userData: [
    defineUserData({ collection: performanceSummaries, ...BY_STUDENT, nameField: "studentName" }),
    defineUserData({ collection: leaderboardEntries, ...BY_STUDENT, nameField: "studentName" }),
    defineUserData({ collection: attentionFlags, ...BY_STUDENT, nameField: "studentName" }),
    defineUserData({ collection: peerGroupMembers, ...BY_STUDENT }),
    defineUserData({ collection: practiceRecords, ...BY_STUDENT }),
    defineUserData({ collection: performanceSummaries, ...BY_TEACHER, onPurge: "anonymize" }),
    defineUserData({ collection: attentionFlags, ...BY_TEACHER }),
    defineUserData({ collection: batchInsights, ...BY_TEACHER }),
  ],
};
