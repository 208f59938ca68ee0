import { addDuration, joinIds } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import { onlineTests, testPapers } from "@tarang/domain/online-tests";
import {
  copyQuestions,
  fromDraftDocuments,
  fromPublishedTest,
  testDraftPapers,
  testDrafts,
  toDraftDocuments,
  type DraftContent,
} from "@tarang/domain/test-builder";
import { DateTime } from "luxon";
import {
  getCollection,
  getDocument,
  hashText,
  listDocuments,
  runTransaction,
  type CallerContext,
} from "../core";
import { requireOwnedBatch } from "../courses";

const COPY_ID_LENGTH = 20;

/** Yields one paper at a time, since each may be close to 1 MiB. */
async function* iterateBatchTests(context: CallerContext, batchId: string) {
  const [tests, drafts] = await Promise.all([
    listDocuments(getCollection(context, onlineTests).where("batchId", "==", batchId)),
    listDocuments(getCollection(context, testDrafts).where("batchId", "==", batchId)),
  ]);
  for (const test of tests.filter(({ status }) => status !== "cancelled")) {
    const paper = await getDocument(context, testPapers, test.id);
    if (paper) yield fromPublishedTest(test, paper.questions);
  }
  for (const draft of drafts) {
    const paper = await getDocument(context, testDraftPapers, draft.id);
    if (paper) yield fromDraftDocuments(draft, paper);
  }
}

/** The copy's window is as far into its batch as the source's was. */
function createCopy(source: DraftContent, fromBatch: Batch, toBatch: Batch): DraftContent {
  const offset = DateTime.fromISO(toBatch.startDate).diff(
    DateTime.fromISO(fromBatch.startDate),
    "days",
  );
  return {
    ...source,
    id: hashText(joinIds(source.id, toBatch.id)).slice(0, COPY_ID_LENGTH),
    batchId: toBatch.id,
    opensAt: addDuration(source.opensAt, offset),
    closesAt: addDuration(source.closesAt, offset),
    questions: copyQuestions(source.questions),
  };
}

/** Resolves to false if the copy exists already, as a draft or published. */
function saveCopy(context: CallerContext, copy: DraftContent): Promise<boolean> {
  const { draft, paper } = toDraftDocuments(copy, context.getNow());
  const draftReference = getCollection(context, testDrafts).doc(copy.id);
  return runTransaction(context, async (transaction) => {
    const snapshots = await Promise.all([
      transaction.get(draftReference),
      transaction.get(getCollection(context, onlineTests).doc(copy.id)),
    ]);
    if (snapshots.some((snapshot) => snapshot.exists)) return false;
    transaction.set(draftReference, draft);
    transaction.set(getCollection(context, testDraftPapers).doc(copy.id), paper);
    return true;
  });
}

export async function copyBatchTests(
  context: CallerContext,
  input: { fromBatchId: string; toBatchId: string },
) {
  const fromBatch = await requireOwnedBatch(context, input.fromBatchId);
  const toBatch = await requireOwnedBatch(context, input.toBatchId);
  let copiedCount = 0;
  for await (const source of iterateBatchTests(context, fromBatch.id)) {
    if (await saveCopy(context, createCopy(source, fromBatch, toBatch))) copiedCount += 1;
  }
  return { copiedCount };
}
