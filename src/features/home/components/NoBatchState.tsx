import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/ui";
import { useAccount } from "../../auth";
import { useEnrollments } from "../../courses";

/** What Home shows to a student without an active batch. */
export function NoBatchState({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useTranslation("home");
  const enrollments = useEnrollments(useAccount().userId).data;
  const unpaid = enrollments?.find(({ status }) => status === "pending_payment");
  if (unpaid) {
    return (
      <EmptyState
        illustration="pendulum"
        title={t("student.pendingTitle")}
        message={t("student.pendingMessage", { batch: unpaid.batchName })}
      />
    );
  }
  const hasEndedBatch = Boolean(enrollments?.length);
  return (
    <EmptyState
      illustration="orbit"
      title={t(hasEndedBatch ? "student.endedTitle" : "student.emptyTitle")}
      message={t(hasEndedBatch ? "student.endedMessage" : "student.emptyMessage")}
      action={{ label: t("student.browse"), icon: "library-outline", onPress: onBrowse }}
    />
  );
}
