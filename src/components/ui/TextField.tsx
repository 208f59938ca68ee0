import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import {
  createStyles,
  MAX_FONT_SCALE,
  spacing,
  typography,
  useColors,
  useIsDark,
} from "../../theme";
import { Field, useFieldStyles, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface InputBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A text input without a visible label, for a composer or a table cell. */
export function InputBox({ label, leading, trailing, hasError, style, ...input }: InputBoxProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[fieldStyles.box, isFocused && fieldStyles.focused, hasError && fieldStyles.invalid]}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? "dark" : "light"}
        textAlignVertical={input.multiline ? "top" : "center"}
        {...input}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, "leading" | "hasError"> {
  /** Fixed text before the value, such as `+91` or `₹`. */
  prefix?: string;
}

export function TextField({ hint, error, prefix, style, ...input }: TextFieldProps) {
  const styles = useStyles();
  return (
    <Field label={input.label} hint={hint} error={error}>
      <InputBox
        {...input}
        hasError={Boolean(error)}
        leading={prefix ? <Text variant="subtitle">{prefix}</Text> : null}
        style={[input.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      leading={<Icon name="search-outline" color="muted" />}
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="muted"
            label={t("clear")}
            onPress={() => onChangeText("")}
          />
        ) : null
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    color: colors.text,
    // A line height would misplace the text of a single-line input on iOS.
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 240 },
}));
