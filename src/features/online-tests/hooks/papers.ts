import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  getSolutionsContract,
  listImageKeys,
  startAttemptContract,
  type QuestionPrompt,
  type Solutions,
  type StartedAttempt,
} from "@tarang/domain/online-tests";
import { useEffect, useMemo } from "react";
import { usePrefetchFiles } from "../../../components/attachments";
import { useAction, type QueryState } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { useServices } from "../../../services";
import { callWithClockCheck } from "../api/callWithClockCheck";
import { useCacheAttempt } from "./attempts";
import { useSavedDocument, useSaveDocument } from "./savedDocuments";

function getPaperFileName(testId: string): string {
  return `paper-${testId}.json`;
}

function getPaperKey(testId: string, paperVersion: number | undefined) {
  return [startAttemptContract.name, testId, paperVersion];
}

function usePrefetchFigures(questions: QuestionPrompt[] | undefined): void {
  usePrefetchFiles(useMemo(() => listImageKeys(questions ?? []), [questions]));
}

/** Returns a function that starts or resumes the attempt, and keeps its paper on the phone. */
function useFetchPaper(testId: string): () => Promise<StartedAttempt> {
  const { callFunction } = useServices();
  const saveDocument = useSaveDocument();
  return async () => {
    const paper = await callWithClockCheck(() => callFunction(startAttemptContract, { testId }));
    // A full disk must not keep the student from the test.
    await saveDocument(getPaperFileName(testId), paper).catch(reportError);
    return paper;
  };
}

/** Erases the paper once the attempt is over. */
export function usePaperCleanup(testId: string): void {
  const { documentStore } = useServices();
  useEffect(() => {
    documentStore.remove(getPaperFileName(testId)).catch(reportError);
  }, [documentStore, testId]);
}

export function useStartAttempt(testId: string, paperVersion: number) {
  const queryClient = useQueryClient();
  const fetchPaper = useFetchPaper(testId);
  const cacheAttempt = useCacheAttempt();
  return useAction(async () => {
    const { attempt } = await queryClient.fetchQuery({
      queryKey: getPaperKey(testId, paperVersion),
      queryFn: fetchPaper,
      networkMode: "always",
      meta: { isTransient: true },
    });
    cacheAttempt(attempt);
  });
}

/**
 * The paper of a running attempt, from the phone at once if it is there. The server's copy follows,
 * with the teacher's corrections and the answers given on another phone.
 */
export function useRunningPaper(
  testId: string,
  paperVersion: number | undefined,
): QueryState<StartedAttempt> {
  const saved = useSavedDocument<StartedAttempt>(getPaperFileName(testId));
  const fetchPaper = useFetchPaper(testId);
  const { data, error, refetch } = useQuery({
    queryKey: getPaperKey(testId, paperVersion),
    queryFn: fetchPaper,
    // A weak connection is left to the answers.
    refetchOnReconnect: saved === null,
    meta: { isTransient: true },
  });
  const paper = data ?? saved ?? undefined;
  usePrefetchFigures(paper?.questions);
  return { data: paper, error: paper ? null : error, refetch };
}

/**
 * A test's questions with their keys and solutions, kept on the phone with their figures. A saved
 * copy is not fetched again if it has `paperVersion`. A null `testId` reads nothing.
 */
export function useSolutions(
  testId: string | null,
  paperVersion?: number | null,
): QueryState<Solutions> {
  const { callFunction } = useServices();
  const fileName = `solutions-${testId}.json`;
  const saved = useSavedDocument<Solutions>(fileName);
  const saveDocument = useSaveDocument();
  const isSavedCurrent = Boolean(saved && saved.paperVersion >= (paperVersion ?? Infinity));
  const { data, error, refetch } = useQuery({
    queryKey: [getSolutionsContract.name, testId, paperVersion],
    async queryFn() {
      const solutions = await callFunction(getSolutionsContract, { testId: testId ?? "" });
      await saveDocument(fileName, solutions).catch(reportError);
      return solutions;
    },
    enabled: testId !== null && saved !== undefined && !isSavedCurrent,
    meta: { isTransient: true },
  });
  const solutions = saved ?? data;
  usePrefetchFigures(solutions?.questions);
  return { data: solutions, error, refetch };
}
