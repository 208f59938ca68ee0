import { isWeakChapter } from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import { useSummaries } from "../hooks/summaries";
import { ChapterSection } from "./ChapterSection";

const COLLAPSED_COUNT = 3;

export function WeakChapters({ studentId }: { studentId: string }) {
  const { t } = useTranslation("studentPerformance");
  const [summary] = useSummaries(studentId).data ?? [];
  if (!summary?.standing) return null;
  return (
    <ChapterSection
      title={t("needsWork")}
      chapters={summary.chapters.filter(isWeakChapter)}
      collapsedCount={COLLAPSED_COUNT}
    />
  );
}
