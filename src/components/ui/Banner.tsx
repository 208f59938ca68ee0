import { StyleSheet } from "react-native";
import { radii, spacing, useColors, type Tone } from "../../theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: Pick<ButtonProps, "label" | "onPress" | "isLoading">;
}

export function Banner({ message, icon, tone = "primary", action }: BannerProps) {
  const colors = useColors();
  return (
    <Row
      gap="md"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} />
      <Row isFlexible isWrapping>
        <Text weight="medium" color={tone} style={styles.message}>
          {message}
        </Text>
        {action && <Button size="small" {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.lg },
  // An action that would leave the message less than this width moves below it.
  message: { flexGrow: 1, flexBasis: 170 },
});
