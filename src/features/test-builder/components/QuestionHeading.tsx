import { getQuestionKind, type Question } from "@tarang/domain/online-tests";
import { isQuestionComplete } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { Column, Pill, Row, Text } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { formatKey } from "./formatKey";

function KeyPill({ question }: { question: Question }) {
  const { t } = useTranslation("testBuilder");
  if (question.isDropped) return <Pill tone="review" label={t("key.dropped")} />;
  if (isQuestionComplete(question))
    return <Pill tone="success" icon="checkmark" label={formatKey(question)} />;
  return (
    <Pill
      tone="warning"
      icon="alert-circle"
      label={t(question.answer ? "question.unfinished" : "key.missing")}
    />
  );
}

/** A question's number, kind and key, at the top of its card. */
export function QuestionHeading({ question, number }: { question: Question; number: number }) {
  const { t } = useTranslation("testBuilder");
  return (
    <Row>
      <Column isFlexible>
        <Text variant="subtitle">{t("question.numbered", { number })}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinDetails(
            t(`kinds.${getQuestionKind(question)}`),
            t("markCount", { count: question.marks }),
          )}
        </Text>
      </Column>
      <Column style={{ maxWidth: "55%" }}>
        <KeyPill question={question} />
      </Column>
    </Row>
  );
}
