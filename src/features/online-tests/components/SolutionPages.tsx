import {
  formatMarks,
  OPTION_LETTERS,
  scoreAnswer,
  type Attempt,
  type Question,
  type QuestionResult,
} from "@tarang/domain/online-tests";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Footer,
  Header,
  IconButton,
  Pill,
  Row,
  Screen,
  Sheet,
} from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useActiveEnrollments } from "../../courses";
import { QuestionCard } from "./QuestionCard";
import { QuestionPage, QuestionScrollView } from "./QuestionPage";
import { QuestionPalette } from "./QuestionPalette";
import { SolutionView } from "./SolutionView";
import { OUTCOME_STYLES } from "./tileStyles";

function OutcomePill({ result: { outcome, marks } }: { result: QuestionResult }) {
  const { t } = useTranslation("onlineTests");
  const { tone, icon } = OUTCOME_STYLES[outcome];
  const signedMarks = `${marks > 0 ? "+" : ""}${formatMarks(marks)}`;
  const label = joinDetails(t(`outcomes.${outcome}`), marks !== 0 && signedMarks);
  return <Pill tone={tone} icon={icon ?? undefined} label={label} />;
}

function formatQuestionForDoubt({ text, options }: Question): string {
  const optionLines = (options ?? []).flatMap((option, index) =>
    option === "" ? [] : `(${OPTION_LETTERS[index]}) ${option}`,
  );
  return [text, ...optionLines].join("\n").trim();
}

function AskDoubtButton({ batchId, question }: { batchId: string; question: Question }) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const enrollments = useActiveEnrollments(useAccount().userId);
  if (!enrollments.data?.some((enrollment) => enrollment.batchId === batchId)) return null;
  return (
    <Button
      variant="secondary"
      label={t("solution.askDoubt")}
      onPress={() =>
        navigation.navigate("NewDoubt", {
          batchId,
          chapter: question.chapter ?? undefined,
          question: { text: formatQuestionForDoubt(question), imageKey: question.imageKey },
        })
      }
    />
  );
}

interface SolutionPagesProps {
  title: string;
  batchId: string;
  questions: Question[];
  /** Null for a test that the student missed. */
  attempt: Attempt | null;
}

export function SolutionPages({ title, batchId, questions, attempt }: SolutionPagesProps) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const [index, setIndex] = useState(0);
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const results = attempt?.results ?? questions.map((question) => scoreAnswer(question, "", 0));
  const [question, result] = [questions[index], results[index]];
  if (!question || !result) throw new RangeError(`index ${index} is outside the paper`);
  const answer = attempt?.answers.find(({ questionId }) => questionId === question.id);
  const isLast = index === questions.length - 1;
  const paletteButton = (
    <IconButton
      icon="grid-outline"
      label={t("palette.title")}
      onPress={() => setIsPaletteOpen(true)}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={question.chapter ?? t("solution.screenTitle")}
          action={paletteButton}
        />
      }
    >
      <QuestionScrollView>
        <QuestionPage
          questionIndex={index}
          questionCount={questions.length}
          marks={attempt && <OutcomePill result={result} />}
        >
          <QuestionCard question={question} />
          <SolutionView question={question} value={answer?.value ?? ""} />
        </QuestionPage>
      </QuestionScrollView>
      <Footer>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t("question.previous")}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <AskDoubtButton batchId={batchId} question={question} />
          <Button
            isFlexible
            label={t(isLast ? "solution.done" : "question.next")}
            onPress={() => (isLast ? navigation.goBack() : setIndex(index + 1))}
          />
        </Row>
      </Footer>
      <Sheet
        isOpen={isPaletteOpen}
        title={t("palette.title")}
        onClose={() => setIsPaletteOpen(false)}
      >
        <QuestionPalette
          states={results.map(({ outcome }) => outcome)}
          tileStyles={OUTCOME_STYLES}
          getStateName={(outcome) => t(`outcomes.${outcome}`).toLowerCase()}
          currentIndex={index}
          onSelect={(selectedIndex) => {
            setIndex(selectedIndex);
            setIsPaletteOpen(false);
          }}
        />
      </Sheet>
    </Screen>
  );
}
