import { AppError } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import {
  addGracePeriod,
  getNextReminderTime,
  isWithinPaperSize,
  listImageKeys,
  summarizeMarking,
  sumMarks,
  type OnlineTest,
  type TestContent,
  type TestPaper,
} from "@tarang/domain/online-tests";

/** The fields of a test that follow from its content. */
export function getContentFields({ questions, ...settings }: TestContent) {
  return {
    ...settings,
    questionCount: questions.length,
    maxScore: sumMarks(questions.map(({ marks }) => marks)),
    markingGroups: summarizeMarking(questions, settings.negativeMark),
  } satisfies Partial<OnlineTest>;
}

export function createTest(id: string, batch: Batch, content: TestContent, now: Date): OnlineTest {
  return {
    ...getContentFields(content),
    id,
    batchId: batch.id,
    batchName: batch.name,
    teacherId: batch.teacherId,
    status: "published",
    summary: null,
    rankingCount: 0,
    paperVersion: 1,
    scoredVersion: 1,
    scheduleVersion: 1,
    scoringDueAt: addGracePeriod(content.closesAt),
    noticeDueAt: getNextReminderTime(content, now),
    publishedAt: now,
  };
}

export function createPaper(test: OnlineTest, questions: TestPaper["questions"]): TestPaper {
  if (!isWithinPaperSize(questions)) throw new AppError("paperTooLarge");
  const { id, batchId, teacherId } = test;
  return { id, batchId, teacherId, questions, imageKeys: listImageKeys(questions) };
}
