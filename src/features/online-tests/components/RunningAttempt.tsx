import type { Attempt, StartedAttempt } from "@tarang/domain/online-tests";
import { useKeepAwake } from "expo-keep-awake";
import { memo, useCallback, useDeferredValue, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Header, Pill, ProgressBar, QueryView, Screen } from "../../../components/ui";
import { combineQueries } from "../../../lib/query";
import { useStableCallback } from "../../../lib/stableCallback";
import { useAnswerOutbox, useUnsentSubmission } from "../hooks/answerOutbox";
import { useAnswerSheet, useSavedProgress, type AttemptProgress } from "../hooks/answerSheet";
import { useHasPassed } from "../hooks/clock";
import { useLeaveGuard } from "../hooks/leaveGuard";
import { useRunningPaper } from "../hooks/papers";
import { usePendingTests } from "../hooks/tests";
import { AttemptFooter } from "./AttemptFooter";
import { AttemptHeader, LowTimeWarning } from "./AttemptHeader";
import { AttemptSheet, type AttemptSheetState } from "./AttemptSheet";
import { PendingSubmission } from "./PendingSubmission";
import { MarksPills } from "./QuestionCard";
import { QuestionPage } from "./QuestionPage";
import { QuestionStack } from "./QuestionStack";

/** Keeps the list that leads here on the phone, for a restart offline after opening by a link. */
const PendingTestsSubscription = memo(function PendingTestsSubscription() {
  usePendingTests();
  return null;
});

interface ExamPagesProps {
  attempt: Attempt;
  paper: StartedAttempt;
  sheet: ReturnType<typeof useAnswerSheet>;
  onSubmit: () => void;
}

function ExamPages({ attempt, paper, sheet, onSubmit }: ExamPagesProps) {
  const { t } = useTranslation("onlineTests");
  const { question, questionIndex, entry, entries, changeEntry, openQuestion } = sheet;
  const questionCount = paper.questions.length;
  const [sheetState, setSheetState] = useState<AttemptSheetState>({
    isOpen: false,
    page: "palette",
  });
  const openPalette = useCallback(() => setSheetState({ isOpen: true, page: "palette" }), []);
  // Moving between questions renders the question alone: the controls are memoized.
  const changeCurrentEntry = useStableCallback(changeEntry);
  const selectQuestion = useStableCallback(openQuestion);
  const move = useStableCallback((offset: number) => openQuestion(questionIndex + offset));
  const submit = useStableCallback(onSubmit);
  const openSummary = useCallback(() => setSheetState({ isOpen: true, page: "summary" }), []);
  const paletteEntries = useDeferredValue(entries);
  const paletteIndex = useDeferredValue(questionIndex);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLeaveGuard();
  return (
    <Screen
      isBannerHidden
      header={<AttemptHeader attempt={attempt} onOpenPalette={openPalette} />}
      toolbar={
        <>
          <ProgressBar
            label={t("attempt.progress")}
            fraction={(questionIndex + 1) / questionCount}
            height={4}
          />
          <LowTimeWarning deadline={attempt.deadline} />
        </>
      }
    >
      <QuestionPage
        questionIndex={questionIndex}
        questionCount={questionCount}
        marks={
          <>
            {entry.isFlagged && <Pill tone="review" icon="flag" label={t("summary.flagged")} />}
            <MarksPills question={question} negativeMark={paper.negativeMark} />
          </>
        }
      >
        <QuestionStack
          questions={paper.questions}
          entries={entries}
          currentIndex={questionIndex}
          onChange={(value) => changeEntry({ value })}
        />
      </QuestionPage>
      <AttemptFooter
        isFlagged={entry.isFlagged}
        isFirst={questionIndex === 0}
        isLast={questionIndex === questionCount - 1}
        onChange={changeCurrentEntry}
        onMove={move}
        onFinish={openSummary}
      />
      <PendingTestsSubscription />
      <AttemptSheet
        state={sheetState}
        onChangeState={setSheetState}
        questions={paper.questions}
        entries={paletteEntries}
        currentIndex={paletteIndex}
        onSelect={selectQuestion}
        onSubmit={submit}
      />
    </Screen>
  );
}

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

  const submit = () => queueSubmission(sheet.entries, false);
  if (isTimeUp || submission) {
    return <PendingSubmission attempt={attempt} isTimeUp={isTimeUp} />;
  }
  return <ExamPages attempt={attempt} paper={paper} sheet={sheet} onSubmit={submit} />;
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
