import { hasBatchEnded, type Batch } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import { CreateBatchPrompt, useTeacherBatches } from "../../courses";
import { UploadForm } from "../components/UploadForm";

export function UploadMaterialScreen({ route }: ScreenProps<"UploadMaterial">) {
  const { t } = useTranslation("material");
  const query = useTeacherBatches();
  const { batchId } = route.params;

  function renderForm(allBatches: Batch[]) {
    const batches = allBatches.filter(
      (batch) => batch.id === batchId || !hasBatchEnded(batch, getServerNow()),
    );
    if (batches.length === 0) return <CreateBatchPrompt />;
    const preselected = batches.filter(({ id }) => id === batchId || batches.length === 1);
    return <UploadForm batches={batches} initialBatchIds={preselected.map(({ id }) => id)} />;
  }

  return (
    <Screen header={<Header title={t("upload.title")} />}>
      <QueryView query={query}>{renderForm}</QueryView>
    </Screen>
  );
}
