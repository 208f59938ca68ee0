import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Header,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Section,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { useAccount } from "../../auth";
import { useTeacherBatches } from "../../courses";
import { PaymentQueue } from "../components/PaymentQueue";
import { TotalsHero } from "../components/TotalsHero";
import { UpiIdRow } from "../components/UpiIdRow";
import { usePaymentQueue, useUpiAccount } from "../hooks/payments";
import { useFeeTotals } from "../hooks/totals";

export function FeesOverviewScreen() {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const query = combineQueries({
    totals: useFeeTotals(),
    queue: usePaymentQueue(),
    upiAccount: useUpiAccount(useAccount().userId),
    batches: useTeacherBatches(),
  });
  return (
    <Screen header={<Header title={t("title")} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
        {({ totals, queue, upiAccount, batches }) => (
          <ScrollContent onRefresh={query.refetch}>
            <TotalsHero totals={totals} />
            <UpiIdRow upiId={upiAccount?.upiId ?? null} />
            <PaymentQueue {...queue} />
            {batches.length === 0 ? (
              <EmptyState
                illustration="magnet"
                title={t("overview.emptyTitle")}
                message={t("overview.emptyMessage")}
              />
            ) : (
              <Section title={t("overview.batches")}>
                <ListCard>
                  {batches.map(({ id, name, courseTitle }) => (
                    <ListRow
                      key={id}
                      icon="people-outline"
                      title={name}
                      subtitle={courseTitle}
                      onPress={() => navigation.navigate("BatchFees", { batchId: id })}
                    />
                  ))}
                </ListCard>
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
