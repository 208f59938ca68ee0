import { formatMarks, getPenalty, type QuestionPrompt } from "@tarang/domain/online-tests";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { RemoteImage } from "../../../components/attachments";
import { FormulaText } from "../../../components/formula";
import { Card, Pill, Row } from "../../../components/ui";

export function QuestionCard({ question }: { question: QuestionPrompt }) {
  const { t } = useTranslation("onlineTests");
  const { text, imageKey } = question;
  return (
    <Card>
      {text.trim() !== "" && <FormulaText text={text} variant="bodyLarge" />}
      {imageKey !== null && (
        <RemoteImage key={imageKey} fileKey={imageKey} label={t("question.figure")} />
      )}
    </Card>
  );
}

const MarkValues = memo(function MarkValues(props: { marks: number; penalty: number }) {
  const { t } = useTranslation("onlineTests");
  const { penalty } = props;
  const marks = formatMarks(props.marks);
  return (
    <Row
      gap="xs"
      accessible
      role="group"
      aria-label={t("question.marking", { marks, penalty: formatMarks(penalty) })}
    >
      <Pill tone="success" label={`+${marks}`} />
      {penalty > 0 && <Pill tone="danger" label={formatMarks(-penalty)} />}
    </Row>
  );
});

interface MarksPillsProps {
  question: Pick<QuestionPrompt, "marks" | "penaltyMarks" | "partialMarks">;
  negativeMark: number;
}

/** What a correct and a wrong answer are worth. Most questions of a paper share these values. */
export function MarksPills({ question, negativeMark }: MarksPillsProps) {
  return <MarkValues marks={question.marks} penalty={getPenalty(question, negativeMark)} />;
}
