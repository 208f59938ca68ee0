import { addDuration, joinIds, toCalendarDate } from "@tarang/domain/common";
import {
  listPlannedStarts,
  presences,
  scheduleSessionsContract,
  sessions,
  type Presence,
  type Session,
  type SessionPlan,
} from "@tarang/domain/sessions";
import { DateTime } from "luxon";
import { settleAttendance } from "../../functions/src/sessions/attendance";
import type { BackendDriver } from "../BackendDriver";
import type { DemoClass, SeedStep } from "./demoClass";
import { getLocalTime } from "./localTime";

const START_HOUR = 18;
const DURATION_MIN = 90;
const WEEKDAYS = [1, 3, 5];

const PAST_TOPICS = [
  "Units and dimensions",
  "Vectors for mechanics",
  "Motion in a straight line",
  "Reading motion graphs",
  "Projectile motion",
  "Relative velocity: rivers and rain",
  "Newton's laws and free-body diagrams",
  "Pulleys and constraints",
  "Static and kinetic friction",
  "Circular motion and banking",
  "The work-energy theorem",
  "Potential energy and springs",
  "Motion in a vertical circle",
  "Centre of mass",
  "Impulse and momentum",
  "Elastic and inelastic collisions",
  "Moment of inertia",
  "Torque and equilibrium",
  "Angular momentum",
  "Rotational kinetic energy",
];

/** The demo student misses one class and drops out of another. One classmate stays away lately. */
function getAttendedMinutes(studentIndex: number, sessionIndex: number): number {
  if (studentIndex === 0 && sessionIndex === 7) return 0;
  if (studentIndex === 0 && sessionIndex === 17) return 22;
  if (studentIndex === 4 && sessionIndex >= PAST_TOPICS.length - 4) return 0;
  if (studentIndex > 0 && (studentIndex * 7 + sessionIndex * 3) % 13 === 0) return 0;
  return DURATION_MIN - ((studentIndex * 5 + sessionIndex * 3) % 14);
}

function buildPresences(demo: DemoClass, session: Session, sessionIndex: number): Presence[] {
  return [demo.student, ...demo.classmates].flatMap((student, studentIndex) => {
    const minutes = getAttendedMinutes(studentIndex, sessionIndex);
    if (minutes === 0) return [];
    return {
      id: joinIds(session.id, student.id),
      sessionId: session.id,
      studentId: student.id,
      studentName: student.name,
      joinedAt: session.startsAt,
      lastSeenAt: addDuration(session.startsAt, { minutes }),
      hasLeft: true,
      earlierIntervals: [],
    };
  });
}

/** Saved as already ended, because the running jobs would close a past class half way through. */
function buildPastSessions(driver: BackendDriver, demo: DemoClass): Session[] {
  const { batch } = demo;
  const untilDate = toCalendarDate(getLocalTime(-1, START_HOUR), batch.timeZone);
  const plan = {
    startsAt: getLocalTime(-63, START_HOUR),
    repeat: { weekdays: WEEKDAYS, untilDate },
  };
  const starts = listPlannedStarts(plan, batch.timeZone).slice(-PAST_TOPICS.length);
  return starts.map((startsAt, index) => ({
    id: driver.createId(),
    batchId: batch.id,
    teacherId: batch.teacherId,
    teacherName: batch.teacherName,
    title: PAST_TOPICS[index] ?? "",
    startsAt,
    durationMin: DURATION_MIN,
    seriesId: null,
    mode: "call",
    status: "ended",
    startedAt: startsAt,
    endedAt: addDuration(startsAt, { minutes: DURATION_MIN }),
    recording: null,
    isChatOpen: true,
    isAttendancePending: false,
    isAttendanceConfirmed: true,
    lastChange: null,
  }));
}

async function seedPastClasses(driver: BackendDriver, demo: DemoClass): Promise<void> {
  const pastSessions = buildPastSessions(driver, demo);
  await driver.saveAll(sessions, pastSessions);
  await driver.saveAll(
    presences,
    pastSessions.flatMap((session, index) => buildPresences(demo, session, index)),
  );
  for (const session of pastSessions) await settleAttendance(driver.context, session);
}

async function seedUpcomingClasses(driver: BackendDriver, demo: DemoClass): Promise<void> {
  const untilDate = toCalendarDate(getLocalTime(21, START_HOUR), demo.batch.timeZone);
  const plans: (Partial<SessionPlan> & Pick<SessionPlan, "title" | "startsAt">)[] = [
    {
      title: "Rolling without slipping",
      startsAt: DateTime.now().plus({ minutes: 9 }).startOf("minute").toJSDate(),
    },
    {
      title: "Doubt clinic: rotational motion",
      startsAt: getLocalTime(1, START_HOUR),
      durationMin: 45,
      meetingUrl: "https://meet.example.com/meera-physics",
    },
    {
      title: "JEE problem practice",
      startsAt: getLocalTime(2, START_HOUR),
      repeat: { weekdays: WEEKDAYS, untilDate },
    },
  ];
  for (const plan of plans) {
    await driver.call(scheduleSessionsContract, demo.teacher, {
      requestId: driver.createId(),
      batchId: demo.batch.id,
      durationMin: DURATION_MIN,
      meetingUrl: null,
      repeat: null,
      ...plan,
    });
  }
}

export const seedSessions: SeedStep = async (driver, demo) => {
  await seedPastClasses(driver, demo);
  await seedUpcomingClasses(driver, demo);
};
