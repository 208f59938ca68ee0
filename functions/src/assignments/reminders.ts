import { assignments, type Assignment } from "@tarang/domain/assignments";
import { isEqual } from "es-toolkit";
import { getCollection, listDocuments, processEach, runTransaction, type Context } from "../core";
import { notifyUsers } from "../notifications";
import { findMissingStudents } from "./missingStudents";
import { buildAssignmentNotice } from "./notices";

const MAX_REMINDERS_PER_RUN = 100;

/** Keeps a `remindAt` that the teacher has rescheduled since `assignment` was read. */
function clearReminder(context: Context, assignment: Assignment): Promise<void> {
  const reference = getCollection(context, assignments).doc(assignment.id);
  return runTransaction(context, async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (isEqual(current?.remindAt, assignment.remindAt)) {
      transaction.update(reference, { remindAt: null });
    }
  });
}

export async function sendAssignmentReminders(context: Context): Promise<void> {
  const now = context.getNow();
  const due = await listDocuments(
    getCollection(context, assignments).where("remindAt", "<=", now).limit(MAX_REMINDERS_PER_RUN),
  );
  await processEach(due, async (assignment) => {
    if (assignment.dueAt > now) {
      await notifyUsers(context, buildAssignmentNotice("assignmentDue", assignment), async () =>
        (await findMissingStudents(context, assignment)).map(({ id }) => id),
      );
    }
    await clearReminder(context, assignment);
  });
}
