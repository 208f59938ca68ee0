import { AppError, joinIds } from "@tarang/domain/common";
import { enrollments, hasBatchEnded } from "@tarang/domain/courses";
import { getCollection, type CallerContext } from "../core";
import { requireOwnedBatch } from "../courses";
import { buildEnrollment } from "./enrolling";
import {
  findLedger,
  runInTransaction,
  saveLedger,
  type Ledger,
  type TransactionContext,
} from "./ledger";
import { notifyRosterChange } from "./notifying";

interface RosterEntry {
  batchId: string;
  studentId: string;
}

async function requireLedger(context: TransactionContext, entry: RosterEntry): Promise<Ledger> {
  const ledger = await findLedger(context, entry);
  if (ledger === null) throw new AppError("notFound", { collection: enrollments.name });
  return ledger;
}

async function setRemoved(
  context: CallerContext,
  entry: RosterEntry,
  isRemoved: boolean,
): Promise<void> {
  const batch = await requireOwnedBatch(context, entry.batchId);
  const hasChanged = await runInTransaction(context, async (transactionContext) => {
    const ledger = await requireLedger(transactionContext, entry);
    if ((ledger.enrollment.removedAt !== null) === isRemoved) return false;
    ledger.enrollment.removedAt = isRemoved ? context.getNow() : null;
    saveLedger(transactionContext, ledger);
    return true;
  });
  if (hasChanged)
    await notifyRosterChange(context, isRemoved ? "removed" : "added", batch, entry.studentId);
}

export function removeStudent(context: CallerContext, entry: RosterEntry): Promise<void> {
  return setRemoved(context, entry, true);
}

export function restoreStudent(context: CallerContext, entry: RosterEntry): Promise<void> {
  return setRemoved(context, entry, false);
}

/** The student's dues, paid and unpaid, move along. Results stay with the old batch. */
export async function moveStudent(
  context: CallerContext,
  { toBatchId, ...entry }: RosterEntry & { toBatchId: string },
): Promise<void> {
  const { batchId, studentId } = entry;
  const now = context.getNow();
  await requireOwnedBatch(context, batchId);
  const toBatch = await requireOwnedBatch(context, toBatchId);
  if (hasBatchEnded(toBatch, now)) throw new AppError("enrollmentClosed");
  if (toBatchId === batchId) throw new AppError("alreadyInBatch");

  await runInTransaction(context, async (transactionContext) => {
    const source = await requireLedger(transactionContext, entry);
    const target = await findLedger(transactionContext, { batchId: toBatchId, studentId });
    // An earlier move leaves a removed enrollment without dues, to which the student can return.
    if (target && (target.enrollment.removedAt === null || target.dues.length > 0)) {
      throw new AppError("alreadyInBatch");
    }
    const wasActivated = source.enrollment.activatedAt !== null;
    const student = { id: studentId, name: source.enrollment.studentName };
    const enrollment = target?.enrollment ?? buildEnrollment(context, toBatch, student);
    const activatedAt = wasActivated ? (enrollment.activatedAt ?? now) : null;
    saveLedger(transactionContext, {
      ...source,
      batch: toBatch,
      enrollment: { ...enrollment, activatedAt, removedAt: null },
    });

    if (wasActivated) {
      saveLedger(transactionContext, {
        ...source,
        dues: [],
        enrollment: { ...source.enrollment, removedAt: now },
      });
    } else {
      transactionContext.transaction.delete(
        getCollection(context, enrollments).doc(joinIds(batchId, studentId)),
      );
    }
  });
  await notifyRosterChange(context, "moved", toBatch, studentId);
}
