import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FormulaText } from "../../../components/formula";
import { Column, Row, Text } from "../../../components/ui";
import { radii, spacing, useColors, type Tone } from "../../../theme";

interface OptionRowProps {
  letter: string;
  text: string;
  /** Highlights the option. */
  tone: Tone | null;
  /** A square letter, as on a checkbox, tells that several options can be chosen. */
  isMultipleCorrect: boolean;
  /** Shown under the text. */
  children?: ReactNode;
}

export function OptionRow({ letter, text, tone, isMultipleCorrect, children }: OptionRowProps) {
  const colors = useColors();
  const frame = tone
    ? { backgroundColor: colors[`${tone}Container`], borderColor: colors[tone] }
    : { backgroundColor: colors.card, borderColor: colors.border };
  const badge = {
    backgroundColor: colors[tone ?? "primaryContainer"],
    borderRadius: isMultipleCorrect ? radii.sm : radii.pill,
  };
  return (
    <Row gap="md" style={[styles.row, frame]}>
      <View style={[styles.badge, badge]}>
        <Text variant="label" color={tone ? "onPrimary" : "primary"}>
          {letter}
        </Text>
      </View>
      <Column isFlexible>
        <FormulaText text={text} variant="bodyLarge" />
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.lg,
  },
  badge: { minWidth: 32, minHeight: 32, alignItems: "center", justifyContent: "center" },
});
