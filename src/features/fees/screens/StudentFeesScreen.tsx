import { COLLECTED_STATUSES, isOverdue, sumAmounts, type FeeDue } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Header,
  ListCard,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  Text,
} from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useRosterEntry } from "../../courses";
import { ManagedDueRow } from "../components/ManagedDueRow";
import { PaymentQueue } from "../components/PaymentQueue";
import { TotalsHero } from "../components/TotalsHero";
import { useEnrollmentDues } from "../hooks/dues";
import { usePaymentQueue } from "../hooks/payments";

function sumTotals(dues: FeeDue[]) {
  return {
    collectedMinor: sumAmounts(dues.filter(({ status }) => COLLECTED_STATUSES.includes(status))),
    openMinor: sumAmounts(dues.filter(({ isOpen }) => isOpen)),
    overdueMinor: sumAmounts(dues.filter((due) => isOverdue(due, getServerNow()))),
  };
}

/** One student's instalments in one batch, for the teacher. */
export function StudentFeesScreen({ route }: ScreenProps<"StudentFees">) {
  const { t } = useTranslation("fees");
  const { batchId, studentId } = route.params;
  const enrollment = useRosterEntry(batchId, studentId).data;
  const query = combineQueries({
    dues: useEnrollmentDues(batchId, studentId),
    queue: usePaymentQueue({ studentId }),
  });
  return (
    <Screen
      header={
        <Header title={enrollment?.studentName ?? t("title")} subtitle={enrollment?.batchName} />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={3} />}>
        {({ dues, queue }) => (
          <ScrollContent>
            {dues.length > 0 && <TotalsHero totals={sumTotals(dues)} />}
            <PaymentQueue {...queue} />
            {dues.length === 0 ? (
              <EmptyState
                illustration="magnet"
                title={t("student.emptyTitle")}
                message={t("student.emptyMessage")}
              />
            ) : (
              <Section title={t("student.instalments")}>
                <ListCard>
                  {dues.map((due) => (
                    <ManagedDueRow key={due.id} due={due} />
                  ))}
                </ListCard>
                <Text variant="caption" color="muted">
                  {t(enrollment?.removedAt ? "student.removedHint" : "student.hint")}
                </Text>
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
