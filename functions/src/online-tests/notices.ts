import {
  DEFAULT_TIME_ZONE,
  formatInLanguages,
  joinIds,
  TIME_PATTERN,
  toCalendarDate,
} from "@tarang/domain/common";
import type { NoticeText } from "@tarang/domain/notifications";
import {
  formatMarks,
  type Attempt,
  type OnlineTest,
  type TestReminder,
} from "@tarang/domain/online-tests";
import type { Notice } from "../notifications";

function describeWindow({ opensAt, closesAt, durationMin }: OnlineTest) {
  const openingTime = formatInLanguages(opensAt, DEFAULT_TIME_ZONE);
  const isSameDay =
    toCalendarDate(opensAt, DEFAULT_TIME_ZONE) === toCalendarDate(closesAt, DEFAULT_TIME_ZONE);
  const closingTime = formatInLanguages(
    closesAt,
    DEFAULT_TIME_ZONE,
    isSameDay ? TIME_PATTERN : undefined,
  );
  return {
    en: `${openingTime.en} to ${closingTime.en} · ${durationMin} min`,
    hi: `${openingTime.hi} से ${closingTime.hi} तक · ${durationMin} मिनट`,
  };
}

function createTestNotice(test: OnlineTest, event: string, text: NoticeText): Notice {
  return {
    id: joinIds("test", event, test.id),
    category: "tests",
    text,
    target: { name: "Test", params: { testId: test.id } },
  };
}

export function createPublishedNotice(test: OnlineTest): Notice {
  const window = describeWindow(test);
  return createTestNotice(test, "published", {
    en: { title: `New test: ${test.title}`, body: window.en },
    hi: { title: `नया टेस्ट: ${test.title}`, body: window.hi },
  });
}

export function createMovedNotice(test: OnlineTest): Notice {
  const window = describeWindow(test);
  return createTestNotice(test, `moved-${test.scheduleVersion}`, {
    en: { title: `New timing: ${test.title}`, body: window.en },
    hi: { title: `नया समय: ${test.title}`, body: window.hi },
  });
}

export function createCancelledNotice(test: OnlineTest): Notice {
  return createTestNotice(test, "cancelled", {
    en: { title: `Cancelled: ${test.title}`, body: `This test for ${test.batchName} won't count.` },
    hi: { title: `रद्द: ${test.title}`, body: `${test.batchName} का यह टेस्ट नहीं गिना जाएगा।` },
  });
}

export function createReminderNotice(test: OnlineTest, { kind, dueAt }: TestReminder): Notice {
  const titles = {
    opening: { en: `${test.title} is open`, hi: `${test.title} खुल गया है` },
    closing: { en: `${test.title} closes soon`, hi: `${test.title} जल्द बंद होगा` },
  }[kind];
  const closingTime = formatInLanguages(test.closesAt, DEFAULT_TIME_ZONE);
  return createTestNotice(test, `${kind}-${dueAt.getTime()}`, {
    en: {
      title: titles.en,
      body: `It takes ${test.durationMin} min, and closes on ${closingTime.en}.`,
    },
    hi: {
      title: titles.hi,
      body: `इसमें ${test.durationMin} मिनट लगेंगे। यह ${closingTime.hi} पर बंद होगा।`,
    },
  });
}

export function createResultNotice(test: OnlineTest): Notice {
  return createTestNotice(test, "result", {
    en: { title: `Results are out: ${test.title}`, body: "See the ranks, answers and solutions." },
    hi: { title: `नतीजे आ गए: ${test.title}`, body: "रैंक, उत्तर और हल देखें।" },
  });
}

export function createRescoredNotice(test: OnlineTest): Notice {
  return createTestNotice(test, `rescored-${test.paperVersion}`, {
    en: {
      title: `Your score changed: ${test.title}`,
      body: "Your teacher corrected the answer key. See your new result.",
    },
    hi: {
      title: `आपके अंक बदले: ${test.title}`,
      body: "आपके शिक्षक ने उत्तर कुंजी सुधारी है। अपना नया नतीजा देखें।",
    },
  });
}

export function createWardResultNotice(attempt: Attempt): Notice {
  const { studentId, studentName, batchId, testTitle, rank, attemptCount } = attempt;
  const [score, maxScore] = [formatMarks(attempt.score ?? 0), formatMarks(attempt.maxScore)];
  return {
    id: joinIds("test", "ward-result", attempt.id),
    category: "tests",
    subjectUserId: studentId,
    target: { name: "Performance", params: { studentId, batchId } },
    text: {
      en: {
        title: `${studentName} scored ${score} of ${maxScore}`,
        body: `${testTitle} · Rank ${rank} of ${attemptCount}`,
      },
      hi: {
        title: `${studentName} को ${maxScore} में से ${score} अंक मिले`,
        body: `${testTitle} · ${attemptCount} में रैंक ${rank}`,
      },
    },
  };
}
