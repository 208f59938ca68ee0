import {
  formatMarks,
  getPenalty,
  MAX_QUESTION_MARKS,
  questionFieldsSchema,
} from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { Column, Row } from "../../../components/ui";
import type { QuestionFieldsProps } from "./KeyFields";
import { NumberField } from "./NumberField";

const { shape } = questionFieldsSchema;

export function MarkingFields({
  question,
  onChange,
  negativeMark,
}: Omit<QuestionFieldsProps, "problems"> & { negativeMark: number }) {
  const { t } = useTranslation("testBuilder");
  const invalidMessage = t("question.marksInvalid", { limit: MAX_QUESTION_MARKS });
  return (
    <Column gap="md">
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <NumberField
            label={t("question.marks")}
            schema={shape.marks}
            invalidMessage={invalidMessage}
            value={question.marks}
            onChange={(marks) => onChange({ marks })}
          />
        </Column>
        <Column isFlexible>
          <NumberField
            label={t("question.penalty")}
            placeholder={formatMarks(getPenalty({ ...question, penaltyMarks: null }, negativeMark))}
            schema={shape.penaltyMarks}
            invalidMessage={invalidMessage}
            value={question.penaltyMarks}
            onChange={(penaltyMarks) => onChange({ penaltyMarks })}
          />
        </Column>
      </Row>
      {question.isMultipleCorrect && (
        <NumberField
          label={t("question.partial")}
          hint={t("question.partialHint")}
          schema={shape.partialMarks}
          invalidMessage={invalidMessage}
          value={question.partialMarks}
          onChange={(partialMarks) => onChange({ partialMarks })}
        />
      )}
    </Column>
  );
}
