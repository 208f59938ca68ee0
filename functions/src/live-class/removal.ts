import { enrollments } from "@tarang/domain/courses";
import { handRaises } from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import {
  defineTrigger,
  getCollection,
  listDocuments,
  processEach,
  updateAll,
  type Context,
} from "../core";
import { findActiveEnrollment } from "../courses";

async function removeFromCall(context: Context, sessionId: string, studentId: string) {
  await context.services.callProvider?.removeParticipant(sessionId, studentId);
  const hands = getCollection(context, handRaises)
    .where("sessionId", "==", sessionId)
    .where("studentId", "==", studentId);
  await updateAll(hands, { state: "lowered" });
}

/** A removal, a move and an expiry change the enrollment; an account's deletion deletes it. */
export const removeFormerStudent = defineTrigger(enrollments, async (context, change) => {
  if (change.before?.status !== "active" || change.after?.status === "active") return;
  const { batchId, studentId } = change.before;
  const liveCalls = await listDocuments(
    getCollection(context, sessions)
      .where("batchId", "==", batchId)
      .where("status", "==", "live")
      .where("mode", "==", "call"),
  );
  if (liveCalls.length === 0 || (await findActiveEnrollment(context, batchId, studentId))) return;
  await processEach(liveCalls, ({ id }) => removeFromCall(context, id, studentId));
});
