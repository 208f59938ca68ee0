import { formatInLanguages, TIME_PATTERN } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import type { NoticeText } from "@tarang/domain/notifications";
import type { AttendanceRecord, ScheduleChange, Session } from "@tarang/domain/sessions";

const CHANGE_TITLES = {
  created: {
    one: { en: "New class", hi: "नई क्लास" },
    many: { en: "New weekly classes", hi: "नई साप्ताहिक क्लास" },
  },
  moved: {
    one: { en: "Class moved", hi: "क्लास का समय बदला" },
    many: { en: "Classes moved", hi: "क्लासों का समय बदला" },
  },
  cancelled: {
    one: { en: "Class cancelled", hi: "क्लास रद्द" },
    many: { en: "Classes cancelled", hi: "क्लासें रद्द" },
  },
};

export function describeChange(session: Session, change: ScheduleChange, batch: Batch): NoticeText {
  const { kind, sessionCount } = change;
  const start = formatInLanguages(session.startsAt, batch.timeZone);
  const titles = CHANGE_TITLES[kind][sessionCount > 1 ? "many" : "one"];
  const details =
    sessionCount > 1
      ? {
          en: `${sessionCount} classes from ${start.en}`,
          hi: `${start.hi} से ${sessionCount} क्लास`,
        }
      : start;
  return {
    en: { title: `${titles.en}: ${session.title}`, body: `${batch.name} · ${details.en}` },
    hi: { title: `${titles.hi}: ${session.title}`, body: `${batch.name} · ${details.hi}` },
  };
}

export function describeReminder(session: Session, batch: Batch): NoticeText {
  const time = formatInLanguages(session.startsAt, batch.timeZone, TIME_PATTERN);
  return {
    en: { title: `Class starts soon: ${session.title}`, body: `${batch.name} · ${time.en}` },
    hi: { title: `क्लास शुरू होने वाली है: ${session.title}`, body: `${batch.name} · ${time.hi}` },
  };
}

export function describeAbsence(record: AttendanceRecord, timeZone: string): NoticeText {
  const { studentName, sessionTitle, minutes, durationMin } = record;
  const start = formatInLanguages(record.startsAt, timeZone);
  const attended = minutes
    ? {
        en: ` · Attended ${minutes} of ${durationMin} min`,
        hi: ` · ${durationMin} में से ${minutes} मिनट उपस्थित`,
      }
    : { en: "", hi: "" };
  return {
    en: {
      title: `${studentName} missed a class`,
      body: `${sessionTitle} · ${start.en}${attended.en}`,
    },
    hi: {
      title: `${studentName} की एक क्लास छूट गई`,
      body: `${sessionTitle} · ${start.hi}${attended.hi}`,
    },
  };
}
