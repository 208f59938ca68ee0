import { joinIds } from "@tarang/domain/common";
import type {
  ClassChatState,
  ClassMessage,
  ClassPoll,
  ClassRoom,
  HandRaise,
} from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { STUDENT } from "../factories";

export function buildRoom(session: Session, fields: Partial<ClassRoom> = {}): ClassRoom {
  return {
    id: session.id,
    sessionId: session.id,
    batchId: session.batchId,
    participantCount: 2,
    handRaisedTimes: [],
    chatIntervalSec: 5,
    updatedAt: session.startsAt,
    ...fields,
  };
}

export function buildHand(
  session: Session,
  student = STUDENT,
  fields: Partial<HandRaise> = {},
): HandRaise {
  return {
    id: joinIds(session.id, student.id),
    sessionId: session.id,
    studentId: student.id,
    studentName: student.name,
    raisedAt: new Date(),
    state: "raised",
    ...fields,
  };
}

export function buildClassMessage(
  session: Session,
  author = STUDENT,
  fields: Partial<ClassMessage> = {},
): ClassMessage {
  return {
    id: "message1",
    sessionId: session.id,
    batchId: session.batchId,
    authorId: author.id,
    authorName: author.name,
    text: "Is the friction static here?",
    createdAt: new Date(),
    ...fields,
  };
}

export function buildChatState(
  session: Session,
  student = STUDENT,
  fields: Partial<ClassChatState> = {},
): ClassChatState {
  return {
    id: joinIds(session.id, student.id),
    sessionId: session.id,
    studentId: student.id,
    lastMessageId: "message0",
    lastMessageAt: session.startsAt,
    isSilenced: false,
    ...fields,
  };
}

export function buildPoll(session: Session, fields: Partial<ClassPoll> = {}): ClassPoll {
  return {
    id: "poll1",
    sessionId: session.id,
    batchId: session.batchId,
    question: "Which way does friction act?",
    options: ["Up the slope", "Down the slope"],
    isOpen: true,
    voteCounts: null,
    createdAt: new Date(),
    ...fields,
  };
}
