import type { Enrollment } from "@tarang/domain/courses";
import {
  moveStudentContract,
  removeStudentContract,
  restoreStudentContract,
} from "@tarang/domain/fees";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu, ActionSheet } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import type { BatchSummary } from "../../courses";
import { useFeeAction } from "../hooks/totals";

interface RosterMenuProps {
  enrollment: Enrollment;
  /** The batches to which the student can be moved. */
  otherBatches: BatchSummary[];
}

export function RosterMenu({ enrollment, otherBatches }: RosterMenuProps) {
  const { t } = useTranslation(["fees", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [isPickingBatch, setIsPickingBatch] = useState(false);
  const { batchId, studentId, studentName: name } = enrollment;
  const entry = { batchId, studentId };
  const isRemoved = enrollment.removedAt !== null;
  const remove = useFeeAction(removeStudentContract, () => t("roster.removed", { name }));
  const restore = useFeeAction(restoreStudentContract, () => t("roster.restored", { name }));
  const move = useFeeAction(moveStudentContract, () => t("roster.moved", { name }));

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t("roster.removeTitle", { name }),
      message: t("roster.removeMessage"),
      confirmLabel: t("common:remove"),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(entry);
  }

  async function confirmMove(batch: BatchSummary) {
    const isConfirmed = await confirm({
      title: t("roster.moveTitle", { name, batch: batch.name }),
      message: t("roster.moveMessage"),
      confirmLabel: t("roster.moveConfirm"),
    });
    if (isConfirmed) move.mutate({ ...entry, toBatchId: batch.id });
  }

  return (
    <>
      <ActionMenu
        isInRow
        title={name}
        actions={[
          {
            icon: "wallet-outline",
            label: t("title"),
            description: t("roster.feesHint"),
            onPress: () => navigation.navigate("StudentFees", entry),
          },
          !isRemoved &&
            otherBatches.length > 0 && {
              icon: "swap-horizontal-outline",
              label: t("roster.move"),
              description: t("roster.moveHint"),
              onPress: () => setIsPickingBatch(true),
            },
          isRemoved
            ? {
                icon: "arrow-undo-outline",
                label: t("roster.restore"),
                onPress: () => restore.mutate(entry),
              }
            : {
                icon: "person-remove-outline",
                label: t("roster.remove"),
                isDestructive: true,
                onPress: confirmRemoval,
              },
        ]}
      />
      <ActionSheet
        isOpen={isPickingBatch}
        onClose={() => setIsPickingBatch(false)}
        title={t("roster.move")}
        actions={otherBatches.map((batch) => ({
          icon: "people-outline",
          label: joinDetails(batch.name, batch.courseTitle),
          onPress: () => confirmMove(batch),
        }))}
      />
    </>
  );
}
