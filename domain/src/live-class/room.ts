import { defineCollection } from "../common";

export const ROOM_UPDATE_INTERVAL_MS = 30_000;
/** How many raised hands the room and the teacher's queue hold. */
export const MAX_QUEUE_LENGTH = 200;

/** The one server-written document that a whole class listens to. The id is the session's. */
export interface ClassRoom {
  id: string;
  sessionId: string;
  batchId: string;
  /** The connected students, in the lobby or in the class. */
  participantCount: number;
  /** When each waiting hand was raised, in order. It names no student. */
  handRaisedTimes: Date[];
  chatIntervalSec: number;
  updatedAt: Date;
}

export const classRooms = defineCollection<ClassRoom>("classRooms");

/** The student raises and lowers it; only the server admits. The id is `{sessionId}_{studentId}`. */
export interface HandRaise {
  id: string;
  sessionId: string;
  studentId: string;
  studentName: string;
  raisedAt: Date;
  state: "raised" | "admitted" | "lowered";
}

export const handRaises = defineCollection<HandRaise>("handRaises");

/** The 1-based position of a hand, also of one raised after the room's last update. */
export function getQueuePosition(handRaisedTimes: Date[], raisedAt: Date): number {
  return handRaisedTimes.filter((time) => time < raisedAt).length + 1;
}
