import { CODE_LENGTH } from "@tarang/domain/auth";
import { range } from "es-toolkit/math/range";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { Row, Text } from "../../../components/ui";
import { createStyles, radii } from "../../../theme";

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that autofill and pasting fill all of them. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.current,
              hasError && styles.invalid,
            ]}
          >
            <Text variant="titleLarge">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t("code.label")}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
