import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { createStyles, radii, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text isFlexible variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** A label above any control, with its hint or its error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="label" color="heading">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface FieldButtonProps {
  label: string;
  text: string;
  icon?: IconName;
  onPress: () => void;
  isPlaceholder?: boolean;
  hasError?: boolean;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  onPress,
  isPlaceholder,
  hasError,
}: FieldButtonProps) {
  const styles = useFieldStyles();
  return (
    <Touchable
      label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.box, hasError && styles.invalid]}
    >
      <Text
        isFlexible
        variant="bodyLarge"
        color={isPlaceholder ? "muted" : "text"}
        numberOfLines={1}
      >
        {text}
      </Text>
      {icon && <Icon name={icon} size={18} color="muted" />}
    </Touchable>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
