import {
  formatNumericAnswer,
  OPTION_LETTERS,
  parseNumericAnswer,
  toggleOption,
  type Question,
} from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { Field, Row, TextField, type FieldProps } from "../../../components/ui";
import { LetterToggle } from "./LetterToggle";
import { NOTATION_INPUT_PROPS } from "./notationInput";

const MAX_NUMERIC_KEY_LENGTH = 110;

interface KeyInputProps extends FieldProps {
  question: Question;
  value: string;
  onChange: (value: string) => void;
  spokenContext?: string;
}

/** One key of `question`: a row of option letters, or a number. */
export function KeyInput({ question, value, onChange, spokenContext, ...field }: KeyInputProps) {
  const { t } = useTranslation("testBuilder");
  if (question.options === null) {
    const decimal = parseNumericAnswer(value);
    const isRewritten = decimal !== null && decimal !== value;
    return (
      <TextField
        {...field}
        {...NOTATION_INPUT_PROPS}
        maxLength={MAX_NUMERIC_KEY_LENGTH}
        value={value}
        onChangeText={onChange}
        hint={isRewritten ? t("key.readAs", { value: formatNumericAnswer(decimal) }) : field.hint}
      />
    );
  }
  return (
    <Field {...field}>
      <Row isWrapping>
        {OPTION_LETTERS.slice(0, question.options.length).map((letter) => (
          <LetterToggle
            key={letter}
            letter={letter}
            spokenContext={spokenContext}
            isCorrect={value.includes(letter)}
            onPress={() => onChange(toggleOption(value, letter, question.isMultipleCorrect))}
          />
        ))}
      </Row>
    </Field>
  );
}
