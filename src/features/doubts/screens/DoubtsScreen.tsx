import type { DoubtStatus } from "@tarang/domain/doubts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Footer,
  QueryList,
  Screen,
  TabHeader,
  type ButtonProps,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useCurrentBatches } from "../../courses";
import { DoubtRow } from "../components/DoubtRow";
import { NoBatchState, NoMatchState } from "../components/DoubtStates";
import { useOwnDoubts } from "../hooks/doubts";

const FILTERS = [null, "open", "answered", "resolved"] as const;

export function DoubtsScreen() {
  const { t } = useTranslation("doubts");
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<DoubtStatus | null>(null);
  const query = useOwnDoubts(status);
  const hasNoBatch = useCurrentBatches().data?.length === 0;
  const hasDoubts = status !== null || Boolean(query.data?.length);
  const askAction: ButtonProps = {
    label: t("ask"),
    icon: "camera",
    onPress: () => navigation.navigate("NewDoubt", {}),
  };

  function renderEmptyState() {
    if (status !== null) return <NoMatchState onClearFilter={() => setStatus(null)} />;
    if (hasNoBatch) return <NoBatchState />;
    return (
      <EmptyState
        illustration="pendulum"
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
        action={askAction}
      />
    );
  }

  const filters = (
    <ChipRow>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(filter === null ? "all" : `status.${filter}`)}
          isSelected={filter === status}
          onPress={() => setStatus(filter)}
        />
      ))}
    </ChipRow>
  );
  return (
    <Screen header={<TabHeader title={t("title")} />} toolbar={hasDoubts && filters}>
      <QueryList
        query={query}
        renderItem={(doubt) => <DoubtRow doubt={doubt} />}
        empty={renderEmptyState()}
      />
      {hasDoubts && (
        <Footer isPlain>
          <Button {...askAction} />
        </Footer>
      )}
    </Screen>
  );
}
