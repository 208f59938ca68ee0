import { sum } from "es-toolkit/math/sum";
import { useTranslation } from "react-i18next";
import { Column, PercentBar, Text } from "../../../components/ui";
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
      {options.map((option, index) => (
        <PercentBar
          key={index}
          label={joinDetails(option, index === chosenIndex && t("poll.yourAnswer"))}
          percent={(100 * (voteCounts[index] ?? 0)) / Math.max(1, totalCount)}
          color="primary"
        />
      ))}
      <Text variant="caption" color="muted">
        {t("poll.votes", { count: totalCount })}
      </Text>
    </Column>
  );
}
