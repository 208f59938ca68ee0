import { sortBy } from "es-toolkit/array/sortBy";
import { addDuration, type Target } from "../common";
import { CLASS_REMINDER_LEAD_MIN } from "../sessions";
import type { NotificationCategory } from "./inboxItem";

/** iOS keeps at most 64 scheduled notifications for an app. */
export const MAX_LOCAL_REMINDER_COUNT = 60;

export interface ReminderEvent {
  kind: "classStart" | "testOpen" | "testClose" | "assignmentDue";
  /** The id of the session, test or assignment. */
  id: string;
  title: string;
  occursAt: Date;
  /** Replaces the kind's default lead time. */
  firesAt?: Date;
}

export interface LocalReminder extends ReminderEvent {
  firesAt: Date;
  target: Target;
}

interface ReminderRule {
  category: NotificationCategory;
  leadTimeMin: number;
  getTarget: (id: string) => Target;
}

const getTestTarget = (testId: string): Target => ({ name: "Test", params: { testId } });

const REMINDER_RULES: Record<ReminderEvent["kind"], ReminderRule> = {
  classStart: {
    category: "classes",
    leadTimeMin: CLASS_REMINDER_LEAD_MIN,
    getTarget: (sessionId) => ({ name: "Session", params: { sessionId } }),
  },
  testOpen: { category: "tests", leadTimeMin: 0, getTarget: getTestTarget },
  testClose: { category: "tests", leadTimeMin: 60, getTarget: getTestTarget },
  assignmentDue: {
    category: "assignments",
    leadTimeMin: 24 * 60,
    getTarget: (assignmentId) => ({ name: "Assignment", params: { assignmentId } }),
  },
};

/** The earliest reminders that are still ahead of `now` and not muted. */
export function planLocalReminders(
  events: ReminderEvent[],
  mutedCategories: string[],
  now: Date,
): LocalReminder[] {
  const reminders = events.flatMap((event) => {
    const { category, leadTimeMin, getTarget } = REMINDER_RULES[event.kind];
    const firesAt = event.firesAt ?? addDuration(event.occursAt, { minutes: -leadTimeMin });
    if (firesAt <= now || mutedCategories.includes(category)) return [];
    return [{ ...event, firesAt, target: getTarget(event.id) }];
  });
  return sortBy(reminders, ["firesAt"]).slice(0, MAX_LOCAL_REMINDER_COUNT);
}
