import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Header, ListRow, QueryList, Screen, Section } from "../../../components/ui";
import { CreateBatchPrompt, getOnlyBatchId, useCurrentBatches } from "../../courses";

/** The first step of a test that is started outside a batch. A single batch is chosen at once. */
export function BatchChoice({ onChoose }: { onChoose: (batchId: string) => void }) {
  const { t } = useTranslation("testBuilder");
  const query = useCurrentBatches();
  const onlyBatchId = getOnlyBatchId(query.data ?? []);
  useEffect(() => {
    if (onlyBatchId) onChoose(onlyBatchId);
  }, [onlyBatchId, onChoose]);
  if (onlyBatchId) return null;
  return (
    <Screen header={<Header title={t("newTest")} />}>
      <QueryList
        query={query}
        header={<Section title={t("pickBatch")} />}
        renderItem={({ id, name, courseTitle }) => (
          <ListRow
            icon="people-outline"
            title={name}
            subtitle={courseTitle}
            onPress={() => onChoose(id)}
          />
        )}
        empty={<CreateBatchPrompt />}
      />
    </Screen>
  );
}
