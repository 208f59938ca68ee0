import { sortMaterials } from "@tarang/domain/material";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { sumBy } from "es-toolkit/math/sumBy";
import { useTranslation } from "react-i18next";
import { formatFileSize } from "../../../components/attachments";
import {
  Button,
  Column,
  EmptyState,
  Footer,
  Header,
  HeroCard,
  QueryList,
  Screen,
  Text,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { mapQuery } from "../../../lib/query";
import { MaterialRow } from "../components/MaterialRow";
import { SaveButton } from "../components/SaveButton";
import { useRemoveSavedMaterials, useSavedMaterials } from "../hooks/savedMaterials";

export function SavedMaterialScreen() {
  const { t } = useTranslation("material");
  const confirm = useConfirm();
  const query = useSavedMaterials();
  const remove = useRemoveSavedMaterials();
  const saved = query.data ?? [];
  const files = uniqBy(saved, ({ fileKey }) => fileKey);
  const size = formatFileSize(sumBy(files, ({ sizeBytes }) => sizeBytes));

  async function confirmRemoveAll() {
    const isConfirmed = await confirm({
      title: t("saved.removeAllTitle"),
      message: t("saved.removeAllMessage", { size }),
      confirmLabel: t("saved.removeAll"),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(saved);
  }

  const storageCard = (
    <HeroCard>
      <Column>
        <Text variant="label" color="onHeroMuted">
          {t("saved.storageUsed")}
        </Text>
        <Text variant="display" color="onHero">
          {size}
        </Text>
        <Text color="onHeroMuted">{t("saved.fileCount", { count: files.length })}</Text>
      </Column>
    </HeroCard>
  );

  return (
    <Screen isBannerHidden header={<Header title={t("saved.title")} />}>
      <QueryList
        query={mapQuery(query, sortMaterials)}
        header={saved.length > 0 && storageCard}
        getSectionTitle={(material) => material.chapter}
        renderItem={(material) => (
          <MaterialRow
            material={material}
            action={<SaveButton material={material} savedIcon="trash-outline" />}
          />
        )}
        empty={
          <EmptyState
            illustration="magnet"
            title={t("saved.emptyTitle")}
            message={t("saved.emptyMessage")}
          />
        }
      />
      {saved.length > 0 && (
        <Footer>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t("saved.removeAll")}
            isLoading={remove.isPending}
            onPress={confirmRemoveAll}
          />
        </Footer>
      )}
    </Screen>
  );
}
