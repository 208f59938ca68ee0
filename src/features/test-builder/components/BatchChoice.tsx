import { useTranslation } from "react-i18next";
import { EmptyState, Header, ListRow, QueryList, Screen, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useCurrentBatches } from "../../courses";

/** The first step of a test that is started outside a batch. */
export function BatchChoice({ onChoose }: { onChoose: (batchId: string) => void }) {
  const { t } = useTranslation(["testBuilder", "common"]);
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={t("newTest")} />}>
      <QueryList
        query={useCurrentBatches()}
        header={<Section title={t("pickBatch.title")} />}
        renderItem={({ id, name, courseTitle }) => (
          <ListRow
            icon="people-outline"
            title={name}
            subtitle={courseTitle}
            onPress={() => onChoose(id)}
          />
        )}
        empty={
          <EmptyState
            illustration="orbit"
            title={t("pickBatch.emptyTitle")}
            message={t("pickBatch.emptyMessage")}
            action={{ label: t("common:state.goBack"), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
