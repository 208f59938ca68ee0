import type { QuotedQuestion } from "@tarang/domain/doubts";
import { useTranslation } from "react-i18next";
import { RemoteImage } from "../../../components/attachments";
import { FormulaText } from "../../../components/formula";
import { Card, Pill, Row } from "../../../components/ui";

export function QuotedQuestionCard({ question }: { question: QuotedQuestion }) {
  const { t } = useTranslation("doubts");
  return (
    <Card>
      <Row>
        <Pill icon="document-text-outline" label={t("testQuestion")} />
      </Row>
      {question.text ? <FormulaText text={question.text} /> : null}
      {question.imageKey && <RemoteImage fileKey={question.imageKey} label={t("testQuestion")} />}
    </Card>
  );
}
