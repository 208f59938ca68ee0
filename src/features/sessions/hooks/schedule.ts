import {
  changeMeetingLinkContract,
  findOverlaps,
  meetingLinks,
  OPEN_STATUSES,
  scheduleSessionsContract,
  sessions,
  shiftSlot,
  updateSessionContract,
  type SeriesScope,
  type Session,
  type SessionPlan,
  type TimeSlot,
} from "@tarang/domain/sessions";
import { partition } from "es-toolkit/array/partition";
import { useNewId } from "../../../lib/newId";
import {
  mapQuery,
  useAction,
  useCallableAction,
  useList,
  useLiveDocument,
} from "../../../lib/query";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";

const MAX_TIMETABLE_LENGTH = 500;

export function useScheduleSessions() {
  const { callFunction } = useServices();
  const requestId = useNewId();
  return useAction(
    (plan: SessionPlan) => callFunction(scheduleSessionsContract, { ...plan, requestId }),
    { invalidates: [sessions], isErrorShownInline: true },
  );
}

export function useUpdateSession() {
  return useCallableAction(updateSessionContract, {
    invalidates: [sessions],
    isErrorShownInline: true,
  });
}

export function useChangeMeetingLink() {
  return useCallableAction(changeMeetingLinkContract, { isErrorShownInline: true });
}

/** The teacher's link for a session. `url` is null for one that runs in the app. */
export function useMeetingLink(sessionId: string) {
  const query = useLiveDocument(meetingLinks, sessionId, { isTransient: true });
  return mapQuery(query, (link) => ({ url: link?.url ?? null }));
}

/** The teacher's open sessions in all batches, which a new time is checked against. */
export function useTimetable(): Session[] {
  const { data = [] } = useList({
    collection: sessions,
    where: [
      ["teacherId", "==", useAccount().userId],
      ["status", "in", OPEN_STATUSES],
    ],
    orderBy: [["startsAt", "asc"]],
    limit: MAX_TIMETABLE_LENGTH,
  });
  return data;
}

/** The sessions that `edited`, and those that move with it, would overlap at `slot`. */
export function findOverlapsAfterMove(
  timetable: Session[],
  edited: Session,
  slot: TimeSlot,
  scope: SeriesScope,
): Session[] {
  const [following, others] = partition(
    timetable.filter(({ id }) => id !== edited.id),
    (session) =>
      scope === "following" &&
      session.seriesId === edited.seriesId &&
      session.startsAt > edited.startsAt,
  );
  return findOverlaps([slot, ...following.map((item) => shiftSlot(item, edited, slot))], others);
}
