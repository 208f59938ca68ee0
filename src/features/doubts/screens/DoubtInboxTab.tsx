import { SYLLABUS_CHAPTERS } from "@tarang/domain/common";
import { compact } from "es-toolkit/array/compact";
import { uniq } from "es-toolkit/array/uniq";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Chip,
  ChipRow,
  EmptyState,
  QueryList,
  ScreenMargin,
  SelectSheet,
  type Option,
} from "../../../components/ui";
import { spacing } from "../../../theme";
import { useTeacherBatches } from "../../courses";
import { DoubtRow } from "../components/DoubtRow";
import { NoMatchState } from "../components/DoubtStates";
import { useDoubtInbox, type InboxFilter } from "../hooks/inbox";

const NO_FILTER: InboxFilter = { batchId: null, chapter: null };

interface FilterChipProps {
  title: string;
  allLabel: string;
  options: Option<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

function FilterChip({ title, allLabel, options, value, onChange }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        isSelected={value === null ? undefined : true}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title={title}
        options={[{ value: "", label: allLabel }, ...options]}
        value={value ?? ""}
        onChange={(selected) => onChange(selected || null)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function DoubtInboxTab() {
  const { t } = useTranslation(["doubts", "common"]);
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useDoubtInbox(filter);
  const batches = useTeacherBatches().data ?? [];
  const listedChapters = (query.data ?? []).map(({ chapter }) => chapter);
  const chapters = uniq(compact([filter.chapter, ...listedChapters, ...SYLLABUS_CHAPTERS]));
  const isFiltered = filter.batchId !== null || filter.chapter !== null;
  return (
    <>
      {(isFiltered || listedChapters.length > 0) && (
        <ScreenMargin style={{ paddingBottom: spacing.sm }}>
          <ChipRow>
            <FilterChip
              title={t("inbox.batch")}
              allLabel={t("inbox.allBatches")}
              options={batches.map(({ id, name }) => ({ value: id, label: name }))}
              value={filter.batchId}
              onChange={(batchId) => setFilter({ ...filter, batchId })}
            />
            <FilterChip
              title={t("common:chapter")}
              allLabel={t("inbox.allChapters")}
              options={chapters.map((chapter) => ({ value: chapter, label: chapter }))}
              value={filter.chapter}
              onChange={(chapter) => setFilter({ ...filter, chapter })}
            />
          </ChipRow>
        </ScreenMargin>
      )}
      <QueryList
        query={query}
        getSectionTitle={({ status }) => t(`inbox.${status}`)}
        renderItem={(doubt) => <DoubtRow doubt={doubt} />}
        empty={
          isFiltered ? (
            <NoMatchState onClearFilter={() => setFilter(NO_FILTER)} />
          ) : (
            <EmptyState
              illustration="pendulum"
              title={t("inbox.emptyTitle")}
              message={t("inbox.emptyMessage")}
            />
          )
        }
      />
    </>
  );
}
