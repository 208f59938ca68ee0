import type { Batch } from "@tarang/domain/courses";
import {
  isMaterialNew,
  searchMaterials,
  sortMaterials,
  type Material,
} from "@tarang/domain/material";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Footer,
  QueryList,
  SearchField,
  Toolbar,
  type ButtonProps,
} from "../../../components/ui";
import { appendCount } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { mapQuery } from "../../../lib/query";
import { useAccount } from "../../auth";
import { MaterialMenu } from "../components/MaterialMenu";
import { MaterialRow } from "../components/MaterialRow";
import { SaveButton } from "../components/SaveButton";
import { useMaterials } from "../hooks/materials";
import { useViewedFileKeys } from "../hooks/materialViews";
import { useSavedMaterials } from "../hooks/savedMaterials";

const FILTERS = ["all", "new", "saved"] as const;
type Filter = (typeof FILTERS)[number];

const NO_RESULT_TEXTS = {
  all: { title: "empty.searchTitle", message: "empty.searchMessage" },
  new: { title: "empty.newTitle", message: "empty.newMessage" },
  saved: { title: "saved.emptyTitle", message: "saved.emptyMessage" },
} as const;

function useFilterPredicates(batchId: string): Record<Filter, (material: Material) => boolean> {
  const viewedFileKeys = useViewedFileKeys(batchId);
  const savedIds = new Set(useSavedMaterials().data?.map(({ id }) => id));
  return {
    all: () => true,
    new: (material) => viewedFileKeys !== undefined && isMaterialNew(material, viewedFileKeys),
    saved: ({ id }) => savedIds.has(id),
  };
}

export function MaterialTab({ batch }: { batch: Batch }) {
  const { t } = useTranslation("material");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  const query = useMaterials(batch.id);
  const predicates = useFilterPredicates(batch.id);
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const allItems = query.data ?? [];
  const uploadAction: ButtonProps = {
    label: t("upload.title"),
    icon: "cloud-upload-outline",
    onPress: () => navigation.navigate("UploadMaterial", { batchId: batch.id }),
  };

  function formatFilter(name: Filter): string {
    const total = name === "all" ? 0 : allItems.filter(predicates[name]).length;
    return appendCount(t(`filter.${name}`), total);
  }

  function showAll() {
    setSearchText("");
    setFilter("all");
  }

  const noResultText = NO_RESULT_TEXTS[searchText.trim() ? "all" : filter];
  const empty =
    allItems.length > 0 ? (
      <EmptyState
        illustration="orbit"
        title={t(noResultText.title)}
        message={t(noResultText.message)}
        action={{ label: t("empty.showAll"), variant: "secondary", onPress: showAll }}
      />
    ) : (
      <EmptyState
        illustration="prism"
        title={t("empty.title")}
        message={t(isTeacher ? "empty.teacher" : "empty.student")}
        action={isTeacher ? uploadAction : undefined}
      />
    );

  return (
    <>
      {allItems.length > 0 && (
        <Toolbar>
          <SearchField label={t("search")} value={searchText} onChangeText={setSearchText} />
          {!isTeacher && (
            <ChipRow>
              {FILTERS.map((name) => (
                <Chip
                  key={name}
                  label={formatFilter(name)}
                  isSelected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </ChipRow>
          )}
        </Toolbar>
      )}
      <QueryList
        query={mapQuery(query, (items) =>
          sortMaterials(searchMaterials(items.filter(predicates[filter]), searchText)),
        )}
        getSectionTitle={(material) => material.chapter}
        empty={empty}
        renderItem={(material) => (
          <MaterialRow
            material={material}
            isNew={predicates.new(material)}
            action={
              isTeacher ? (
                <MaterialMenu isInRow material={material} />
              ) : (
                <SaveButton material={material} />
              )
            }
          />
        )}
      />
      {isTeacher && allItems.length > 0 && (
        <Footer>
          <Button {...uploadAction} />
        </Footer>
      )}
    </>
  );
}
