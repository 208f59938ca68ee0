import type { ReactNode } from "react";
import { spacing } from "../../theme";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="md" style={{ marginTop: spacing.xs }}>
      <Row>
        <Text isFlexible role="heading" variant="titleSmall">
          {title}
        </Text>
        {action && (
          <Touchable label={`${action.label}: ${title}`} onPress={action.onPress} hitSlop={14}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}
