import { listAnswers, type SheetEntry } from "./answerSheet";
import { getGradeFields, type Attempt } from "./attempt";
import type { OnlineTest, TestPaper } from "./onlineTest";
import { gradeAnswers } from "./scoring";

/** Scores `entries`. At or after the deadline, the attempt counts as submitted at the deadline. */
export function getSubmittedAttempt(
  attempt: Attempt,
  { test, paper }: { test: OnlineTest; paper: TestPaper },
  entries: SheetEntry[],
  now: Date,
): Attempt {
  const answers = listAnswers(paper.questions, entries);
  const grade = gradeAnswers(paper.questions, answers, test.negativeMark);
  const isAutoSubmitted = now >= attempt.deadline;
  return {
    ...attempt,
    ...getGradeFields(test, grade, false),
    status: "submitted",
    submittedAt: isAutoSubmitted ? attempt.deadline : now,
    isAutoSubmitted,
    answers,
  };
}
