import { joinIds } from "@tarang/domain/common";
import { watchProgress } from "@tarang/domain/recordings";
import { HELD_STATUSES, sessions } from "@tarang/domain/sessions";
import { orderBy } from "es-toolkit";
import { recordingWebhook } from "../../functions/src/recordings/webhook";
import { createRecordingWebhook } from "../FakeRecordings";
import type { SeedStep } from "./demoClass";

/** The length of the fake provider's video. */
const RECORDING_DURATION_SEC = 30;
/** The student's positions in the latest recordings, newest first. */
const POSITIONS_SEC = [12, RECORDING_DURATION_SEC, RECORDING_DURATION_SEC, 21];

export const seedRecordings: SeedStep = async (driver, { batch, student }) => {
  const batchSessions = await driver.list(sessions, { batchId: batch.id });
  const heldSessions = orderBy(
    batchSessions.filter(({ status }) => HELD_STATUSES.includes(status)),
    ["startsAt"],
    ["desc"],
  );
  await Promise.all(
    heldSessions.map(({ id }) =>
      recordingWebhook.handle(driver.context, {
        method: "POST",
        query: {},
        ...createRecordingWebhook(id),
      }),
    ),
  );
  await driver.saveAll(
    watchProgress,
    heldSessions.slice(0, POSITIONS_SEC.length).map((session, index) => ({
      id: joinIds(session.id, student.id),
      sessionId: session.id,
      batchId: batch.id,
      studentId: student.id,
      positionSec: POSITIONS_SEC[index] ?? 0,
      durationSec: RECORDING_DURATION_SEC,
      updatedAt: driver.context.getNow(),
    })),
  );
};
