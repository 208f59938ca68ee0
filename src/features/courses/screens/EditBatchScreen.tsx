import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { BatchForm } from "../components/BatchForm";
import { useUpdateBatch } from "../hooks/batchActions";
import { useBatch } from "../hooks/batches";

export function EditBatchScreen({ route }: ScreenProps<"EditBatch">) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const query = useBatch(route.params.batchId);
  const updateBatch = useUpdateBatch(route.params.batchId);
  return (
    <Screen header={<Header title={t("batchMenu.edit")} subtitle={query.data?.courseTitle} />}>
      <QueryView query={query}>
        {(batch) => (
          <BatchForm batch={batch} saveBatch={updateBatch} onSaved={() => navigation.goBack()} />
        )}
      </QueryView>
    </Screen>
  );
}
