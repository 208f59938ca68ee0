import type { Batch } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation, useLeaveWithToast } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useDeleteBatch } from "../hooks/batchActions";
import { useShareBatchAction } from "../hooks/shareBatch";

function TeacherBatchMenu({ batch }: { batch: Batch }) {
  const { t } = useTranslation(["courses", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const leaveWithToast = useLeaveWithToast();
  const deleteBatch = useDeleteBatch(() => leaveWithToast(t("batchMenu.deleted")));
  const shareAction = useShareBatchAction(batch);
  const params = { batchId: batch.id };

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("batchMenu.deleteTitle"),
      message: t("batchMenu.deleteMessage", { name: batch.name }),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteBatch.mutate(params);
  }

  return (
    <ActionMenu
      title={batch.name}
      actions={[
        {
          label: t("batchMenu.announce"),
          icon: "megaphone-outline",
          onPress: () => navigation.navigate("NewAnnouncement", params),
        },
        {
          label: t("batchMenu.insights"),
          icon: "analytics-outline",
          onPress: () => navigation.navigate("BatchInsights", params),
        },
        {
          label: t("batchMenu.fees"),
          icon: "wallet-outline",
          onPress: () => navigation.navigate("BatchFees", params),
        },
        {
          label: t("batchMenu.feePlan"),
          icon: "pricetag-outline",
          onPress: () => navigation.navigate("FeePlan", params),
        },
        {
          label: t("batchMenu.peerGroups"),
          icon: "git-network-outline",
          onPress: () => navigation.navigate("PeerGroups", params),
        },
        shareAction,
        {
          label: t("batchMenu.edit"),
          icon: "create-outline",
          onPress: () => navigation.navigate("EditBatch", params),
        },
        {
          label: t("batchMenu.copy"),
          icon: "copy-outline",
          onPress: () => navigation.navigate("CopyBatch", params),
        },
        {
          label: t("batchMenu.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}

function StudentBatchMenu({ batch }: { batch: Batch }) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const shareAction = useShareBatchAction(batch);
  const params = { batchId: batch.id, studentId: useAccount().userId };
  return (
    <ActionMenu
      title={batch.name}
      actions={[
        {
          label: t("batchMenu.performance"),
          icon: "trending-up-outline",
          onPress: () => navigation.navigate("Performance", params),
        },
        {
          label: t("batchMenu.attendance"),
          icon: "calendar-outline",
          onPress: () => navigation.navigate("Attendance", params),
        },
        {
          label: t("batchMenu.otherBatches"),
          icon: "library-outline",
          onPress: () => navigation.navigate("Course", { courseId: batch.courseId }),
        },
        shareAction,
      ]}
    />
  );
}

export function BatchMenu({ batch }: { batch: Batch }) {
  const { role } = useAccount();
  return role === "teacher" ? (
    <TeacherBatchMenu batch={batch} />
  ) : (
    <StudentBatchMenu batch={batch} />
  );
}
