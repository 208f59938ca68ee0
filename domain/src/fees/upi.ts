import { z } from "zod";
import { CURRENCY, defineCollection, toRupeesText } from "../common";

/** Where a teacher receives UPI payments. The id is the teacher's. */
export interface UpiAccount {
  id: string;
  teacherId: string;
  teacherName: string;
  upiId: string;
}

export const upiAccounts = defineCollection<UpiAccount>("upiAccounts");

export const upiIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9._-]{2,64}@[a-z][a-z0-9]{1,31}$/, "invalidUpiId");

/** The 12-digit number (UTR) that both the payer's and the payee's apps show. */
export const upiReferenceSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, ""))
  .pipe(z.string().regex(/^\d{12}$/, "invalidUpiReference"));

const MAX_NOTE_LENGTH = 50;

/** A `upi://pay` link. UPI apps read `+` literally and some reject an encoded `@`. */
export function formatUpiLink(account: UpiAccount, amountMinor: number, note: string): string {
  const payeeName = encodeURIComponent(account.teacherName);
  const shortNote = encodeURIComponent(Array.from(note).slice(0, MAX_NOTE_LENGTH).join(""));
  return `upi://pay?pa=${account.upiId}&pn=${payeeName}&am=${toRupeesText(amountMinor)}&cu=${CURRENCY}&tn=${shortNote}`;
}
