import { StyleSheet } from "react-native";
import { Column, IconTile, Text, type IconName } from "../../../components/ui";
import { spacing, type Tone } from "../../../theme";

interface StatusPanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Centres it in the remaining space of the screen. */
  isFlexible?: boolean;
}

export function StatusPanel({ icon, tone, title, message, isFlexible }: StatusPanelProps) {
  return (
    <Column
      aria-live="polite"
      align="center"
      justify="center"
      gap="lg"
      style={[styles.panel, isFlexible && styles.flexible]}
    >
      <IconTile name={icon} tone={tone} size={isFlexible ? 88 : 56} />
      <Column gap="xs">
        <Text role="heading" variant="titleLarge" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.sm },
  flexible: { flexGrow: 1 },
});
