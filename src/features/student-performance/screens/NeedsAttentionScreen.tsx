import { useTranslation } from "react-i18next";
import { EmptyState, Header, QueryList, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { AttentionRow } from "../components/AttentionRow";
import { useAttentionFlags } from "../hooks/attention";

export function NeedsAttentionScreen({ route }: ScreenProps<"NeedsAttention">) {
  const { t } = useTranslation("studentPerformance");
  const query = useAttentionFlags(route.params?.batchId);
  return (
    <Screen header={<Header title={t("attention.title")} />}>
      <QueryList
        query={query}
        renderItem={(flag) => <AttentionRow flag={flag} hasBatchName />}
        empty={
          <EmptyState
            illustration="orbit"
            title={t("attention.emptyTitle")}
            message={t("attention.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
