import { isMistake, normalizeAnswer, scoreAnswer } from "@tarang/domain/online-tests";
import type { PracticeItem } from "@tarang/domain/student-performance";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Column,
  Footer,
  ProgressBar,
  Row,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { describeError } from "../../../i18n";
import { joinDetails } from "../../../lib/format";
import { playHaptic } from "../../../lib/haptics";
import { AnswerInput, QuestionCard, SolutionView } from "../../online-tests";
import { useRecordPracticeAnswer } from "../hooks/practice";

const VERDICT_STYLES = {
  correct: { tone: "success", icon: "checkmark-circle-outline" },
  incorrect: { tone: "danger", icon: "close-circle-outline" },
  revealed: { tone: "primary", icon: "bulb-outline" },
} as const;

interface PracticeQuestionProps {
  item: PracticeItem;
  position: number;
  total: number;
  onNext: (isSolved: boolean) => void;
}

/** One question: the student answers or gives up, and then sees the solution. */
export function PracticeQuestion({ item, position, total, onNext }: PracticeQuestionProps) {
  const { question, testId, testTitle } = item;
  const { t } = useTranslation(["studentPerformance", "common"]);
  const recordAnswer = useRecordPracticeAnswer();
  const [value, setValue] = useState("");
  const [verdict, setVerdict] = useState<keyof typeof VERDICT_STYLES | null>(null);
  const hasAnswer = normalizeAnswer(question, value) !== null;
  const positionText = t("practice.position", { position, total });
  const saveAnswer = () => recordAnswer.mutate({ testId, questionId: question.id, value });

  function checkAnswer() {
    const isCorrect = !isMistake(scoreAnswer(question, value, 0));
    playHaptic(isCorrect ? "success" : "error");
    setVerdict(isCorrect ? "correct" : "incorrect");
    if (isCorrect) saveAnswer();
  }

  return (
    <>
      <ScrollContent>
        <ProgressBar label={positionText} fraction={position / total} height={4} />
        <Column>
          <Text role="heading" variant="subtitle">
            {positionText}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(testTitle, question.chapter)}
          </Text>
        </Column>
        <QuestionCard question={question} />
        {verdict === null ? (
          <AnswerInput question={question} value={value} onChange={setValue} />
        ) : (
          <SolutionView question={question} value={verdict === "revealed" ? "" : value} />
        )}
      </ScrollContent>
      <Footer>
        {recordAnswer.error ? (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={describeError(recordAnswer.error)}
            action={{ label: t("common:retry"), onPress: saveAnswer }}
          />
        ) : (
          verdict && <Banner {...VERDICT_STYLES[verdict]} message={t(`practice.${verdict}`)} />
        )}
        {verdict === null ? (
          <Row>
            <Button
              isFlexible
              variant="secondary"
              label={t("practice.reveal")}
              onPress={() => setVerdict("revealed")}
            />
            <Button
              isFlexible
              label={t(hasAnswer ? "practice.check" : "practice.answerFirst")}
              isDisabled={!hasAnswer}
              onPress={checkAnswer}
            />
          </Row>
        ) : (
          <Button
            label={t(position < total ? "practice.next" : "practice.finish")}
            isLoading={recordAnswer.isPending}
            onPress={() => onNext(recordAnswer.isSuccess)}
          />
        )}
      </Footer>
    </>
  );
}
