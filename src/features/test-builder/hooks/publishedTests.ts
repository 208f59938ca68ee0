import {
  attempts,
  cancelTestContract,
  correctKeyContract,
  extendTestContract,
  onlineTests,
  testPapers,
  testReports,
  type Attempt,
  type OnlineTest,
} from "@tarang/domain/online-tests";
import { getResultSheetContract } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import {
  useAction,
  useCallableAction,
  useCallableQuery,
  useCount,
  useLiveDocument,
  useLivePagedList,
} from "../../../lib/query";
import { useServices, type ListQuery } from "../../../services";
import { useAccount } from "../../auth";
import { createResultsFile } from "../api/resultsFile";

export function useBatchTests(batchId: string) {
  const { userId } = useAccount();
  return useLivePagedList({
    collection: onlineTests,
    where: [
      ["batchId", "==", batchId],
      ["teacherId", "==", userId],
    ],
    orderBy: [["opensAt", "desc"]],
  });
}

export function useTestPaper(testId: string) {
  return useLiveDocument(testPapers, testId, { isTransient: true });
}

export function useTestReport(testId: string) {
  return useLiveDocument(testReports, testId);
}

function getAttemptsQuery({ id, teacherId }: OnlineTest): ListQuery<Attempt> {
  return {
    collection: attempts,
    where: [
      ["teacherId", "==", teacherId],
      ["testId", "==", id],
    ],
  };
}

export function useAttemptCount(test: OnlineTest) {
  return useCount(getAttemptsQuery(test));
}

export function useRankedAttempts(test: OnlineTest) {
  return useLivePagedList(
    { ...getAttemptsQuery(test), orderBy: [["rank", "asc"]] },
    { isTransient: true },
  );
}

export function useResultSheet(testId: string) {
  return useCallableQuery(getResultSheetContract, { testId });
}

export function useExportResults(test: OnlineTest) {
  const { t } = useTranslation("testBuilder");
  const { callFunction, sharing } = useServices();
  return useAction(async () => {
    const sheet = await callFunction(getResultSheetContract, { testId: test.id });
    await sharing.shareTextFile(createResultsFile(test, sheet, t));
  });
}

export function useCorrectKey() {
  return useCallableAction(correctKeyContract);
}

export function useExtendTest() {
  return useCallableAction(extendTestContract, { isErrorShownInline: true });
}

export function useCancelTest() {
  return useCallableAction(cancelTestContract);
}
