import { sum } from "es-toolkit/math/sum";
import { useTranslation } from "react-i18next";
import { Column, ProgressBar, Row, Text } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";

interface PollResultsProps {
  options: string[];
  voteCounts: number[];
  chosenIndex?: number | null;
}

export function PollResults({ options, voteCounts, chosenIndex }: PollResultsProps) {
  const { t } = useTranslation("liveClass");
  const totalCount = sum(voteCounts);
  return (
    <Column gap="sm">
      {options.map((option, index) => {
        const fraction = (voteCounts[index] ?? 0) / Math.max(1, totalCount);
        return (
          <Column key={index} gap="xs">
            <Row>
              <Text isFlexible>
                {joinDetails(option, index === chosenIndex && t("poll.yourAnswer"))}
              </Text>
              <Text variant="label" color="heading">{`${Math.round(fraction * 100)}%`}</Text>
            </Row>
            <ProgressBar label={option} fraction={fraction} color="primary" />
          </Column>
        );
      })}
      <Text variant="caption" color="muted">
        {t("poll.votes", { count: totalCount })}
      </Text>
    </Column>
  );
}
