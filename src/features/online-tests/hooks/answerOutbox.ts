import type { SheetEntry } from "@tarang/domain/online-tests";
import { useMemo } from "react";
import { useOutbox, useOutboxEntries, useOutboxSender } from "../../../lib/outbox";
import { reportError } from "../../../lib/reportError";
import { showErrorToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";
import { AnswerSender, type AnswersPayload, type SubmissionPayload } from "../api/AnswerSender";
import { useCacheAttempt } from "./attempts";

// Two kinds, so that a submission never waits behind a save that is timing out.
const ANSWERS_KIND = "testAnswers";
const SUBMISSION_KIND = "testSubmission";

/** Sends unsent answers and submissions, whichever screen is open. */
export function AnswerSync() {
  const services = useServices();
  const { userId } = useAccount();
  const cacheAttempt = useCacheAttempt();
  const sender = useMemo(
    () => new AnswerSender(services, userId, cacheAttempt),
    [services, userId, cacheAttempt],
  );
  useOutboxSender<AnswersPayload>(ANSWERS_KIND, ({ payload }) => sender.saveAnswers(payload));
  useOutboxSender<SubmissionPayload>(SUBMISSION_KIND, async ({ payload }) => {
    await sender.submit(payload);
  });
  return null;
}

/** Returns functions that store on the phone at once, and send when there is a connection. */
export function useAnswerOutbox(testId: string) {
  const outbox = useOutbox();
  return useMemo(
    () => ({
      queueAnswers: (entries: SheetEntry[]) => {
        const payload: AnswersPayload = { testId, entries };
        outbox.put(ANSWERS_KIND, `${ANSWERS_KIND}:${testId}`, payload).catch(showErrorToast);
      },
      queueSubmission: (entries: SheetEntry[], isTimeUp: boolean) => {
        const payload: SubmissionPayload = { testId, entries, isTimeUp };
        outbox.put(SUBMISSION_KIND, `${SUBMISSION_KIND}:${testId}`, payload).catch(showErrorToast);
      },
      withdrawSubmission: () => {
        outbox.remove(`${SUBMISSION_KIND}:${testId}`).catch(reportError);
      },
    }),
    [outbox, testId],
  );
}

export function useUnsentAnswers(testId: string) {
  return useOutboxEntries<AnswersPayload>(ANSWERS_KIND).find(
    ({ payload }) => payload.testId === testId,
  );
}

export function useUnsentSubmission(testId: string) {
  return useOutboxEntries<SubmissionPayload>(SUBMISSION_KIND).find(
    ({ payload }) => payload.testId === testId,
  );
}
