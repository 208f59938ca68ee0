import { MAX_GROUP_COUNT } from "@tarang/domain/student-performance";
import { range } from "es-toolkit/math/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Column, IconButton, Row, Sheet, Text } from "../../../components/ui";
import { showToast } from "../../../lib/toast";
import { useSplitBatch } from "../hooks/peerGroups";

export const MIN_SPLIT_COUNT = 2;

interface SplitBatchSheetProps {
  batchId: string;
  studentCount: number;
  hasGroups: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function SplitBatchSheet(props: SplitBatchSheetProps) {
  const { batchId, studentCount, hasGroups, ...sheet } = props;
  const { t } = useTranslation("studentPerformance");
  const splitBatch = useSplitBatch();
  const [count, setCount] = useState(MIN_SPLIT_COUNT);

  function finishSplitting() {
    sheet.onClose();
    showToast(t("groups.splitDone"));
  }
  function submit() {
    const names = range(count).map((index) => t("groups.defaultName", { number: index + 1 }));
    splitBatch.mutate({ batchId, names }, { onSuccess: finishSplitting });
  }

  return (
    <Sheet
      {...sheet}
      title={t("groups.split")}
      footer={
        <Button
          label={t("groups.splitConfirm", { count })}
          isLoading={splitBatch.isPending}
          onPress={submit}
        />
      }
    >
      <Text color="muted">{t("groups.splitMessage")}</Text>
      <Row justify="center" gap="xl">
        <IconButton
          icon="remove"
          label={t("groups.fewerGroups")}
          isDisabled={count <= MIN_SPLIT_COUNT}
          onPress={() => setCount(count - 1)}
        />
        <Column align="center" aria-live="polite">
          <Text variant="titleLarge">{t("groups.groupCount", { count })}</Text>
          <Text variant="caption" color="muted">
            {t("groups.groupSize", { size: Math.round(studentCount / count) })}
          </Text>
        </Column>
        <IconButton
          icon="add"
          label={t("groups.moreGroups")}
          isDisabled={count >= Math.min(MAX_GROUP_COUNT, studentCount)}
          onPress={() => setCount(count + 1)}
        />
      </Row>
      {hasGroups && (
        <Banner tone="warning" icon="alert-circle-outline" message={t("groups.splitWarning")} />
      )}
    </Sheet>
  );
}
