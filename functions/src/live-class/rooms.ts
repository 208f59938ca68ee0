import { addDuration } from "@tarang/domain/common";
import {
  CHAT_WINDOW_MIN,
  classMessages,
  classRooms,
  getChatIntervalSec,
  handRaises,
  MAX_QUEUE_LENGTH,
  ROOM_UPDATE_INTERVAL_MS,
} from "@tarang/domain/live-class";
import {
  JOIN_LEAD_MIN,
  MAX_HEARTBEAT_GAP_MS,
  OPEN_STATUSES,
  presences,
  sessions,
  type Session,
} from "@tarang/domain/sessions";
import { isEqual, pick } from "es-toolkit";
import {
  countDocuments,
  getCollection,
  getDocument,
  listDocuments,
  processEach,
  type Context,
} from "../core";

async function measureRoom(context: Context, sessionId: string, now: Date) {
  const [participantCount, recentMessageCount, waitingHands] = await Promise.all([
    countDocuments(
      getCollection(context, presences)
        .where("sessionId", "==", sessionId)
        .where("hasLeft", "==", false)
        .where("lastSeenAt", ">=", addDuration(now, -MAX_HEARTBEAT_GAP_MS)),
    ),
    countDocuments(
      getCollection(context, classMessages)
        .where("sessionId", "==", sessionId)
        .where("createdAt", ">=", addDuration(now, { minutes: -CHAT_WINDOW_MIN })),
    ),
    listDocuments(
      getCollection(context, handRaises)
        .where("sessionId", "==", sessionId)
        .where("state", "==", "raised")
        .orderBy("raisedAt")
        .limit(MAX_QUEUE_LENGTH),
    ),
  ]);
  return {
    participantCount,
    handRaisedTimes: waitingHands.map((hand) => hand.raisedAt),
    chatIntervalSec: getChatIntervalSec(participantCount, recentMessageCount),
  };
}

/** Every student pays a read for each write, so it writes only a change, and at most every 30 s. */
export async function refreshRoom(context: Context, { id, batchId }: Session): Promise<void> {
  const now = context.getNow();
  const room = await getDocument(context, classRooms, id);
  if (room && now < addDuration(room.updatedAt, ROOM_UPDATE_INTERVAL_MS)) return;
  const figures = await measureRoom(context, id, now);
  const previous = room && pick(room, ["participantCount", "handRaisedTimes", "chatIntervalSec"]);
  if (previous ? isEqual(previous, figures) : figures.participantCount === 0) return;
  await getCollection(context, classRooms)
    .doc(id)
    .set({ id, sessionId: id, batchId, ...figures, updatedAt: now });
}

export async function refreshOpenRooms(context: Context): Promise<void> {
  const joinable = await listDocuments(
    getCollection(context, sessions)
      .where("status", "in", OPEN_STATUSES)
      .where("startsAt", "<=", addDuration(context.getNow(), { minutes: JOIN_LEAD_MIN })),
  );
  await processEach(joinable, (session) => refreshRoom(context, session));
}
