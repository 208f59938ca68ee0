import { AppError } from "@tarang/domain/common";
import { attempts, getAttemptId, type Solutions } from "@tarang/domain/online-tests";
import { getDocument, type CallerContext } from "../core";
import { requireActiveEnrollment } from "../courses";
import { loadTestWithPaper } from "./testStore";

export async function getSolutions(
  context: CallerContext,
  { testId }: { testId: string },
): Promise<Solutions> {
  const [{ test, paper }, attempt] = await Promise.all([
    loadTestWithPaper(context, testId),
    getDocument(context, attempts, getAttemptId(testId, context.caller.id)),
  ]);
  // A student's own result stays readable after the enrollment ends.
  if (attempt === null) await requireActiveEnrollment(context, test.batchId);
  const isReleased = test.status === "ranked" || Boolean(attempt?.results);
  if (!isReleased) throw new AppError("keysNotReleased");
  return { questions: paper.questions, paperVersion: test.paperVersion };
}
