import type { StudentAssignment } from "@tarang/domain/assignments";
import type { ReminderEvent } from "@tarang/domain/notifications";
import { listTestReminders, type OnlineTest } from "@tarang/domain/online-tests";
import type { Session } from "@tarang/domain/sessions";

interface Agenda {
  sessions: Session[];
  tests?: OnlineTest[];
  assignments?: StudentAssignment[];
}

function listTestEvents(test: OnlineTest): ReminderEvent[] {
  return listTestReminders(test).map(({ kind, dueAt }) => ({
    id: test.id,
    title: test.title,
    firesAt: dueAt,
    ...(kind === "opening"
      ? { kind: "testOpen", occursAt: test.opensAt }
      : { kind: "testClose", occursAt: test.closesAt }),
  }));
}

/** What the phone reminds of by itself when the server has no push sender. */
export function listReminderEvents({
  sessions,
  tests = [],
  assignments = [],
}: Agenda): ReminderEvent[] {
  return [
    ...sessions
      .filter(({ status }) => status === "scheduled")
      .map(({ id, title, startsAt }): ReminderEvent => ({
        kind: "classStart",
        id,
        title,
        occursAt: startsAt,
      })),
    ...tests.flatMap(listTestEvents),
    ...assignments.map(({ id, title, dueAt }): ReminderEvent => ({
      kind: "assignmentDue",
      id,
      title,
      occursAt: dueAt,
    })),
  ];
}
