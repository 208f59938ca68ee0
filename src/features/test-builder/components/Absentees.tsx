import { useTranslation } from "react-i18next";
import { Avatar, EmptyState, ListRow, QueryList } from "../../../components/ui";
import { mapQuery } from "../../../lib/query";
import { useResultSheet } from "../hooks/publishedTests";

export function Absentees({ testId }: { testId: string }) {
  const { t } = useTranslation("testBuilder");
  const absentees = mapQuery(useResultSheet(testId), (sheet) => sheet.absentees);
  return (
    <QueryList
      query={absentees}
      getSectionTitle={() => t("report.absentCount", { count: absentees.data?.length ?? 0 })}
      renderItem={({ name }) => <ListRow leading={<Avatar name={name} />} title={name} />}
      empty={
        <EmptyState
          illustration="orbit"
          title={t("report.noAbsenteesTitle")}
          message={t("report.noAbsenteesMessage")}
        />
      }
    />
  );
}
