import { formatMoney } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import { sumAmounts, type Instalment } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Pill, Row, Section, Text } from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { useCourseLabels } from "../../courses";
import { formatInstalment } from "../labels";
import { AmountHero } from "./AmountHero";

/** The batch, its total fee and each instalment, as a student sees them before the first payment. */
export function FeeSchedule({ batch, instalments }: { batch: Batch; instalments: Instalment[] }) {
  const { t } = useTranslation("fees");
  const { formatBatchDates } = useCourseLabels();
  const isFree = instalments.length === 0;
  return (
    <>
      <AmountHero
        label={t("enroll.totalFee")}
        amount={isFree ? t("free") : formatMoney(sumAmounts(instalments))}
        detail={joinDetails(batch.courseTitle, batch.name)}
      >
        <Row isWrapping>
          <Pill tone="hero" icon="calendar-outline" label={formatBatchDates(batch)} />
          <Pill tone="hero" icon="person-outline" label={batch.teacherName} />
        </Row>
      </AmountHero>
      {!isFree && (
        <Section title={t("enroll.plan")}>
          <ListCard>
            {instalments.map(({ amountMinor, dueDate }, index) => (
              <ListRow
                key={index}
                icon={index === 0 ? "wallet-outline" : "calendar-outline"}
                tone={index === 0 ? "warning" : "primary"}
                title={formatInstalment({
                  instalmentNumber: index + 1,
                  instalmentCount: instalments.length,
                })}
                subtitle={
                  index === 0 ? t("enroll.payNow") : t("due.dueOn", { date: formatDate(dueDate) })
                }
                trailing={<Text variant="subtitle">{formatMoney(amountMinor)}</Text>}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Text variant="caption" color="muted">
        {t(isFree ? "enroll.freeNote" : "enroll.paidNote")}
      </Text>
    </>
  );
}
