import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { useCurrentBatches } from "../../courses";
import { Leaderboards } from "../components/Leaderboards";

export function LeaderboardScreen({ route }: ScreenProps<"Leaderboard">) {
  const { batchId, testId } = route.params;
  const { t } = useTranslation("studentPerformance");
  const batch = useCurrentBatches().data?.find(({ id }) => id === batchId);
  return (
    <Screen header={<Header title={t("leaderboard.title")} subtitle={batch?.name} />}>
      <Leaderboards batchId={batchId} initialTestId={testId} />
    </Screen>
  );
}
