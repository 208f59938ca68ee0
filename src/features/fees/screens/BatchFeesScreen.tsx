import { formatMoney } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import { getDueState, remindUnpaidContract, type FeeDue } from "@tarang/domain/fees";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionMenu,
  Avatar,
  Button,
  Column,
  EmptyState,
  Footer,
  Header,
  ListRow,
  ListSkeleton,
  QueryList,
  QueryView,
  Screen,
  SegmentedControl,
  Text,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useBatch } from "../../courses";
import { DueStatePill } from "../components/DueStatePill";
import { PaymentQueue } from "../components/PaymentQueue";
import { TotalsHero } from "../components/TotalsHero";
import { useBatchDues, type DueFilter } from "../hooks/dues";
import { useExportDues } from "../hooks/exports";
import { usePaymentQueue } from "../hooks/payments";
import { useFeeAction, useFeeTotals } from "../hooks/totals";
import { formatDueDetail, formatPersonName } from "../labels";

const FILTERS: DueFilter[] = ["open", "overdue", "settled"];

function BatchDueRow({ due }: { due: FeeDue }) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const { batchId, studentId, studentName } = due;
  const name = formatPersonName(studentName);
  const amount = formatMoney(due.amountMinor);
  const state = getDueState(due, getServerNow());
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatDueDetail(due)}
      spokenStatus={joinDetails(amount, t(`state.${state}`))}
      trailing={
        <Column align="flex-end" gap="xxs">
          <Text variant="subtitle">{amount}</Text>
          <DueStatePill state={state} />
        </Column>
      }
      onPress={
        studentName ? () => navigation.navigate("StudentFees", { batchId, studentId }) : undefined
      }
    />
  );
}

function BatchFeesMenu({ batch }: { batch: Batch }) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const exportDues = useExportDues();
  return (
    <ActionMenu
      title={batch.name}
      actions={[
        {
          icon: "calendar-outline",
          label: t("plan.title"),
          onPress: () => navigation.navigate("FeePlan", { batchId: batch.id }),
        },
        {
          icon: "download-outline",
          label: t("batch.export"),
          onPress: () => exportDues.mutate(batch),
        },
      ]}
    />
  );
}

function RemindButton({ batchId }: { batchId: string }) {
  const { t } = useTranslation("fees");
  const confirm = useConfirm();
  const remind = useFeeAction(remindUnpaidContract, ({ studentCount }) =>
    studentCount > 0 ? t("batch.reminded", { count: studentCount }) : t("batch.noneToRemind"),
  );

  async function confirmReminder() {
    const isConfirmed = await confirm({
      title: t("batch.remindTitle"),
      message: t("batch.remindMessage"),
      confirmLabel: t("batch.remindConfirm"),
    });
    if (isConfirmed) remind.mutate({ batchId });
  }

  return (
    <Button
      icon="notifications-outline"
      label={t("batch.remind")}
      isLoading={remind.isPending}
      onPress={confirmReminder}
    />
  );
}

export function BatchFeesScreen({ route }: ScreenProps<"BatchFees">) {
  const { t } = useTranslation("fees");
  const { batchId } = route.params;
  const [filter, setFilter] = useState<DueFilter>("open");
  const batch = useBatch(batchId).data;
  const summaryQuery = combineQueries({
    totals: useFeeTotals(batchId),
    queue: usePaymentQueue({ batchId }),
  });
  const duesQuery = useBatchDues(batchId, filter);
  const refetch = () => Promise.all([summaryQuery.refetch(), duesQuery.refetch()]);
  return (
    <Screen
      header={
        <Header
          title={t("title")}
          subtitle={batch?.name}
          action={batch && <BatchFeesMenu batch={batch} />}
        />
      }
      toolbar={
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`batch.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryView query={summaryQuery} skeleton={<ListSkeleton hasHero />}>
        {({ totals, queue }) => (
          <>
            <QueryList
              query={{ ...duesQuery, refetch }}
              header={
                <>
                  <TotalsHero totals={totals} />
                  {filter === "open" && <PaymentQueue {...queue} />}
                </>
              }
              getSectionTitle={() => t(`batch.filter.${filter}`)}
              renderItem={(due) => <BatchDueRow due={due} />}
              empty={
                <EmptyState
                  illustration="magnet"
                  title={t(`batch.emptyTitle.${filter}`)}
                  message={t(`batch.emptyMessage.${filter}`)}
                />
              }
            />
            {filter !== "settled" && totals.openCount > 0 && (
              <Footer>
                <RemindButton batchId={batchId} />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
