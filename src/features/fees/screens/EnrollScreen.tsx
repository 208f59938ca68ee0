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
import { useBatch, useEnrollments } from "../../courses";
import { FeeSchedule } from "../components/FeeSchedule";
import { StatusPanel } from "../components/StatusPanel";
import { useEnrollmentDues } from "../hooks/dues";
import { useBatchPricing } from "../hooks/plans";
import { useFeeAction } from "../hooks/totals";

const SKELETON = <ListSkeleton hasHero rowCount={2} />;

interface EnrollmentOfferProps {
  batchId: string;
  isEnrolling: boolean;
  onEnroll: () => void;
}

function EnrollmentOffer({ batchId, isEnrolling, onEnroll }: EnrollmentOfferProps) {
  const { t } = useTranslation("fees");
  return (
    <QueryView query={useBatchPricing(batchId)} skeleton={SKELETON}>
      {({ batch, schedule }) => (
        <>
          <ScrollContent>
            <FeeSchedule batch={batch} instalments={schedule} />
          </ScrollContent>
          <Footer>
            <Button
              label={
                schedule[0]
                  ? t("enroll.confirm", { amount: formatMoney(schedule[0].amountMinor) })
                  : t("enroll.join")
              }
              isLoading={isEnrolling}
              onPress={onEnroll}
            />
          </Footer>
        </>
      )}
    </QueryView>
  );
}

interface PendingEnrollmentProps {
  batch: Batch;
  dues: FeeDue[];
  canWithdraw: boolean;
}

function PendingEnrollment({ batch, dues, canWithdraw }: PendingEnrollmentProps) {
  const { t } = useTranslation("fees");
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const withdraw = useFeeAction(withdrawEnrollmentContract, () => t("enroll.withdrawn"));
  const [firstDue] = dues;

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: t("enroll.withdrawTitle"),
      message: t("enroll.withdrawMessage"),
      confirmLabel: t("enroll.withdraw"),
      cancelLabel: t("enroll.keep"),
      isDestructive: true,
    });
    if (isConfirmed) withdraw.mutate({ batchId: batch.id });
  }

  // The listener of the dues can lag behind that of the enrollment.
  if (!firstDue) return SKELETON;
  const isConfirming = isAwaitingConfirmation(firstDue);
  return (
    <>
      <ScrollContent>
        <Banner
          tone="warning"
          icon="time-outline"
          message={t(isConfirming ? "enroll.confirming" : "enroll.pending")}
        />
        <FeeSchedule batch={batch} instalments={dues} />
      </ScrollContent>
      <Footer>
        <Button
          label={
            isConfirming
              ? t("enroll.viewPayment")
              : t("pay.submit", { amount: formatMoney(firstDue.amountMinor) })
          }
          onPress={() => navigation.replace("PayDue", { feeDueId: firstDue.id })}
        />
        {canWithdraw && !isConfirming && (
          <Button
            variant="ghost"
            size="medium"
            label={t("enroll.withdraw")}
            isLoading={withdraw.isPending}
            onPress={confirmWithdrawal}
          />
        )}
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
  const navigation = useAppNavigation();
  const { batchId } = route.params;
  const { userId } = useAccount();
  const enroll = useCallableAction(enrollContract);
  const query = combineQueries({
    batch: useBatch(batchId),
    enrollments: useEnrollments(userId),
    dues: useEnrollmentDues(batchId, userId),
  });

  function startEnrollment() {
    enroll.mutate(
      { batchId },
      {
        onSuccess: ({ feeDueId }) =>
          feeDueId !== null && navigation.replace("PayDue", { feeDueId }),
      },
    );
  }

  return (
    <Screen header={<Header title={t("enroll.title")} />}>
      <QueryView query={query} skeleton={SKELETON}>
        {({ batch, enrollments, dues }) => {
          if (batch === null) return <UnavailableState />;
          const enrollment = enrollments.find((candidate) => candidate.batchId === batchId);
          if (enroll.isPending || (!enrollment && !hasBatchEnded(batch, getServerNow()))) {
            return (
              <EnrollmentOffer
                batchId={batchId}
                isEnrolling={enroll.isPending}
                onEnroll={startEnrollment}
              />
            );
          }
          if (enrollment?.status === "pending_payment") {
            return (
              <PendingEnrollment
                batch={batch}
                dues={dues}
                canWithdraw={enrollment.activatedAt === null}
              />
            );
          }
          return <EnrollmentStatus batch={batch} enrollment={enrollment} />;
        }}
      </QueryView>
    </Screen>
  );
}
