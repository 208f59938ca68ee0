import { OPTION_LETTERS, toggleOption, type QuestionPrompt } from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { Column, Text, Touchable } from "../../../components/ui";
import { playHaptic } from "../../../lib/haptics";
import { NumericInput } from "./NumericInput";
import { OptionRow } from "./OptionRow";

interface AnswerInputProps {
  question: QuestionPrompt;
  /** Option letters or the typed number; empty for no answer. */
  value: string;
  onChange: (value: string) => void;
}

function OptionList({ question, value, onChange }: AnswerInputProps) {
  const { t } = useTranslation("onlineTests");
  const { options, isMultipleCorrect } = question;
  return (
    <Column gap="md" role={isMultipleCorrect ? "group" : "radiogroup"}>
      {isMultipleCorrect && (
        <Text variant="label" color="muted">
          {t("question.chooseAll")}
        </Text>
      )}
      {OPTION_LETTERS.slice(0, options?.length).map((letter, index) => {
        const text = options?.[index] ?? "";
        const isSelected = value.includes(letter);
        return (
          <Touchable
            key={letter}
            role={isMultipleCorrect ? "checkbox" : "radio"}
            label={`${t("question.option", { letter })} ${text}`.trim()}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("selection");
              onChange(toggleOption(value, letter, isMultipleCorrect));
            }}
          >
            <OptionRow
              letter={letter}
              text={text || t("question.option", { letter })}
              tone={isSelected ? "accent" : null}
              isMultipleCorrect={isMultipleCorrect}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

/** A question's options, or the numeric keypad. */
export function AnswerInput(props: AnswerInputProps) {
  return props.question.type === "numeric" ? (
    <NumericInput value={props.value} onChange={props.onChange} />
  ) : (
    <OptionList {...props} />
  );
}
