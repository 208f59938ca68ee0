import { DateTime } from "luxon";
import { addDuration, DEFAULT_TIME_ZONE, defineCollection, toCalendarDate } from "../common";
import { MIN_DUE_MINOR } from "./feePlan";

export type FeeDueStatus = "due" | "processing" | "failed" | "paid" | "paid_offline" | "waived";

/** One instalment of one student's fee. Written only by the server; the id is random. */
export interface FeeDue {
  id: string;
  studentId: string;
  studentName: string;
  teacherId: string;
  batchId: string;
  batchName: string;
  courseTitle: string;
  /** Counted from 1. */
  instalmentNumber: number;
  instalmentCount: number;
  /** What is to be paid, after `discountMinor`. */
  amountMinor: number;
  discountMinor: number;
  currency: string;
  dueDate: string;
  status: FeeDueStatus;
  /** Unsettled and still owed. False for a removed student, for example. */
  isOpen: boolean;
  /** The reference of a UPI payment that waits for the teacher's confirmation. */
  claimedReference: string | null;
  receiptId: string | null;
  settledAt: Date | null;
  /** The teacher who marked it `paid_offline` or `waived`. */
  settledBy: string | null;
  remindAt: Date | null;
}

export const feeDues = defineCollection<FeeDue>("feeDues");

export const COLLECTED_STATUSES: FeeDueStatus[] = ["paid", "paid_offline"];
export const SETTLED_STATUSES: FeeDueStatus[] = [...COLLECTED_STATUSES, "waived"];

const DUE_SOON_DAYS = 7;
const REMINDER_HOUR = 9;
const REMINDER_DAY_OFFSETS = [-3, 0, 3];

export function isSettled({ status }: Pick<FeeDue, "status">): boolean {
  return SETTLED_STATUSES.includes(status);
}

/** A discount leaves something to pay; a due with nothing to pay is waived instead. */
export function isDiscountAllowed(due: FeeDue, discountMinor: number): boolean {
  return (
    discountMinor === 0 || due.amountMinor + due.discountMinor - discountMinor >= MIN_DUE_MINOR
  );
}

/** Whether money is on its way: the bank or the teacher has yet to confirm it. */
export function isAwaitingConfirmation(due: FeeDue): boolean {
  return due.isOpen && (due.status === "processing" || due.claimedReference !== null);
}

export function isOverdue(due: FeeDue, now: Date): boolean {
  return due.isOpen && due.dueDate < toCalendarDate(now, DEFAULT_TIME_ZONE);
}

/** The last due date that deserves a banner or a reminder at `now`. */
export function getDueSoonDate(now: Date): string {
  return toCalendarDate(addDuration(now, { days: DUE_SOON_DAYS }), DEFAULT_TIME_ZONE);
}

/** Reminders go out three days before `dueDate`, on it, and three days after it. */
export function getNextReminderAt(dueDate: string, now: Date): Date | null {
  const morning = DateTime.fromISO(dueDate, { zone: DEFAULT_TIME_ZONE }).set({
    hour: REMINDER_HOUR,
  });
  const instants = REMINDER_DAY_OFFSETS.map((days) => morning.plus({ days }).toJSDate());
  return instants.find((instant) => instant > now) ?? null;
}

export type DueState = FeeDueStatus | "overdue" | "claimed" | "cancelled";

/** The one state that a screen or an export shows for `due`. */
export function getDueState(due: FeeDue, now: Date): DueState {
  if (isSettled(due)) return due.status;
  if (!due.isOpen) return "cancelled";
  if (due.status === "processing") return "processing";
  if (due.claimedReference !== null) return "claimed";
  return isOverdue(due, now) ? "overdue" : due.status;
}
