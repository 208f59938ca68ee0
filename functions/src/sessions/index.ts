import { users } from "@tarang/domain/auth";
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
import { defineCallable, defineTrigger, defineUserData, type Feature } from "../core";
import { confirmAttendance, hideDeletedStudent, settlePendingAttendance } from "./attendance";
import { correctAttendance } from "./attendanceRecords";
import { closeOverdueSessions, endSession, joinSession, startSession } from "./lifecycle";
import { cancelSession, changeMeetingLink, scheduleSessions, updateSession } from "./schedule";
import { announceScheduleChange, sendClassReminders } from "./scheduleNotices";

export { changeOwnedSession, requireOwnedSession } from "./access";

const STUDENT_DATA = { idField: "studentId", isExported: true, onPurge: "delete" } as const;
const TEACHER_REFERENCE = {
  idField: "teacherId",
  isExported: false,
  onPurge: "anonymize",
} as const;

export const sessionsFeature: Feature = {
  callables: [
    defineCallable(scheduleSessionsContract, scheduleSessions),
    defineCallable(updateSessionContract, updateSession),
    defineCallable(changeMeetingLinkContract, changeMeetingLink),
    defineCallable(cancelSessionContract, cancelSession),
    defineCallable(startSessionContract, startSession),
    defineCallable(endSessionContract, endSession),
    defineCallable(joinSessionContract, joinSession),
    defineCallable(correctAttendanceContract, correctAttendance),
    defineCallable(confirmAttendanceContract, confirmAttendance),
  ],
  triggers: [
    defineTrigger(sessions, announceScheduleChange),
    defineTrigger(users, hideDeletedStudent),
  ],
  jobs: { sendClassReminders, closeOverdueSessions, settlePendingAttendance },
  userData: [
    defineUserData({
      collection: sessions,
      idField: "teacherId",
      nameField: "teacherName",
      isExported: true,
      onPurge: "anonymize",
    }),
    defineUserData({
      collection: meetingLinks,
      idField: "teacherId",
      isExported: true,
      onPurge: "delete",
    }),
    defineUserData({ collection: presences, nameField: "studentName", ...STUDENT_DATA }),
    defineUserData({ collection: attendanceRecords, nameField: "studentName", ...STUDENT_DATA }),
    defineUserData({ collection: attendanceRecords, ...TEACHER_REFERENCE }),
    defineUserData({ collection: attendanceSummaries, ...STUDENT_DATA }),
    defineUserData({ collection: attendanceSummaries, ...TEACHER_REFERENCE }),
  ],
};
