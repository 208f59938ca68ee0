import { formatMoney } from "@tarang/domain/common";
import { sumAmounts, type FeeDue, type Receipt } from "@tarang/domain/fees";
import { minBy } from "es-toolkit/array/minBy";
import { useTranslation } from "react-i18next";
import {
  Card,
  EmptyState,
  ListCard,
  ListRow,
  ListSkeleton,
  Pill,
  QueryList,
  QueryView,
  Section,
} from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useOpenDues } from "../hooks/dues";
import { useReceipts } from "../hooks/receipts";
import { formatInstalment } from "../labels";
import { AmountHero } from "./AmountHero";
import { DueRow } from "./DueRow";
import { StatusPanel } from "./StatusPanel";

function isNextInBatch(due: FeeDue, dues: FeeDue[]): boolean {
  const batchDues = dues.filter(({ batchId }) => batchId === due.batchId);
  return minBy(batchDues, ({ instalmentNumber }) => instalmentNumber) === due;
}

function OpenDues({ dues }: { dues: FeeDue[] }) {
  const { t } = useTranslation("fees");
  return (
    <>
      <AmountHero
        label={t("list.owed", { count: dues.length })}
        amount={formatMoney(sumAmounts(dues))}
      />
      <Section title={t("list.toPay")}>
        <ListCard>
          {dues.map((due) => (
            <DueRow key={due.id} due={due} hasPayButton={isNextInBatch(due, dues)} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function ReceiptRow({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const cancelledLabel = receipt.cancelledAt ? t("state.cancelled") : undefined;
  return (
    <ListRow
      icon="receipt-outline"
      tone={cancelledLabel ? "primary" : "success"}
      title={joinDetails(formatMoney(receipt.amountMinor), formatDate(receipt.paidAt))}
      subtitle={joinDetails(formatInstalment(receipt), receipt.batchName)}
      trailing={cancelledLabel && <Pill label={cancelledLabel} />}
      spokenStatus={cancelledLabel}
      onPress={() => navigation.navigate("Receipt", { receiptId: receipt.id })}
    />
  );
}

/** A student's open dues above their receipts. */
export function StudentFeeList({ studentId }: { studentId: string }) {
  const { t } = useTranslation("fees");
  const duesQuery = useOpenDues(studentId);
  const receiptsQuery = useReceipts(studentId);
  const allPaidCard = receiptsQuery.data?.length ? (
    <Card>
      <StatusPanel
        icon="checkmark-circle"
        tone="success"
        title={t("list.allPaid")}
        message={t("list.allPaidMessage")}
      />
    </Card>
  ) : null;
  return (
    <QueryView query={duesQuery} skeleton={<ListSkeleton hasHero />}>
      {(dues) => (
        <QueryList
          query={receiptsQuery}
          header={dues.length > 0 ? <OpenDues dues={dues} /> : allPaidCard}
          getSectionTitle={() => t("list.receipts")}
          renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
          empty={
            dues.length === 0 && (
              <EmptyState
                illustration="magnet"
                title={t("list.emptyTitle")}
                message={t("list.emptyMessage")}
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
