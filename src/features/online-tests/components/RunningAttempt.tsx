import type { Attempt, StartedAttempt } from "@tarang/domain/online-tests";
import { useEffect, useEffectEvent } from "react";
import { Header, QueryView, Screen } from "../../../components/ui";
import { combineQueries } from "../../../lib/query";
import { useStableCallback } from "../../../lib/stableCallback";
import { useAnswerOutbox, useUnsentSubmission } from "../hooks/answerOutbox";
import {
  AnswerSheetContext,
  useAnswerSheet,
  useSavedProgress,
  type AttemptProgress,
} from "../hooks/answerSheet";
import { useHasPassed } from "../hooks/clock";
import { useRunningPaper } from "../hooks/papers";
import { ExamPages } from "./ExamPages";
import { PendingSubmission } from "./PendingSubmission";

interface LoadedAttemptProps {
  attempt: Attempt;
  paper: StartedAttempt;
  progress: AttemptProgress;
}

function LoadedAttempt({ attempt, paper, progress }: LoadedAttemptProps) {
  const sheet = useAnswerSheet(paper, progress, attempt.deadline);
  const { queueSubmission } = useAnswerOutbox(attempt.testId);
  const submission = useUnsentSubmission(attempt.testId);
  const isTimeUp = useHasPassed(attempt.deadline);

  const submitAtDeadline = useEffectEvent(() => {
    if (!submission) queueSubmission(sheet.entries, true);
  });
  useEffect(() => {
    if (isTimeUp) submitAtDeadline();
  }, [isTimeUp]);

  const submit = useStableCallback(() => queueSubmission(sheet.entries, false));
  if (isTimeUp || submission) {
    return <PendingSubmission attempt={attempt} isTimeUp={isTimeUp} />;
  }
  return (
    <AnswerSheetContext value={sheet}>
      <ExamPages attempt={attempt} paper={paper} onSubmit={submit} />
    </AnswerSheetContext>
  );
}

interface RunningAttemptProps {
  attempt: Attempt;
  /** Undefined while the test is not loaded. */
  paperVersion: number | undefined;
}

export function RunningAttempt({ attempt, paperVersion }: RunningAttemptProps) {
  const query = combineQueries({
    paper: useRunningPaper(attempt.testId, paperVersion),
    progress: useSavedProgress(attempt.testId),
  });
  if (query.data) return <LoadedAttempt attempt={attempt} {...query.data} />;
  return (
    <Screen header={<Header title={attempt.testTitle} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
