import { MAX_TITLE_LENGTH } from "@tarang/domain/common";
import type { DraftContent } from "@tarang/domain/test-builder";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { showToast } from "../../../lib/toast";
import { useCurrentBatches, type BatchSummary } from "../../courses";
import { useCopyTest } from "../hooks/drafts";

interface CopyTestSheetProps {
  content: DraftContent;
  isOpen: boolean;
  onClose: () => void;
}

/** Copies a test as a draft into any current batch, its own included. */
export function CopyTestSheet({ content, ...sheet }: CopyTestSheetProps) {
  const { t } = useTranslation("testBuilder");
  const batches = useCurrentBatches().data ?? [];
  const copyTest = useCopyTest();

  function copyToBatch({ id, name }: BatchSummary) {
    const title = id === content.batchId ? t("copy.name", { title: content.title }) : content.title;
    copyTest.mutate(
      { ...content, batchId: id, title: title.slice(0, MAX_TITLE_LENGTH) },
      { onSuccess: () => showToast(t("copy.done", { batch: name })) },
    );
  }

  return (
    <ActionSheet
      {...sheet}
      title={t(batches.length > 0 ? "copy.title" : "copy.noBatch")}
      actions={batches.map((batch) => ({
        label: joinDetails(batch.name, batch.courseTitle),
        description: batch.id === content.batchId ? t("copy.sameBatch") : undefined,
        icon: "people-outline",
        onPress: () => copyToBatch(batch),
      }))}
    />
  );
}
