import { users } from "@tarang/domain/auth";
import { AppError, joinIds, type Collection, type Entity } from "@tarang/domain/common";
import { batches, enrollments, type Batch, type Enrollment } from "@tarang/domain/courses";
import {
  areFeesOwed,
  deriveDue,
  deriveEnrollment,
  feeDues,
  payments,
  type FeeDue,
  type Payment,
} from "@tarang/domain/fees";
import { cloneDeep, isEqual, sortBy } from "es-toolkit";
import type { Query, Transaction } from "firebase-admin/firestore";
import { getCollection, runTransaction, type Context } from "../core";

export type TransactionContext<Base extends Context = Context> = Base & {
  transaction: Transaction;
};

/**
 * One student's enrollment and dues in one batch. Every change to them reads the whole ledger in
 * a transaction, edits it in place and calls `saveLedger`, so concurrent changes are serialized.
 */
export interface Ledger {
  batch: Batch;
  enrollment: Enrollment;
  /** In instalment order. */
  dues: FeeDue[];
  /** The student's payments that are `pending` or `claimed`. `saveLedger` does not write them. */
  unconfirmedPayments: Payment[];
  isTeacherActive: boolean;
  /** The documents as they were read. */
  stored: Entity[];
}

export function runInTransaction<Base extends Context, Result>(
  context: Base,
  run: (context: TransactionContext<Base>) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, (transaction) => run({ ...context, transaction }));
}

/** An empty `id`, as the purge leaves behind, names no document. */
export async function readDocument<T extends Entity>(
  context: TransactionContext,
  collection: Collection<T>,
  id: string,
): Promise<T | null> {
  if (!id) return null;
  return (await context.transaction.get(getCollection(context, collection).doc(id))).data() ?? null;
}

export function writeDocument<T extends Entity>(
  context: TransactionContext,
  collection: Collection<T>,
  entity: T,
): void {
  context.transaction.set(getCollection(context, collection).doc(entity.id), entity);
}

export async function readList<T>(
  { transaction }: TransactionContext,
  query: Query<T>,
): Promise<T[]> {
  return (await transaction.get(query)).docs.map((document) => document.data());
}

export async function isUserActive(context: TransactionContext, userId: string): Promise<boolean> {
  return (await readDocument(context, users, userId))?.status === "active";
}

/** Resolves to null if the student is not enrolled or has deleted their account. */
export async function findLedger(
  context: TransactionContext,
  { batchId, studentId }: { batchId: string; studentId: string },
): Promise<Ledger | null> {
  const enrollment = await readDocument(context, enrollments, joinIds(batchId, studentId));
  if (enrollment === null) return null;
  const [batch, isStudentActive, isTeacherActive, dues, unconfirmedPayments] = await Promise.all([
    readDocument(context, batches, batchId),
    isUserActive(context, studentId),
    isUserActive(context, enrollment.teacherId),
    readList(
      context,
      getCollection(context, feeDues)
        .where("batchId", "==", batchId)
        .where("studentId", "==", studentId),
    ),
    readList(
      context,
      getCollection(context, payments)
        .where("studentId", "==", studentId)
        .where("status", "in", ["pending", "claimed"]),
    ),
  ]);
  if (batch === null || !isStudentActive) return null;
  return {
    batch,
    enrollment,
    dues: sortBy(dues, ["instalmentNumber"]),
    unconfirmedPayments,
    isTeacherActive,
    stored: cloneDeep([enrollment, ...dues]),
  };
}

/** Finds a due inside its ledger, so that editing `due` edits the ledger. */
export async function findDue(context: TransactionContext, feeDueId: string) {
  const storedDue = await readDocument(context, feeDues, feeDueId);
  const ledger = storedDue && (await findLedger(context, storedDue));
  const due = ledger?.dues.find(({ id }) => id === feeDueId);
  return ledger && due ? { ledger, due } : null;
}

export async function requireDue(context: TransactionContext, feeDueId: string) {
  const entry = await findDue(context, feeDueId);
  if (entry === null) throw new AppError("notFound", { collection: feeDues.name });
  return entry;
}

/** Follows the batch's dates at this instant, even before the expiry job has run. */
export function isLedgerOwed(context: Context, ledger: Ledger): boolean {
  const enrollment = deriveEnrollment(
    ledger.enrollment,
    ledger.dues,
    ledger.batch,
    context.getNow(),
  );
  return ledger.isTeacherActive && areFeesOwed(enrollment);
}

/** Derives the enrollment's status and each due's state, and writes the documents that differ. */
export function saveLedger(context: TransactionContext, ledger: Ledger): void {
  const { batch, stored } = ledger;
  const now = context.getNow();
  const isOwed = isLedgerOwed(context, ledger);

  function writeIfChanged<T extends Entity>(collection: Collection<T>, entity: T) {
    if (!stored.some((document) => isEqual(document, entity)))
      writeDocument(context, collection, entity);
  }

  writeIfChanged(enrollments, deriveEnrollment(ledger.enrollment, ledger.dues, batch, now));
  for (const due of ledger.dues) {
    writeIfChanged(feeDues, {
      ...deriveDue(due, ledger.unconfirmedPayments, isOwed, now),
      batchId: batch.id,
      batchName: batch.name,
      courseTitle: batch.courseTitle,
    });
  }
}
