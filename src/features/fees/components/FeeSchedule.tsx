import { formatMoney } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import { sumAmounts, type Instalment } from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import {
  Column,
  HeroCard,
  ListCard,
  ListRow,
  Section,
  StatRow,
  Text,
} from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { formatInstalment } from "../labels";

/** The batch, its total fee and each instalment, as a student sees them before the first payment. */
export function FeeSchedule({ batch, instalments }: { batch: Batch; instalments: Instalment[] }) {
  const { t } = useTranslation("fees");
  const isFree = instalments.length === 0;
  return (
    <>
      <HeroCard>
        <Column>
          <Text variant="title" color="onHero">
            {batch.courseTitle}
          </Text>
          <Text color="onHeroMuted">{joinDetails(batch.name, batch.teacherName)}</Text>
        </Column>
        <StatRow
          isOnHero
          stats={[
            { label: t("enroll.starts"), value: formatDate(batch.startDate) },
            { label: t("enroll.ends"), value: formatDate(batch.endDate) },
            {
              label: t("enroll.totalFee"),
              value: isFree ? t("free") : formatMoney(sumAmounts(instalments)),
            },
          ]}
        />
      </HeroCard>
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
