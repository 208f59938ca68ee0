import { formatMoney } from "@tarang/domain/common";
import { isOverdue, type FeeDue } from "@tarang/domain/fees";
import { compact } from "es-toolkit/array/compact";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  ChoiceCard,
  Column,
  Footer,
  Pill,
  Row,
  ScrollContent,
  Section,
  Text,
} from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { formatInstalment } from "../labels";
import { AmountHero } from "./AmountHero";

const METHOD_ICONS = {
  online: "card-outline",
  upi: "phone-portrait-outline",
  cash: "cash-outline",
} as const;
type Method = keyof typeof METHOD_ICONS;

interface PaymentOptionsProps {
  due: FeeDue;
  hasGateway: boolean;
  hasUpi: boolean;
  /** The last checkout paid an amount that the teacher has changed since. */
  needsRefund: boolean;
  isCheckoutOpen: boolean;
  onCheckout: () => void;
}

function DueHero({ due }: { due: FeeDue }) {
  const { t } = useTranslation("fees");
  const { role } = useAccount();
  const now = useServerNow();
  return (
    <AmountHero
      label={joinDetails(role === "parent" && due.studentName, formatInstalment(due))}
      amount={formatMoney(due.amountMinor)}
      detail={joinDetails(due.courseTitle, due.batchName)}
    >
      <Row isWrapping>
        <Pill
          tone="hero"
          icon="calendar-outline"
          label={t("due.dueOn", { date: formatDate(due.dueDate) })}
        />
        {isOverdue(due, now) && <Pill tone="alert" label={t("state.overdue")} />}
        {due.discountMinor > 0 && (
          <Pill
            tone="hero"
            icon="pricetag-outline"
            label={t("due.discount", { amount: formatMoney(due.discountMinor) })}
          />
        )}
      </Row>
    </AmountHero>
  );
}

export function PaymentOptions({
  due,
  hasGateway,
  hasUpi,
  needsRefund,
  isCheckoutOpen,
  onCheckout,
}: PaymentOptionsProps) {
  const { t } = useTranslation(["fees", "common"]);
  const navigation = useAppNavigation();
  const methods = compact<Method | false>([hasGateway && "online", hasUpi && "upi", "cash"]);
  const [choice, setChoice] = useState<Method>();
  const method = methods.find((candidate) => candidate === choice) ?? methods[0];
  return (
    <>
      <ScrollContent>
        <DueHero due={due} />
        {needsRefund && (
          <Banner tone="warning" icon="return-down-back-outline" message={t("pay.refundDue")} />
        )}
        {due.status === "failed" && (
          <Banner tone="danger" icon="alert-circle-outline" message={t("pay.failed")} />
        )}
        <Section title={t("pay.chooseMethod")}>
          <Column gap="sm" role="radiogroup" aria-label={t("pay.chooseMethod")}>
            {methods.map((option) => (
              <ChoiceCard
                key={option}
                icon={METHOD_ICONS[option]}
                title={t(`pay.${option}`)}
                subtitle={t(`pay.${option}Hint`)}
                isSelected={option === method}
                onPress={() => setChoice(option)}
              />
            ))}
          </Column>
        </Section>
        {method === "cash" && (
          <Banner icon="information-circle-outline" message={t("pay.cashNote")} />
        )}
      </ScrollContent>
      <Footer>
        {method === "online" && (
          <>
            <Button
              icon="lock-closed"
              label={t("pay.submit", { amount: formatMoney(due.amountMinor) })}
              isLoading={isCheckoutOpen}
              onPress={onCheckout}
            />
            <Text variant="caption" color="muted" align="center">
              {t("pay.secure")}
            </Text>
          </>
        )}
        {method === "upi" && (
          <Button
            label={t("common:continue")}
            onPress={() => navigation.navigate("PayByUpi", { feeDueId: due.id })}
          />
        )}
        {method === "cash" && (
          <Button
            variant="secondary"
            label={t("common:done")}
            onPress={() => navigation.goBack()}
          />
        )}
      </Footer>
    </>
  );
}
