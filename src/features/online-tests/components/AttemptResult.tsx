import { isMistake, type Attempt, type OutcomeCounts } from "@tarang/domain/online-tests";
import { orderBy } from "es-toolkit/array/orderBy";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Footer,
  Header,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  StatRow,
} from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useActiveEnrollments } from "../../courses";
import { useProgressCleanup } from "../hooks/answerSheet";
import { useSubmittedAttempts } from "../hooks/attempts";
import { usePaperCleanup, useSolutions } from "../hooks/papers";
import { ChapterBars } from "./ChapterBars";
import { ScoreHero } from "./ScoreHero";

function OutcomeCountsCard({ counts }: { counts: OutcomeCounts }) {
  const { t } = useTranslation("onlineTests");
  const outcomes = (["correct", "partial", "wrong", "skipped", "dropped"] as const).filter(
    (outcome) => counts[outcome] > 0 || (outcome !== "partial" && outcome !== "dropped"),
  );
  return (
    <Card>
      <StatRow
        stats={outcomes.map((outcome) => ({
          label: t(`outcomes.${outcome}`),
          value: counts[outcome],
        }))}
      />
    </Card>
  );
}

function SubmissionNotes({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation("onlineTests");
  return (
    <>
      {attempt.isAutoSubmitted && <Banner icon="timer-outline" message={t("result.auto")} />}
      {attempt.lateAnswerCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t("result.late", { count: attempt.lateAnswerCount })}
        />
      )}
      {attempt.results === null && (
        <Banner icon="lock-closed-outline" message={t("result.reviewLocked")} />
      )}
      {attempt.rescoredVersion !== null && (
        <Banner icon="key-outline" message={t("result.rescored")} />
      )}
    </>
  );
}

function NextSteps({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const { testId, batchId, studentId } = attempt;
  const isEnrolled = useActiveEnrollments(studentId).data?.some(
    (enrollment) => enrollment.batchId === batchId,
  );
  const mistakeCount = attempt.results?.filter(isMistake).length ?? 0;
  return (
    <ListCard>
      {mistakeCount > 0 && (
        <ListRow
          icon="refresh-outline"
          tone="review"
          title={t("result.practise", { count: mistakeCount })}
          subtitle={t("result.practiseDetail")}
          onPress={() => navigation.navigate("MistakePractice", { testId })}
        />
      )}
      {attempt.rank !== null && isEnrolled && (
        <ListRow
          icon="trophy-outline"
          tone="warning"
          title={t("result.leaderboard")}
          subtitle={t("result.leaderboardDetail")}
          onPress={() => navigation.navigate("Leaderboard", { batchId, testId })}
        />
      )}
      <ListRow
        icon="trending-up-outline"
        title={t("performance.title")}
        subtitle={t("performance.detail")}
        onPress={() => navigation.navigate("Performance", { studentId, batchId })}
      />
    </ListCard>
  );
}

interface AttemptResultProps {
  attempt: Attempt;
  /** The test's current closing time, which an extension moves. */
  closesAt?: Date;
}

export function AttemptResult({ attempt, closesAt = attempt.testClosesAt }: AttemptResultProps) {
  const { t } = useTranslation("onlineTests");
  const navigation = useAppNavigation();
  const { testId, counts, submittedAt } = attempt;
  const isReleased = attempt.results !== null;
  const chapters = orderBy(
    attempt.chapterScores ?? [],
    [({ correctCount, questionCount }) => correctCount / questionCount],
    ["desc"],
  );
  // Both are fetched here, so that a result that was seen once can be found and reviewed offline.
  useSubmittedAttempts();
  useSolutions(isReleased ? testId : null, attempt.scoredVersion);
  usePaperCleanup(testId);
  useProgressCleanup(testId);
  const subtitle = joinDetails(t("result.title"), submittedAt && formatDate(submittedAt));
  return (
    <Screen header={<Header title={attempt.testTitle} subtitle={subtitle} />}>
      <ScrollContent>
        <ScoreHero attempt={attempt} closesAt={closesAt} />
        {counts && <OutcomeCountsCard counts={counts} />}
        <SubmissionNotes attempt={attempt} />
        {chapters.length > 0 && (
          <Section title={t("result.byChapter")}>
            <ChapterBars chapters={chapters} />
          </Section>
        )}
        <NextSteps attempt={attempt} />
      </ScrollContent>
      {isReleased && (
        <Footer>
          <Button
            label={t("result.review")}
            onPress={() => navigation.navigate("TestSolutions", { testId })}
          />
        </Footer>
      )}
    </Screen>
  );
}
