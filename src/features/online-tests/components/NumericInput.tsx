import {
  formatNumericAnswer,
  MAX_ANSWER_LENGTH,
  parseNumericAnswer,
} from "@tarang/domain/online-tests";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, IconButton, TextField } from "../../../components/ui";
import { NumericKeypad } from "./NumericKeypad";

/** The start of a number, such as `−` or `3×10^`, which is no error yet. */
const UNFINISHED_PATTERN = /^[−-]?\.?$|[/^e][−-]?$/;

interface NumericInputProps {
  value: string;
  onChange: (value: string) => void;
}

/** A number field with the exam's keypad, which can be swapped for the phone's keyboard. */
export function NumericInput({ value, onChange }: NumericInputProps) {
  const { t } = useTranslation("onlineTests");
  const [isKeyboardUsed, setIsKeyboardUsed] = useState(false);
  const number = parseNumericAnswer(value);
  const isUnreadable = number === null && !UNFINISHED_PATTERN.test(value);
  const errorKey = value.includes(",") ? "numeric.ambiguousComma" : "numeric.unreadable";
  return (
    <Column gap="md">
      <TextField
        // A phone reads showSoftInputOnFocus only when the field gains focus.
        key={String(isKeyboardUsed)}
        label={t("numeric.label")}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_ANSWER_LENGTH}
        showSoftInputOnFocus={isKeyboardUsed}
        autoFocus={isKeyboardUsed}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        hint={
          number === null
            ? t("numeric.hint")
            : t("numeric.readAs", { number: formatNumericAnswer(number) })
        }
        error={isUnreadable ? t(errorKey) : undefined}
        trailing={
          <IconButton
            variant="plain"
            color="muted"
            icon={isKeyboardUsed ? "keypad-outline" : "text-outline"}
            label={t(isKeyboardUsed ? "numeric.useKeypad" : "numeric.useKeyboard")}
            onPress={() => setIsKeyboardUsed(!isKeyboardUsed)}
          />
        }
      />
      {!isKeyboardUsed && <NumericKeypad value={value} onChange={onChange} />}
    </Column>
  );
}
