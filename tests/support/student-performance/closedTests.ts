import type { User } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { attempts, onlineTests } from "@tarang/domain/online-tests";
import type { BackendDriver } from "../../../dev/BackendDriver";
import { BATCH } from "../factories";
import {
  buildSubmittedAttempt,
  FORCE_QUESTION,
  POWER_QUESTION,
  saveTest,
} from "../online-tests/factories";

interface ClosedTestOptions {
  id: string;
  title?: string;
  daysAgo?: number;
  questions?: (typeof FORCE_QUESTION)[];
  /** Each student's answers, one character per question; a space is a skipped question. */
  sheets: [student: User, answers: string][];
}

/** Saves a closed test with its attempts, for the scoring job to rank. The default keys are `BC`. */
export async function saveClosedTest(
  driver: BackendDriver,
  options: ClosedTestOptions,
  batch = BATCH,
): Promise<void> {
  const { id, title = id, daysAgo = 1, sheets } = options;
  const { questions = [FORCE_QUESTION, POWER_QUESTION] } = options;
  const closesAt = addDuration(driver.context.getNow(), { days: -daysAgo });
  const opensAt = addDuration(closesAt, { hours: -2 });
  const test = await saveTest(
    driver,
    { id, title, questions, opensAt, closesAt, scoringDueAt: null, noticeDueAt: null },
    batch,
  );
  await driver.saveAll(
    attempts,
    sheets.map(([student, answers]) => {
      const values = questions.map(({ id }, index) => [id, answers.charAt(index).trim()] as const);
      return buildSubmittedAttempt(Object.fromEntries(values), { test, questions, student });
    }),
  );
  await driver.save(onlineTests, { ...test, scoringDueAt: closesAt });
}
