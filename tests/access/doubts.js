import { DELETED_BODY } from "@tarang/domain/common";
import { doubtReplies, doubts, setDoubtResolvedContract } from "@tarang/domain/doubts";
import { serverTimestamp } from "firebase/firestore";
import { buildDoubt, buildDoubtReply } from "../support/doubts/factories";
import { CLASSMATE, STUDENT, TEACHER } from "../support/factories";

const PARTICIPANTS = ["student", "teacher"];
const doubt = buildDoubt();

function saveDoubtWithImage(driver, fileKey) {
  return driver.save(doubts, { ...doubt, imageKeys: [fileKey] });
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: doubts,
      document: doubt,
      listBy: ["studentId", "teacherId"],
      create: (actor) => buildDoubt({ id: "created", createdAt: serverTimestamp() }, actor),
      update: { status: "answered" },
      counts: { create: (id) => ["doubt", id] },
      allowed: {
        get: PARTICIPANTS,
        list: PARTICIPANTS,
        create: ["student", "classmate"],
        delete: ["student"],
      },
    },
    {
      collection: doubtReplies,
      document: buildDoubtReply(),
      arrange: (driver) => driver.save(doubts, doubt),
      listBy: ["doubtId"],
      create: (actor) => buildDoubtReply({ id: "created", createdAt: serverTimestamp() }, actor),
      update: DELETED_BODY,
      counts: { create: (id) => ["doubtReply", id] },
      allowed: { get: PARTICIPANTS, list: PARTICIPANTS, create: PARTICIPANTS, update: ["teacher"] },
    },
  ],
  callables: [
    {
      contract: setDoubtResolvedContract,
      arrange: async (driver) => ({
        doubtId: (await driver.save(doubts, doubt)).id,
        isResolved: true,
      }),
      allowed: PARTICIPANTS,
    },
  ],
  files: [
    { kind: "doubt", owner: STUDENT, arrange: saveDoubtWithImage, allowed: PARTICIPANTS },
    {
      kind: "doubt",
      title: "in a reply",
      owner: TEACHER,
      async arrange(driver, fileKey) {
        await driver.save(doubts, doubt);
        await driver.save(doubtReplies, buildDoubtReply({ imageKeys: [fileKey] }));
      },
      allowed: PARTICIPANTS,
    },
    {
      kind: "doubt",
      title: "that another student quotes",
      owner: CLASSMATE,
      arrange: saveDoubtWithImage,
      allowed: ["classmate"],
    },
  ],
};
