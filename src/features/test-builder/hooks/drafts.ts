import {
  copyQuestions,
  testDrafts,
  toDraftDocuments,
  type DraftContent,
  type TestDraft,
} from "@tarang/domain/test-builder";
import { useOutbox, useOutboxEntries } from "../../../lib/outbox";
import { mapQuery, useAction, useLiveList, type QueryState } from "../../../lib/query";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";
import { DRAFT_OUTBOX_KIND, type DraftPayload } from "../api/drafts";

const MAX_LISTED_DRAFT_COUNT = 200;

/** A batch's drafts, the latest first, with the saves and deletions that are still unsent. */
export function useBatchDrafts(batchId: string): QueryState<TestDraft[]> {
  const { userId } = useAccount();
  const entries = useOutboxEntries<DraftPayload>(DRAFT_OUTBOX_KIND);
  const stored = useLiveList({
    collection: testDrafts,
    where: [
      ["batchId", "==", batchId],
      ["teacherId", "==", userId],
    ],
    orderBy: [["updatedAt", "desc"]],
    limit: MAX_LISTED_DRAFT_COUNT,
  });
  const unsent = entries.flatMap(({ payload, createdAt }) =>
    payload?.batchId === batchId ? [toDraftDocuments(payload, createdAt).draft] : [],
  );
  return mapQuery(stored, (drafts) => [
    ...unsent.reverse(),
    ...drafts.filter((draft) => !entries.some(({ id }) => id === draft.id)),
  ]);
}

/** Saves `content` as a new draft. */
export function useCopyTest() {
  const { database } = useServices();
  const outbox = useOutbox();
  return useAction((content: DraftContent) => {
    const copy = {
      ...content,
      id: database.createId(),
      questions: copyQuestions(content.questions),
    };
    return outbox.put(DRAFT_OUTBOX_KIND, copy.id, copy);
  });
}

export function useDeleteDraft() {
  const outbox = useOutbox();
  return useAction((testId: string) => outbox.put(DRAFT_OUTBOX_KIND, testId, null));
}
