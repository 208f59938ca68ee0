import { randomInt } from "node:crypto";
import { toCalendarDate } from "@tarang/domain/common";
import { receipts, type FeeDue, type Receipt } from "@tarang/domain/fees";
import { range } from "es-toolkit";
import { getCollection } from "../core";
import type { Ledger, TransactionContext } from "./ledger";

/** No look-alike characters, since a receipt's number is read out over the phone. */
const NUMBER_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const RANDOM_LENGTH = 7;

/** `T270110-7KQ2M9X`. A running counter would be one document that a whole class writes. */
function createReceiptNumber(date: string): string {
  const characters = range(RANDOM_LENGTH).map(
    () => NUMBER_ALPHABET[randomInt(NUMBER_ALPHABET.length)],
  );
  return `T${date.slice(2).replaceAll("-", "")}-${characters.join("")}`;
}

/** Marks `due` as paid and issues its receipt. Returns the receipt's id. */
export function collectDue(
  context: TransactionContext,
  { batch }: Ledger,
  due: FeeDue,
  details: Pick<Receipt, "method" | "reference" | "paymentId">,
): string {
  const now = context.getNow();
  const id = createReceiptNumber(toCalendarDate(now, batch.timeZone));
  // `create` fails the transaction if the number is taken.
  context.transaction.create(getCollection(context, receipts).doc(id), {
    ...details,
    id,
    feeDueId: due.id,
    studentId: due.studentId,
    studentName: due.studentName,
    teacherId: batch.teacherId,
    teacherName: batch.teacherName,
    batchId: batch.id,
    batchName: batch.name,
    courseTitle: batch.courseTitle,
    instalmentNumber: due.instalmentNumber,
    instalmentCount: due.instalmentCount,
    amountMinor: due.amountMinor,
    discountMinor: due.discountMinor,
    paidAt: now,
    cancelledAt: null,
  });
  const isOnline = details.method === "online";
  due.status = isOnline ? "paid" : "paid_offline";
  due.settledBy = isOnline ? null : batch.teacherId;
  due.settledAt = now;
  due.receiptId = id;
  return id;
}
