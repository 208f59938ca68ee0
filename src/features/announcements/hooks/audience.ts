import type { Announcement } from "@tarang/domain/announcements";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../auth";
import { useCurrentBatches } from "../../courses";

/** The batch's name, which is undefined once the batch has ended, or "All batches" for a teacher. */
export function useAudienceLabel({ batchId, isForAllBatches }: Announcement): string | undefined {
  const { t } = useTranslation("announcements");
  const { role } = useAccount();
  const batch = useCurrentBatches().data?.find(({ id }) => id === batchId);
  return isForAllBatches && role === "teacher" ? t("allBatches") : batch?.name;
}
