import { doubtReplies, doubts, setDoubtResolvedContract } from "@tarang/domain/doubts";
import { defineCallable, defineUserData, type Feature } from "../core";
import { doubtFilePolicy } from "./filePolicy";
import { setDoubtResolved } from "./status";
import { doubtTriggers } from "./triggers";

export const doubtsFeature: Feature = {
  callables: [defineCallable(setDoubtResolvedContract, setDoubtResolved)],
  triggers: doubtTriggers,
  filePolicies: { doubt: doubtFilePolicy },
  userData: [
    defineUserData({
      collection: doubts,
      idField: "studentId",
      nameField: "studentName",
      isExported: true,
      onPurge: "delete",
    }),
    defineUserData({
      collection: doubts,
      idField: "teacherId",
      isExported: false,
      onPurge: "anonymize",
    }),
    defineUserData({
      collection: doubtReplies,
      idField: "authorId",
      nameField: "authorName",
      isExported: true,
      onPurge: "delete",
    }),
  ],
};
