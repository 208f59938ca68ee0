import { joinIds } from "@tarang/domain/common";
import {
  admitHandContract,
  classChatStates,
  classMessages,
  classPolls,
  classRooms,
  closePollContract,
  deleteClassMessageContract,
  getCallCredentialsContract,
  handRaises,
  lowerAllHandsContract,
  muteAllContract,
  openPollContract,
  pollVotes,
  setClassChatOpenContract,
  silenceStudentContract,
} from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import { serverTimestamp } from "firebase/firestore";
import { BATCH_MEMBERS } from "../support/actors";
import { STUDENT } from "../support/factories";
import {
  buildChatState,
  buildClassMessage,
  buildHand,
  buildPoll,
  buildRoom,
} from "../support/live-class/factories";
import { buildLiveSession } from "../support/sessions/factories";

const session = buildLiveSession();
const poll = buildPoll(session);
const ACTIVE_STUDENTS = ["student", "classmate"];
const READ_BY_MEMBERS = { get: BATCH_MEMBERS, list: BATCH_MEMBERS };
const READ_BY_OWNER_AND_TEACHER = { get: ["student", "teacher"], list: ["teacher"] };

const saveClass = (driver) =>
  Promise.all([driver.save(sessions, session), driver.save(classPolls, poll)]);

function buildVote(student) {
  return {
    id: joinIds(poll.id, student.id),
    pollId: poll.id,
    studentId: student.id,
    optionIndex: 1,
  };
}

function defineCallableRow(contract, input = {}, allowed = ["teacher"]) {
  async function arrange(driver) {
    await saveClass(driver);
    return { sessionId: session.id, ...input };
  }
  return { contract, arrange, allowed };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: classRooms,
      document: buildRoom(session),
      listBy: ["batchId", "sessionId"],
      allowed: READ_BY_MEMBERS,
    },
    {
      collection: handRaises,
      document: buildHand(session),
      arrange: saveClass,
      listBy: ["sessionId"],
      create: (actor) => buildHand(session, actor, { raisedAt: serverTimestamp() }),
      update: { state: "lowered" },
      counts: { create: (id) => ["handRaise", id] },
      allowed: { ...READ_BY_OWNER_AND_TEACHER, create: ACTIVE_STUDENTS, update: ["student"] },
    },
    {
      collection: classMessages,
      // A student's message needs its chat state in the same commit, which the rules test covers.
      title: "without a chat state",
      document: buildClassMessage(session),
      arrange: saveClass,
      listBy: ["batchId", "sessionId"],
      create: (actor) =>
        buildClassMessage(session, actor, { id: "message2", createdAt: serverTimestamp() }),
      update: { text: "Edited" },
      counts: { create: (id) => ["teacherClassMessage", id] },
      allowed: { ...READ_BY_MEMBERS, create: ["teacher"] },
    },
    {
      collection: classChatStates,
      document: buildChatState(session),
      arrange: saveClass,
      listBy: ["sessionId"],
      create: (actor) => buildChatState(session, actor, { lastMessageAt: serverTimestamp() }),
      update: { lastMessageId: "message2", lastMessageAt: serverTimestamp() },
      allowed: { ...READ_BY_OWNER_AND_TEACHER, create: ACTIVE_STUDENTS, update: ["student"] },
    },
    {
      collection: classPolls,
      document: poll,
      listBy: ["batchId", "sessionId"],
      allowed: READ_BY_MEMBERS,
    },
    {
      collection: pollVotes,
      document: buildVote(STUDENT),
      arrange: saveClass,
      listBy: ["pollId"],
      create: buildVote,
      update: { optionIndex: 0 },
      allowed: { ...READ_BY_OWNER_AND_TEACHER, create: ACTIVE_STUDENTS },
    },
  ],
  callables: [
    defineCallableRow(getCallCredentialsContract, {}, BATCH_MEMBERS),
    defineCallableRow(admitHandContract, { studentId: STUDENT.id }),
    defineCallableRow(muteAllContract),
    defineCallableRow(lowerAllHandsContract),
    defineCallableRow(setClassChatOpenContract, { isOpen: false }),
    defineCallableRow(deleteClassMessageContract, { messageId: "message1" }),
    defineCallableRow(silenceStudentContract, { studentId: STUDENT.id, isSilenced: true }),
    defineCallableRow(openPollContract, { pollId: "poll2", question: "Why?", options: ["A", "B"] }),
    defineCallableRow(closePollContract, { pollId: poll.id }),
  ],
};
