import type { Attempt, StartedAttempt } from "@tarang/domain/online-tests";
import { useKeepAwake } from "expo-keep-awake";
import { memo, useDeferredValue, useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Pill, ProgressBar, Screen } from "../../../components/ui";
import { useCurrentSheet } from "../hooks/answerSheet";
import { useLeaveGuard } from "../hooks/leaveGuard";
import { usePendingTests } from "../hooks/tests";
import { AttemptFooter } from "./AttemptFooter";
import { AttemptHeader, LowTimeWarning } from "./AttemptHeader";
import { AttemptSheet, type AttemptSheetState } from "./AttemptSheet";
import { MarksPills } from "./QuestionCard";
import { QuestionPage, QuestionScrollView } from "./QuestionPage";
import { QuestionStack } from "./QuestionStack";

/** Keeps the list that leads here on the phone, for a restart offline after opening by a link. */
function PendingTestsSubscription() {
  usePendingTests();
  return null;
}

function AttemptProgressBar() {
  const { t } = useTranslation("onlineTests");
  const { questionIndex, questionCount } = useCurrentSheet();
  const fraction = (questionIndex + 1) / questionCount;
  return <ProgressBar label={t("attempt.progress")} fraction={fraction} height={4} />;
}

function CurrentQuestion({ paper }: { paper: StartedAttempt }) {
  const { t } = useTranslation("onlineTests");
  const { question, questionIndex, questionCount, entry, entries, changeEntry } = useCurrentSheet();
  return (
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
  );
}

type DeferredAttemptSheetProps = Omit<
  ComponentProps<typeof AttemptSheet>,
  "entries" | "currentIndex" | "onSelect"
>;

/** The palette's tiles follow a move at low priority, after the question is shown. */
function DeferredAttemptSheet(props: DeferredAttemptSheetProps) {
  const sheet = useCurrentSheet();
  const entries = useDeferredValue(sheet.entries);
  const currentIndex = useDeferredValue(sheet.questionIndex);
  return (
    <AttemptSheet
      {...props}
      entries={entries}
      currentIndex={currentIndex}
      onSelect={sheet.openQuestion}
    />
  );
}

interface ExamPagesProps {
  attempt: Attempt;
  paper: StartedAttempt;
  onSubmit: () => void;
}

/** The frame of a running attempt. It does not read the answer sheet, so a move skips it. */
export const ExamPages = memo(function ExamPages({ attempt, paper, onSubmit }: ExamPagesProps) {
  const [sheetState, setSheetState] = useState<AttemptSheetState>({
    isOpen: false,
    page: "palette",
  });
  const openPalette = () => setSheetState({ isOpen: true, page: "palette" });
  const openSummary = () => setSheetState({ isOpen: true, page: "summary" });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLeaveGuard();
  return (
    <Screen
      isBannerHidden
      header={<AttemptHeader attempt={attempt} onOpenPalette={openPalette} />}
      toolbar={
        <>
          <AttemptProgressBar />
          <LowTimeWarning deadline={attempt.deadline} />
        </>
      }
    >
      <QuestionScrollView>
        <CurrentQuestion paper={paper} />
      </QuestionScrollView>
      <AttemptFooter onFinish={openSummary} />
      <PendingTestsSubscription />
      <DeferredAttemptSheet
        state={sheetState}
        onChangeState={setSheetState}
        questions={paper.questions}
        onSubmit={onSubmit}
      />
    </Screen>
  );
});
