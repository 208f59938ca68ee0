import type { User } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import { scheduleSessionsContract } from "@tarang/domain/sessions";
import type { BackendDriver } from "../../../dev/BackendDriver";

export const CLASS_DETAILS = {
  title: "Rolling without slipping",
  durationMin: 60,
  meetingUrl: null as string | null,
};

export function getTimeInMinutes(minutes: number): Date {
  return addDuration(new Date(), { minutes });
}

/** Schedules one class through the real handler, and returns its id. */
export async function scheduleClass(
  backend: BackendDriver,
  { teacher, batch }: { teacher: User; batch: Batch },
  startsInMin: number,
  details: Partial<typeof CLASS_DETAILS> = {},
): Promise<string> {
  const { sessionIds } = await backend.call(scheduleSessionsContract, teacher, {
    ...CLASS_DETAILS,
    ...details,
    requestId: backend.createId(),
    batchId: batch.id,
    startsAt: getTimeInMinutes(startsInMin),
    repeat: null,
  });
  return sessionIds[0] ?? "";
}
