import { AppError } from "@tarang/domain/common";
import {
  onlineTests,
  testPapers,
  type OnlineTest,
  type TestContent,
} from "@tarang/domain/online-tests";
import { getCollection, runTransaction, type CallerContext } from "../core";
import { requireOwnedBatch } from "../courses";
import { createPaper, createTest } from "./testDocuments";

interface Publication {
  testId: string;
  batchId: string;
  /** Already parsed with `testContentSchema`. */
  content: TestContent;
}

/** Stores a test and its paper. For a `testId` that is already published, it returns that test. */
export async function publishTest(
  context: CallerContext,
  { testId, batchId, content }: Publication,
): Promise<OnlineTest> {
  const batch = await requireOwnedBatch(context, batchId);
  const testReference = getCollection(context, onlineTests).doc(testId);
  return runTransaction(context, async (transaction) => {
    const published = (await transaction.get(testReference)).data();
    if (published && published.teacherId !== context.caller.id) throw new AppError("forbidden");
    if (published) return published;

    const now = context.getNow();
    if (content.closesAt <= now) throw new AppError("closingTimePassed");
    const test = createTest(testId, batch, content, now);
    const paper = createPaper(test, content.questions);
    transaction.create(testReference, test);
    transaction.create(getCollection(context, testPapers).doc(testId), paper);
    return test;
  });
}
