import { useQuery } from "@tanstack/react-query";
import {
  mergeEntries,
  type QuestionPrompt,
  type SheetEntry,
  type StartedAttempt,
} from "@tarang/domain/online-tests";
import { clamp } from "es-toolkit/math/clamp";
import { useEffect, useMemo, useState } from "react";
import { useAccountStorage } from "../../../lib/accountStorage";
import { createRequiredContext } from "../../../lib/createRequiredContext";
import type { QueryState } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { getServerNow } from "../../../lib/serverClock";
import { useStableCallback } from "../../../lib/stableCallback";
import { useAnswerOutbox } from "./answerOutbox";

/** Where this phone is in a running attempt. */
export interface AttemptProgress {
  questionIndex: number;
  entries: SheetEntry[];
}

function getProgressKey(testId: string): string {
  return `test-progress:${testId}`;
}

/** Reads the progress once per mount; `useAnswerSheet` holds it from then on. */
export function useSavedProgress(testId: string): QueryState<AttemptProgress> {
  const storage = useAccountStorage();
  return useQuery({
    queryKey: [getProgressKey(testId)],
    queryFn: async () =>
      (await storage.readValue<AttemptProgress>(getProgressKey(testId))) ?? {
        questionIndex: 0,
        entries: [],
      },
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Erases the progress once the attempt is over. Unsent answers stay in the outbox. */
export function useProgressCleanup(testId: string): void {
  const storage = useAccountStorage();
  useEffect(() => {
    storage.removeItem(getProgressKey(testId)).catch(reportError);
  }, [storage, testId]);
}

function createVisit({ id }: QuestionPrompt): SheetEntry {
  return { questionId: id, value: "", isFlagged: false, revision: 0 };
}

/** The answers of a running attempt. Moving between questions sends nothing. */
export function useAnswerSheet(paper: StartedAttempt, saved: AttemptProgress, deadline: Date) {
  const { testId } = paper.attempt;
  const storage = useAccountStorage();
  const { queueAnswers } = useAnswerOutbox(testId);
  const [progress, setProgress] = useState(saved);
  const { questionIndex } = progress;
  const question = paper.questions[questionIndex];
  if (!question) throw new RangeError(`questionIndex ${questionIndex} is outside the paper`);

  const entries = useMemo(
    () => mergeEntries(paper.entries, [...progress.entries, createVisit(question)]),
    [paper.entries, progress.entries, question],
  );
  const entry =
    entries.find(({ questionId }) => questionId === question.id) ?? createVisit(question);

  function storeProgress(next: AttemptProgress) {
    storage.writeValue(getProgressKey(testId), next).catch(reportError);
  }

  function changeEntry(change: Partial<Pick<SheetEntry, "value" | "isFlagged">>) {
    const now = getServerNow();
    if (now >= deadline) return;
    const revision = Math.max(entry.revision + 1, now.getTime());
    const changedEntries = mergeEntries(entries, [{ ...entry, ...change, revision }]);
    queueAnswers(changedEntries);
    const next = { questionIndex, entries: changedEntries };
    setProgress(next);
    storeProgress(next);
  }

  function openQuestion(index: number) {
    const next = { questionIndex: clamp(index, 0, paper.questions.length - 1), entries };
    setProgress(next);
    // No answer has changed, so storing can wait until the question is shown.
    setTimeout(() => storeProgress(next));
  }

  return {
    question,
    questionIndex,
    questionCount: paper.questions.length,
    entry,
    entries,
    changeEntry: useStableCallback(changeEntry),
    openQuestion: useStableCallback(openQuestion),
    move: useStableCallback((offset: number) => openQuestion(questionIndex + offset)),
  };
}

export type AnswerSheetState = ReturnType<typeof useAnswerSheet>;

/** Only its readers render on a move or an answer; the screen's frame around them does not. */
export const [AnswerSheetContext, useCurrentSheet] =
  createRequiredContext<AnswerSheetState>("AnswerSheetContext");
