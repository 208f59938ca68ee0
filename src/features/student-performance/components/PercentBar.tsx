import { Column, ProgressBar, Row, Text } from "../../../components/ui";
import type { ColorName } from "../../../theme";
import { formatPercent } from "../format";

interface PercentBarProps {
  label: string;
  percent: number;
  color: ColorName;
}

export function PercentBar({ label, percent, color }: PercentBarProps) {
  return (
    <Column gap="xxs">
      <Row>
        <Text isFlexible color="heading">
          {label}
        </Text>
        <Text weight="semibold" color="heading">
          {formatPercent(percent)}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={percent / 100} color={color} />
    </Column>
  );
}
