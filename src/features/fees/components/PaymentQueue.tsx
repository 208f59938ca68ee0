import { formatMoney } from "@tarang/domain/common";
import { markRefundedContract, reviewUpiClaimContract, type Payment } from "@tarang/domain/fees";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Button, Card, Column, Row, Section, Text } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { formatDate, joinDetails } from "../../../lib/format";
import { useFeeAction } from "../hooks/totals";
import { formatPersonName } from "../labels";

function PaymentCard({
  payment,
  note,
  children,
}: {
  payment: Payment;
  note: string;
  children: ReactNode;
}) {
  const name = formatPersonName(payment.studentName);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column isFlexible>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(payment.batchName, formatDate(payment.createdAt))}
          </Text>
        </Column>
        <Text variant="titleSmall">{formatMoney(payment.amountMinor)}</Text>
      </Row>
      <Text selectable>{note}</Text>
      <Row align="stretch">{children}</Row>
    </Card>
  );
}

function ClaimCard({ payment }: { payment: Payment }) {
  const { t } = useTranslation("fees");
  const confirm = useConfirm();
  const review = useFeeAction(reviewUpiClaimContract, ({ status, refundStatus }) => {
    if (status === "failed") return t("queue.rejected");
    return t(refundStatus ? "queue.confirmedForRefund" : "queue.confirmed");
  });

  async function rejectClaim() {
    const isConfirmed = await confirm({
      title: t("queue.rejectTitle", { amount: formatMoney(payment.amountMinor) }),
      message: t("queue.rejectMessage"),
      confirmLabel: t("queue.notReceived"),
      isDestructive: true,
    });
    if (isConfirmed) review.mutate({ paymentId: payment.id, isReceived: false });
  }

  return (
    <PaymentCard
      payment={payment}
      note={t("queue.reference", { reference: payment.providerPaymentId ?? "" })}
    >
      <Button
        size="medium"
        variant="secondary"
        label={t("queue.notReceived")}
        isLoading={review.isPending && !review.variables.isReceived}
        onPress={rejectClaim}
      />
      <Button
        isFlexible
        size="medium"
        label={t("queue.received")}
        isLoading={review.isPending && review.variables.isReceived}
        onPress={() => review.mutate({ paymentId: payment.id, isReceived: true })}
      />
    </PaymentCard>
  );
}

function RefundCard({ payment }: { payment: Payment }) {
  const { t } = useTranslation("fees");
  const confirm = useConfirm();
  const markRefunded = useFeeAction(markRefundedContract, () => t("queue.refunded"));
  const reference = payment.providerPaymentId ?? "";
  const source = t(payment.method === "upi" ? "queue.reference" : "queue.paymentId", { reference });

  async function confirmRefund() {
    const isConfirmed = await confirm({
      title: t("queue.refundTitle", { amount: formatMoney(payment.amountMinor) }),
      message: t("queue.refundMessage"),
      confirmLabel: t("queue.markRefunded"),
    });
    if (isConfirmed) markRefunded.mutate({ paymentId: payment.id });
  }

  return (
    <PaymentCard
      payment={payment}
      note={`${t(`queue.reason.${payment.refundReason ?? "dueClosed"}`)}\n${source}`}
    >
      <Button
        isFlexible
        size="medium"
        variant="secondary"
        label={t("queue.markRefunded")}
        isLoading={markRefunded.isPending}
        onPress={confirmRefund}
      />
    </PaymentCard>
  );
}

/** What waits for the teacher: UPI payments to confirm, and money to refund. */
export function PaymentQueue({ claims, refunds }: { claims: Payment[]; refunds: Payment[] }) {
  const { t } = useTranslation("fees");
  return (
    <>
      {claims.length > 0 && (
        <Section title={t("queue.claims")}>
          {claims.map((payment) => (
            <ClaimCard key={payment.id} payment={payment} />
          ))}
        </Section>
      )}
      {refunds.length > 0 && (
        <Section title={t("queue.refunds")}>
          {refunds.map((payment) => (
            <RefundCard key={payment.id} payment={payment} />
          ))}
        </Section>
      )}
    </>
  );
}
