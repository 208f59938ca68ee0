import { formatPercent } from "../../lib/format";
import type { ColorName } from "../../theme";
import { Column, Row } from "./Layout";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

interface PercentBarProps {
  label: string;
  percent: number;
  color: ColorName;
}

/** A bar under its label and its figure. */
export function PercentBar({ label, percent, color }: PercentBarProps) {
  return (
    <Column gap="xs">
      <Row>
        <Text isFlexible>{label}</Text>
        <Text variant="label" color="heading">
          {formatPercent(percent)}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={percent / 100} color={color} />
    </Column>
  );
}
