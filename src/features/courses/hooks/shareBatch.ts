import { formatTargetLink } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { showErrorToast } from "../../../lib/toast";
import { useServices } from "../../../services";

/** Shares the link at which a student enrolls in the batch. */
export function useShareBatchAction({ id: batchId, courseId, name, courseTitle }: Batch) {
  const { t } = useTranslation("courses");
  const { sharing } = useServices();
  const link = formatTargetLink({ name: "Course", params: { courseId, batchId } });
  const message = t("batchMenu.shareMessage", { batch: name, course: courseTitle, link });
  return {
    label: t("batchMenu.share"),
    icon: "share-social-outline",
    onPress: () => sharing.shareText(message).catch(showErrorToast),
  } as const;
}
