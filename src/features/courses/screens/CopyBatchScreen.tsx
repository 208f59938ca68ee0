import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  Footer,
  Header,
  ListCard,
  QueryView,
  Screen,
  ScrollContent,
  SelectField,
  SwitchRow,
} from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useCopyBatchContent } from "../hooks/copyBatch";
import { useBatch, useCurrentBatches, type BatchSummary } from "../hooks/batches";

function CopyForm({
  fromBatchId,
  destinations,
}: {
  fromBatchId: string;
  destinations: BatchSummary[];
}) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const copyContent = useCopyBatchContent();
  const [toBatchId, setToBatchId] = useState(destinations[0]?.id ?? "");
  const [includesMaterial, setIncludesMaterial] = useState(true);
  const [includesTests, setIncludesTests] = useState(true);
  const isEmpty = !includesMaterial && !includesTests;

  function submit() {
    copyContent.mutate(
      { fromBatchId, toBatchId, includesMaterial, includesTests },
      {
        onSuccess(count) {
          showToast(t("copy.done", { count }));
          navigation.replace("Batch", {
            batchId: toBatchId,
            tab: includesMaterial ? "material" : "tests",
          });
        },
      },
    );
  }

  return (
    <>
      <ScrollContent>
        <SelectField
          label={t("copy.destination")}
          options={destinations.map(({ id, name, courseTitle }) => ({
            value: id,
            label: joinDetails(name, courseTitle),
          }))}
          value={toBatchId}
          onChange={setToBatchId}
        />
        <ListCard>
          <SwitchRow
            icon="book-outline"
            title={t("copy.material")}
            subtitle={t("copy.materialHint")}
            value={includesMaterial}
            onChange={setIncludesMaterial}
          />
          <SwitchRow
            icon="document-text-outline"
            title={t("copy.tests")}
            subtitle={t("copy.testsHint")}
            value={includesTests}
            onChange={setIncludesTests}
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <Button
          label={t(isEmpty ? "copy.chooseSomething" : "copy.submit")}
          isDisabled={isEmpty}
          isLoading={copyContent.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

export function CopyBatchScreen({ route }: ScreenProps<"CopyBatch">) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const { batchId } = route.params;
  const query = combineQueries({ source: useBatch(batchId), batches: useCurrentBatches() });
  return (
    <Screen header={<Header title={t("copy.title")} subtitle={query.data?.source?.name} />}>
      <QueryView query={query}>
        {({ source, batches }) => {
          const destinations = batches.filter(({ id }) => id !== batchId);
          if (destinations.length > 0)
            return <CopyForm fromBatchId={batchId} destinations={destinations} />;
          const addBatch = () =>
            source && navigation.navigate("NewBatch", { courseId: source.courseId });
          return (
            <EmptyState
              illustration="orbit"
              title={t("copy.emptyTitle")}
              message={t("copy.emptyMessage")}
              action={{ label: t("course.addBatch"), icon: "add", onPress: addBatch }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
