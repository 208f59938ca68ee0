import { formatMarks, sumMarks } from "@tarang/domain/online-tests";
import {
  countWrongAnswers,
  isWeakChapter,
  listTakenTests,
  type PerformanceSummary,
} from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow } from "../../../components/ui";
import { getFirstName } from "../../../lib/names";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { ChapterSection } from "./ChapterSection";
import { RankHistory } from "./RankHistory";
import { ScoreTrendCard, toTrendPoints } from "./ScoreTrendCard";

/** The trend, ranks, chapters and lost marks of a student with at least one ranked attempt. */
export function ScoreDetails({ summary }: { summary: PerformanceSummary }) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const isOwn = useAccount().userId === summary.studentId;
  const tests = listTakenTests(summary.results);
  const penaltyMarks = sumMarks(tests.map((test) => test.penaltyMarks));
  const weakest = summary.chapters.find(isWeakChapter);
  return (
    <>
      <ScoreTrendCard
        title={t("scoreTrend")}
        seriesName={isOwn ? t("you") : getFirstName(summary.studentName)}
        points={toTrendPoints(tests)}
      />
      <RankHistory tests={tests} />
      <ChapterSection title={t("chapterAccuracy")} chapters={summary.chapters} />
      <ListCard>
        <ListRow
          icon="remove-circle-outline"
          tone={penaltyMarks > 0 ? "danger" : "success"}
          title={t("marksLost", { count: penaltyMarks, marks: formatMarks(penaltyMarks) })}
          subtitle={t("wrongAnswers", { count: countWrongAnswers(tests) })}
        />
        {isOwn && weakest && (
          <ListRow
            icon="bulb-outline"
            tone="warning"
            title={t("studyNext", { chapter: weakest.chapter })}
            subtitle={t("chapterCounts", { ...weakest })}
            onPress={() => navigation.navigate("PracticeRound", { chapter: weakest.chapter })}
          />
        )}
        {isOwn && (
          <ListRow
            icon="refresh-outline"
            tone="review"
            title={t("practice.entry")}
            subtitle={t("practice.hint")}
            onPress={() => navigation.navigate("MistakePractice", {})}
          />
        )}
        {isOwn && summary.isActive && (
          <ListRow
            icon="podium-outline"
            title={t("leaderboard.title")}
            subtitle={summary.batchName}
            onPress={() => navigation.navigate("Leaderboard", { batchId: summary.batchId })}
          />
        )}
      </ListCard>
    </>
  );
}
