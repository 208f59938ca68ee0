import { formatMoney } from "@tarang/domain/common";
import { hasBatchEnded, type Batch, type Enrollment } from "@tarang/domain/courses";
import {
  enrollContract,
  isAwaitingConfirmation,
  withdrawEnrollmentContract,
  type FeeDue,
} from "@tarang/domain/fees";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Footer,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  UnavailableState,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { combineQueries, useCallableAction } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { useEnrollments } from "../../courses";
import { FeeSchedule } from "../components/FeeSchedule";
import { StatusPanel } from "../components/StatusPanel";
import { useEnrollmentDues } from "../hooks/dues";
import { useBatchPricing, type BatchPricing } from "../hooks/plans";
import { useFeeAction } from "../hooks/totals";

interface OfferProps {
  pricing: BatchPricing;
  /** The student's own dues, once an enrollment waits for its first payment. */
  dues: FeeDue[];
}

function WithdrawButton({ batchId }: { batchId: string }) {
  const { t } = useTranslation("fees");
  const confirm = useConfirm();
  const withdraw = useFeeAction(withdrawEnrollmentContract, () => t("enroll.withdrawn"));

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: t("enroll.withdrawTitle"),
      message: t("enroll.withdrawMessage"),
      confirmLabel: t("enroll.withdraw"),
      cancelLabel: t("enroll.keep"),
      isDestructive: true,
    });
    if (isConfirmed) withdraw.mutate({ batchId });
  }

  return (
    <Button
      variant="ghost"
      size="medium"
      label={t("enroll.withdraw")}
      isLoading={withdraw.isPending}
      onPress={confirmWithdrawal}
    />
  );
}

function EnrollmentOffer({ pricing: { batch, schedule }, dues }: OfferProps) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const enroll = useCallableAction(enrollContract);
  const [firstDue] = dues;
  const [firstInstalment] = schedule;

  function startEnrollment() {
    enroll.mutate(
      { batchId: batch.id },
      {
        onSuccess: ({ feeDueId }) =>
          feeDueId !== null && navigation.replace("PayDue", { feeDueId }),
      },
    );
  }

  const isPending = firstDue !== undefined && !enroll.isPending;
  return (
    <>
      <ScrollContent>
        {isPending && <Banner tone="warning" icon="time-outline" message={t("enroll.pending")} />}
        <FeeSchedule batch={batch} instalments={isPending ? dues : schedule} />
      </ScrollContent>
      <Footer>
        {isPending ? (
          <Button
            label={
              isAwaitingConfirmation(firstDue)
                ? t("enroll.viewPayment")
                : t("pay.submit", { amount: formatMoney(firstDue.amountMinor) })
            }
            onPress={() => navigation.replace("PayDue", { feeDueId: firstDue.id })}
          />
        ) : (
          <Button
            label={
              firstInstalment
                ? t("enroll.confirm", { amount: formatMoney(firstInstalment.amountMinor) })
                : t("enroll.join")
            }
            isLoading={enroll.isPending}
            onPress={startEnrollment}
          />
        )}
        {isPending && !isAwaitingConfirmation(firstDue) && <WithdrawButton batchId={batch.id} />}
      </Footer>
    </>
  );
}

/** A batch that the student has joined, was removed from, or that has ended. */
function EnrollmentStatus({ batch, enrollment }: { batch: Batch; enrollment?: Enrollment }) {
  const { t } = useTranslation(["fees", "common"]);
  const navigation = useAppNavigation();
  const isActive = enrollment?.status === "active";
  const closedMessage = t(enrollment?.removedAt ? "enroll.removed" : "enroll.ended");
  return (
    <>
      <ScrollContent>
        <StatusPanel
          isFlexible
          icon={isActive ? "checkmark-circle" : "lock-closed-outline"}
          tone={isActive ? "success" : "primary"}
          title={batch.name}
          message={isActive ? t("enroll.active") : closedMessage}
        />
      </ScrollContent>
      <Footer isPlain>
        {isActive ? (
          <Button
            label={t("enroll.openBatch")}
            onPress={() => navigation.replace("Batch", { batchId: batch.id })}
          />
        ) : (
          <Button
            variant="secondary"
            label={t("common:state.goBack")}
            onPress={() => navigation.goBack()}
          />
        )}
      </Footer>
    </>
  );
}

export function EnrollScreen({ route }: ScreenProps<"Enroll">) {
  const { t } = useTranslation("fees");
  const { batchId } = route.params;
  const { userId } = useAccount();
  const query = combineQueries({
    pricing: useBatchPricing(batchId),
    enrollments: useEnrollments(userId),
    dues: useEnrollmentDues(batchId, userId),
  });
  return (
    <Screen header={<Header title={t("enroll.title")} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={2} />}>
        {({ pricing, enrollments, dues }) => {
          if (pricing === null) return <UnavailableState />;
          const enrollment = enrollments.find((candidate) => candidate.batchId === batchId);
          const isOpen = enrollment
            ? enrollment.status === "pending_payment"
            : !hasBatchEnded(pricing.batch, getServerNow());
          return isOpen ? (
            <EnrollmentOffer pricing={pricing} dues={dues} />
          ) : (
            <EnrollmentStatus batch={pricing.batch} enrollment={enrollment} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
