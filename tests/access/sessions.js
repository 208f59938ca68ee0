import {
  attendanceRecords,
  attendanceSummaries,
  cancelSessionContract,
  changeMeetingLinkContract,
  confirmAttendanceContract,
  correctAttendanceContract,
  endSessionContract,
  joinSessionContract,
  meetingLinks,
  presences,
  scheduleSessionsContract,
  sessions,
  startSessionContract,
  updateSessionContract,
} from "@tarang/domain/sessions";
import { serverTimestamp } from "firebase/firestore";
import { BATCH_MEMBERS } from "../support/actors";
import { BATCH, STUDENT, TEACHER } from "../support/factories";
import {
  buildAttendanceRecord,
  buildAttendanceSummary,
  buildEndedSession,
  buildLiveSession,
  buildPresence,
  buildSession,
} from "../support/sessions/factories";

const scheduled = buildSession();
const live = buildLiveSession();
const ended = buildEndedSession();
const sessionId = scheduled.id;
const details = {
  title: "Torque",
  startsAt: scheduled.startsAt,
  durationMin: 60,
  meetingUrl: null,
};
const ATTENDANCE_READERS = ["student", "parent", "teacher"];

function defineAttendanceRows(collection, document) {
  return [
    { title: "by student", listBy: ["studentId"], list: ["student", "parent"] },
    { title: "by teacher", listBy: ["teacherId"], list: ["teacher"] },
  ].map(({ list, ...row }) => ({
    ...row,
    collection,
    document,
    allowed: { get: ATTENDANCE_READERS, list },
  }));
}

function defineCallableRow(contract, session, input = {}, allowed = ["teacher"]) {
  async function arrange(driver) {
    await driver.save(sessions, session);
    await driver.save(attendanceRecords, buildAttendanceRecord(session));
    return { sessionId, ...input };
  }
  return { contract, arrange, allowed };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: sessions,
      title: "by batch",
      document: scheduled,
      listBy: ["batchId"],
      update: { status: "live" },
      allowed: { get: BATCH_MEMBERS, list: BATCH_MEMBERS },
    },
    {
      collection: sessions,
      title: "by teacher",
      document: scheduled,
      listBy: ["teacherId"],
      allowed: { get: BATCH_MEMBERS, list: ["teacher"] },
    },
    {
      collection: meetingLinks,
      document: { id: sessionId, teacherId: TEACHER.id, url: "https://meet.example.com/abc" },
      arrange: (driver) => driver.save(sessions, live),
      listBy: ["teacherId"],
      allowed: { get: ["teacher"] },
    },
    {
      collection: presences,
      // A getter, because a heartbeat is accepted only within 90 s of the last one.
      get document() {
        return buildPresence(live);
      },
      arrange: (driver) => driver.save(sessions, live),
      listBy: ["sessionId"],
      create: (actor) => buildPresence(live, actor),
      update: { lastSeenAt: serverTimestamp(), hasLeft: false },
      allowed: { get: ["teacher"], list: ["teacher"], update: ["student"] },
    },
    ...defineAttendanceRows(attendanceRecords, buildAttendanceRecord(ended)),
    ...defineAttendanceRows(attendanceSummaries, buildAttendanceSummary()),
  ],
  callables: [
    {
      contract: scheduleSessionsContract,
      arrange: () => ({ ...details, requestId: "request1", batchId: BATCH.id, repeat: null }),
      allowed: ["teacher"],
    },
    defineCallableRow(updateSessionContract, scheduled, { ...details, scope: "one" }),
    defineCallableRow(changeMeetingLinkContract, buildLiveSession({ mode: "link" }), {
      meetingUrl: "https://meet.example.com/abc",
    }),
    defineCallableRow(cancelSessionContract, scheduled, { scope: "one" }),
    defineCallableRow(startSessionContract, live),
    defineCallableRow(endSessionContract, live),
    defineCallableRow(joinSessionContract, live, {}, ["student", "classmate"]),
    defineCallableRow(correctAttendanceContract, ended, {
      studentId: STUDENT.id,
      isPresent: false,
    }),
    defineCallableRow(confirmAttendanceContract, ended),
  ],
};
