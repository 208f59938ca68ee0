import { classRooms } from "@tarang/domain/live-class";
import { getWatchedFraction, watchProgress } from "@tarang/domain/recordings";
import {
  getSessionPhase,
  HELD_STATUSES,
  OPEN_STATUSES,
  sessions,
  type Session,
} from "@tarang/domain/sessions";
import { sortBy } from "es-toolkit/array/sortBy";
import {
  combineQueries,
  mapQuery,
  useLiveDocument,
  useLiveList,
  useLivePagedList,
  type QueryState,
} from "../../../lib/query";
import { MAX_BATCHES_PER_QUERY } from "../../../lib/queryLimits";
import { getServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { useCurrentBatches } from "../../courses";

const UPCOMING_SESSION_COUNT = 5;
const MAX_PROGRESS_COUNT = 300;

export type SessionFilter = "upcoming" | "recorded" | "past";

export function useSession(sessionId: string | null) {
  return useLiveDocument(sessions, sessionId);
}

/** The live and next scheduled sessions of the user's current batches, live ones first. */
export function useUpcomingSessions(): QueryState<Session[]> {
  const { userId, role } = useAccount();
  const batches = useCurrentBatches();
  const batchIds = (batches.data ?? []).map(({ id }) => id).slice(0, MAX_BATCHES_PER_QUERY);
  const openSessions = useLiveList(
    batchIds.length === 0
      ? null
      : {
          collection: sessions,
          where: [
            role === "teacher" ? ["teacherId", "==", userId] : ["batchId", "in", batchIds],
            ["status", "in", OPEN_STATUSES],
          ],
          orderBy: [["startsAt", "asc"]],
          limit: UPCOMING_SESSION_COUNT,
        },
  );
  if (batchIds.length === 0) return mapQuery(batches, () => []);
  return mapQuery(combineQueries({ batches, openSessions }), (data) =>
    sortBy(
      data.openSessions
        .filter((session) => data.batches.some(({ id }) => id === session.batchId))
        .filter((session) => getSessionPhase(session, getServerNow()) !== "over"),
      [(session) => session.status !== "live"],
    ),
  );
}

const STATUSES_BY_FILTER = {
  upcoming: OPEN_STATUSES,
  recorded: ["recorded"],
  past: HELD_STATUSES,
};

export function useBatchSessions(batchId: string, filter: SessionFilter) {
  return useLivePagedList({
    collection: sessions,
    where: [
      ["batchId", "==", batchId],
      ["status", "in", STATUSES_BY_FILTER[filter]],
    ],
    orderBy: [["startsAt", filter === "upcoming" ? "asc" : "desc"]],
  });
}

/** The count and queue of a session; `data` is null until someone has joined. Null reads nothing. */
export function useClassRoom(session: Session | null) {
  const query = useLiveList(
    session && {
      collection: classRooms,
      where: [
        ["batchId", "==", session.batchId],
        ["sessionId", "==", session.id],
      ],
    },
    { isTransient: true },
  );
  return mapQuery(query, ([room]) => room ?? null);
}

/** How much of each recording the signed-in student has watched, by session id. */
export function useWatchedFractions(batchId: string | null): Map<string, number> {
  const { userId, role } = useAccount();
  const { data = [] } = useLiveList(
    role === "student" && batchId !== null
      ? {
          collection: watchProgress,
          where: [
            ["studentId", "==", userId],
            ["batchId", "==", batchId],
          ],
          limit: MAX_PROGRESS_COUNT,
        }
      : null,
  );
  return new Map(data.map((progress) => [progress.sessionId, getWatchedFraction(progress)]));
}
