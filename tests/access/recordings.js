import { defineCollection, joinIds } from "@tarang/domain/common";
import {
  attachRecordingContract,
  getPlaybackUrlContract,
  removeRecordingContract,
  watchProgress,
} from "@tarang/domain/recordings";
import { sessions } from "@tarang/domain/sessions";
import { serverTimestamp } from "firebase/firestore";
import { BATCH_MEMBERS } from "../support/actors";
import { buildRecordedSession, buildWatchProgress } from "../support/recordings/factories";

async function saveRecordedSession(driver) {
  const { id } = await driver.save(sessions, buildRecordedSession());
  return { sessionId: id, url: "https://videos.test/class.mp4" };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: watchProgress,
      document: buildWatchProgress(),
      arrange: saveRecordedSession,
      listBy: ["studentId", "batchId"],
      create: (actor) =>
        buildWatchProgress({
          id: joinIds("session1", actor.id),
          studentId: actor.id,
          updatedAt: serverTimestamp(),
        }),
      update: { positionSec: 1200, updatedAt: serverTimestamp() },
      editableFields: ["positionSec", "durationSec", "updatedAt"],
      allowed: {
        get: ["student"],
        list: ["student"],
        create: ["student", "classmate"],
        update: ["student"],
      },
    },
    {
      collection: defineCollection("recordingDeliveries"),
      document: { id: "session1", receivedAt: new Date() },
      allowed: {},
    },
  ],
  callables: [
    { contract: attachRecordingContract, arrange: saveRecordedSession, allowed: ["teacher"] },
    { contract: removeRecordingContract, arrange: saveRecordedSession, allowed: ["teacher"] },
    { contract: getPlaybackUrlContract, arrange: saveRecordedSession, allowed: BATCH_MEMBERS },
  ],
};
