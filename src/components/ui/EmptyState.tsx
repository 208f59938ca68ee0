import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Button, type ButtonProps } from "./Button";
import { Illustration, type IllustrationName } from "./Illustration";
import { Column } from "./Layout";
import { Text } from "./Text";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="titleSmall" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  text: { maxWidth: 320 },
  action: { minWidth: 220 },
});
