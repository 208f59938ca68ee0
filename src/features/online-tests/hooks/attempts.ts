import { useQueryClient } from "@tanstack/react-query";
import { attempts, getAttemptId, type Attempt } from "@tarang/domain/online-tests";
import { useCallback, useEffect } from "react";
import { useLiveDocument, useLivePagedList, type QueryState } from "../../../lib/query";
import { getDocumentKey } from "../../../lib/query/queryKeys";
import { reportError } from "../../../lib/reportError";
import { useAccount } from "../../auth";
import { useSavedDocument, useSaveDocument } from "./savedDocuments";

/** The signed-in student's attempt, or null before it starts. It is kept on the phone. */
export function useAttempt(testId: string): QueryState<Attempt | null> {
  const { userId } = useAccount();
  const live = useLiveDocument(attempts, getAttemptId(testId, userId));
  const fileName = `attempt-${testId}.json`;
  const saved = useSavedDocument<Attempt>(fileName);
  const saveDocument = useSaveDocument();
  useEffect(() => {
    if (live.data) saveDocument(fileName, live.data).catch(reportError);
  }, [live.data, fileName, saveDocument]);
  if (live.data) return live;
  // A null from the saved cache may predate the attempt, so the file is consulted first.
  return { ...live, data: saved === null ? live.data : saved };
}

/** Returns a function that shows an attempt from a callable before the listener reports it. */
export function useCacheAttempt(): (attempt: Attempt) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (attempt) =>
      queryClient.setQueriesData({ queryKey: getDocumentKey(attempts, attempt.id) }, attempt),
    [queryClient],
  );
}

/** The signed-in student's results, newest first, including those of ended enrollments. */
export function useSubmittedAttempts() {
  const { userId } = useAccount();
  return useLivePagedList({
    collection: attempts,
    where: [
      ["studentId", "==", userId],
      ["status", "==", "submitted"],
    ],
    orderBy: [["submittedAt", "desc"]],
  });
}
