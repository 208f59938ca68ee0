import { MAX_OPTION_LENGTH, MIN_OPTION_COUNT, OPTION_LETTERS } from "@tarang/domain/online-tests";
import { removeOption } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { FormulaField } from "../../../components/formula";
import { Chip, Column, IconButton, Row } from "../../../components/ui";
import { describeFieldError } from "../../../i18n";
import type { QuestionFieldsProps } from "./KeyFields";

export function OptionFields({
  question,
  problems,
  onChange,
  isLocked,
}: QuestionFieldsProps & { isLocked: boolean }) {
  const { t } = useTranslation("testBuilder");
  const { options, imageKey } = question;
  if (options === null) return null;
  const canRemove = !isLocked && options.length > MIN_OPTION_COUNT;
  return (
    <Column gap="md">
      {options.map((option, index) => {
        const label = t("question.option", { letter: OPTION_LETTERS[index] });
        return (
          <FormulaField
            key={index}
            isCompact
            label={label}
            placeholder={imageKey ? t("question.inFigure") : undefined}
            maxLength={MAX_OPTION_LENGTH}
            value={option}
            error={option.trim() ? undefined : describeFieldError(problems.options)}
            onChangeText={(text) =>
              onChange({
                options: options.map((other, otherIndex) => (otherIndex === index ? text : other)),
              })
            }
            trailing={
              canRemove && (
                <IconButton
                  variant="plain"
                  icon="close"
                  color="muted"
                  label={t("removeNamed", { name: label })}
                  onPress={() => onChange(removeOption(question, index))}
                />
              )
            }
          />
        );
      })}
      {!isLocked && options.length < OPTION_LETTERS.length && (
        <Row>
          <Chip
            icon="add"
            label={t("question.addOption")}
            onPress={() => onChange({ options: [...options, ""] })}
          />
        </Row>
      )}
    </Column>
  );
}
