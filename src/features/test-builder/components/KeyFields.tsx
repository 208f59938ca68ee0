import { answerKeySchema, MAX_ALTERNATIVE_COUNT, type Question } from "@tarang/domain/online-tests";
import type { QuestionProblems } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { Chip, Column, FieldError, IconButton, Row } from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import { KeyInput } from "./KeyInput";
import { NumberField } from "./NumberField";

export interface QuestionFieldsProps {
  question: Question;
  problems: QuestionProblems;
  onChange: (patch: Partial<Question>) => void;
}

function AlternativeKeys({ question, problems, onChange }: QuestionFieldsProps) {
  const { t } = useTranslation("testBuilder");
  const keys = question.alternativeAnswers;
  const error = describeFieldError(problems.alternativeAnswers);
  return (
    <>
      {keys.map((key, index) => {
        const label = t("key.alternative", { number: index + 1 });
        const replaceKey = (...values: string[]) =>
          onChange({
            alternativeAnswers: keys.flatMap((other, otherIndex) =>
              otherIndex === index ? values : other,
            ),
          });
        return (
          <Row key={index} align="flex-end">
            <Column isFlexible>
              <KeyInput
                question={question}
                label={label}
                spokenContext={label}
                value={key}
                onChange={replaceKey}
              />
            </Column>
            <IconButton
              variant="plain"
              icon="close"
              color="muted"
              label={t("removeNamed", { name: label })}
              onPress={() => replaceKey()}
            />
          </Row>
        );
      })}
      {error && <FieldError message={error} />}
    </>
  );
}

/** The key, with its tolerance or range and any further accepted answers. */
export function KeyFields(props: QuestionFieldsProps) {
  const { question, problems, onChange } = props;
  const { t } = useTranslation("testBuilder");
  const { rangeEnd, alternativeAnswers } = question;
  const isNumeric = question.type === "numeric";
  return (
    <Column gap="md">
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <KeyInput
            question={question}
            label={t(rangeEnd === null ? "key.answer" : "key.rangeStart")}
            value={question.answer}
            error={describeFieldError(problems.answer)}
            onChange={(answer) => onChange({ answer })}
          />
        </Column>
        {isNumeric && (
          <Column isFlexible>
            {rangeEnd === null ? (
              <NumberField
                hasNotation
                label={t("key.tolerance")}
                placeholder="0"
                schema={answerKeySchema.shape.tolerance}
                value={question.tolerance}
                onChange={(tolerance) => onChange({ tolerance })}
              />
            ) : (
              <KeyInput
                question={question}
                label={t("key.rangeEnd")}
                value={rangeEnd}
                error={describeFieldError(problems.rangeEnd)}
                onChange={(value) => onChange({ rangeEnd: value })}
              />
            )}
          </Column>
        )}
      </Row>
      <AlternativeKeys {...props} />
      <Row isWrapping>
        {isNumeric && (
          <Chip
            icon="resize-outline"
            label={t("key.useRange")}
            isSelected={rangeEnd !== null}
            onPress={() => onChange({ rangeEnd: rangeEnd === null ? "" : null, tolerance: null })}
          />
        )}
        {alternativeAnswers.length < MAX_ALTERNATIVE_COUNT && (
          <Chip
            icon="add"
            label={t("key.addAlternative")}
            onPress={() => onChange({ alternativeAnswers: [...alternativeAnswers, ""] })}
          />
        )}
      </Row>
    </Column>
  );
}
