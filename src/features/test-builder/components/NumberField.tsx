import { parseNumericAnswer } from "@tarang/domain/online-tests";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { TextField, type FieldProps } from "../../../components/ui";
import { useReportInvalidField } from "../hooks/invalidFields";
import { NOTATION_INPUT_PROPS } from "./notationInput";

interface NumberFieldProps<Value> extends FieldProps {
  schema: z.ZodType<Value>;
  value: Value;
  /** Called only with a value that `schema` accepts. Empty text is null. */
  onChange: (value: Value) => void;
  /** The error for any other text. */
  invalidMessage?: string;
  placeholder?: string;
  /** Shows a keyboard on which a fraction or an exponent can be typed. */
  hasNotation?: boolean;
}

export function NumberField<Value extends number | null>(props: NumberFieldProps<Value>) {
  const { schema, value, onChange, invalidMessage, hasNotation, ...field } = props;
  const { t } = useTranslation();
  // The typed text stands for `value` only until that is changed from outside, as by a preset.
  const [typed, setTyped] = useState<{ text: string; value: Value; isValid: boolean } | null>(null);
  const current = typed?.value === value ? typed : null;
  const isInvalid = current?.isValid === false;
  useReportInvalidField(isInvalid);

  function changeText(text: string) {
    const result = schema.safeParse(
      text.trim() === "" ? null : Number(parseNumericAnswer(text) ?? NaN),
    );
    setTyped({ text, value: result.success ? result.data : value, isValid: result.success });
    if (result.success) onChange(result.data);
  }

  return (
    <TextField
      {...field}
      keyboardType="decimal-pad"
      {...(hasNotation && NOTATION_INPUT_PROPS)}
      maxLength={24}
      value={current?.text ?? String(value ?? "")}
      onChangeText={changeText}
      error={isInvalid ? (invalidMessage ?? t("field.invalid")) : undefined}
    />
  );
}
