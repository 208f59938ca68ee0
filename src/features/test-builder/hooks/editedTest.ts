import { useQuery, useQueryClient } from "@tanstack/react-query";
import { AppError } from "@tarang/domain/common";
import { updateTestContract, type Question, type TestContent } from "@tarang/domain/online-tests";
import {
  assertPaperFits,
  createDraftContent,
  publishDraftContract,
  type DraftContent,
} from "@tarang/domain/test-builder";
import { useOutbox, useOutboxEntries } from "../../../lib/outbox";
import { useAction, type QueryState } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { showErrorToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";
import {
  DRAFT_OUTBOX_KIND,
  loadDraft,
  loadPublishedTest,
  type DraftPayload,
  type EditedTest,
} from "../api/drafts";

const getEditedTestKey = (testId: string) => ["editedTest", testId];

/**
 * The working copy that the editor's screens share. It is read once, from an unsent save if there
 * is one. With `newTestBatchId` it starts as a blank draft, which is stored on its first change.
 */
export function useEditedTest(testId: string, newTestBatchId?: string): QueryState<EditedTest> {
  const { database } = useServices();
  const { userId } = useAccount();
  const outbox = useOutbox();

  async function loadTest(): Promise<EditedTest> {
    const unsent = outbox.entries
      .get()
      .find(({ kind, id }) => kind === DRAFT_OUTBOX_KIND && id === testId);
    const owner = newTestBatchId && { id: testId, batchId: newTestBatchId, teacherId: userId };
    const content =
      (unsent?.payload as DraftPayload | undefined) ??
      (owner && createDraftContent(owner, getServerNow()));
    if (content) return { content, mode: "draft", hasChanges: false };
    const draft = unsent ? null : await loadDraft(database, testId);
    return draft ?? loadPublishedTest(database, testId);
  }

  return useQuery({
    queryKey: getEditedTestKey(testId),
    queryFn: loadTest,
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** A change to a draft is saved at once. One to a published test waits for `usePublishTest`. */
export function useTestEditing(testId: string) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const queryKey = getEditedTestKey(testId);

  /** Returns false, after showing why, if the change was refused. */
  function changeContent(change: (content: DraftContent) => DraftContent): boolean {
    try {
      const edited = queryClient.getQueryData<EditedTest>(queryKey);
      if (!edited) throw new AppError("notFound");
      const content = change(edited.content);
      assertPaperFits(content.questions);
      queryClient.setQueryData<EditedTest>(queryKey, { ...edited, content, hasChanges: true });
      if (edited.mode === "draft")
        outbox.put(DRAFT_OUTBOX_KIND, testId, content).catch(showErrorToast);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return {
    changeContent,
    changeQuestions: (change: (questions: Question[]) => Question[]) =>
      changeContent((content) => ({ ...content, questions: change(content.questions) })),
    createId: () => database.createId(),
  };
}

/** `errorCode` is set if the server refused the last save. */
export function useDraftSaveState(testId: string) {
  const outbox = useOutbox();
  const entry = useOutboxEntries(DRAFT_OUTBOX_KIND).find(({ id }) => id === testId);
  return {
    isUnsent: entry !== undefined,
    errorCode: entry?.errorCode ?? null,
    retry: () => outbox.retry(testId).catch(showErrorToast),
  };
}

/** Publishes a draft, or saves the changes to a published test. */
export function usePublishTest({ content: { id: testId, batchId }, mode }: EditedTest) {
  const { callFunction } = useServices();
  const outbox = useOutbox();
  return useAction(async (content: TestContent) => {
    if (mode !== "draft") return callFunction(updateTestContract, { testId, content });
    const { wasPublished } = await callFunction(publishDraftContract, { testId, batchId, content });
    // The reply to an earlier call was lost, and the draft may have changed since.
    if (wasPublished) await callFunction(updateTestContract, { testId, content });
    // The deletion queues behind any save in flight, which would otherwise recreate the draft.
    await outbox.put(DRAFT_OUTBOX_KIND, testId, null);
  });
}
