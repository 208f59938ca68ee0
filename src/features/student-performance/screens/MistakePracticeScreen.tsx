import type { MistakeCounts, TestResult } from "@tarang/domain/student-performance";
import { orderBy } from "es-toolkit/array/orderBy";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  EmptyState,
  Header,
  HeroCard,
  ListCard,
  ListRow,
  ListSkeleton,
  Pill,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Text,
} from "../../../components/ui";
import { formatDate } from "../../../lib/format";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { combineQueries, mapQuery } from "../../../lib/query";
import { useAccount } from "../../auth";
import { ExpandableSection } from "../components/ExpandableSection";
import { useMistakeCounts } from "../hooks/practice";
import { useSummaries } from "../hooks/summaries";
import { PracticeRoundScreen } from "./PracticeRoundScreen";

const COLLAPSED_ROW_COUNT = 5;

export function MistakePracticeScreen({ route }: ScreenProps<"MistakePractice">) {
  const { testId, chapter } = route.params;
  return testId || chapter ? <PracticeRoundScreen route={route} /> : <PracticeOverview />;
}

function PracticeOverview() {
  const { t } = useTranslation("studentPerformance");
  const query = combineQueries({
    counts: useMistakeCounts(),
    missedTests: mapQuery(useSummaries(useAccount().userId), (summaries) =>
      summaries
        .filter(({ isActive }) => isActive)
        .flatMap(({ results }) => results.filter(({ score }) => score === null)),
    ),
  });
  return (
    <Screen header={<Header title={t("practice.title")} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
        {({ counts, missedTests }) => (
          <ScrollContent onRefresh={query.refetch}>
            {counts.totalCount > 0 ? (
              <Mistakes counts={counts} />
            ) : (
              <EmptyState
                illustration="prism"
                title={t("practice.emptyTitle")}
                message={t("practice.emptyMessage")}
              />
            )}
            <MissedTests tests={missedTests} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function Mistakes({ counts }: { counts: MistakeCounts }) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  return (
    <>
      <HeroCard>
        <Row>
          <Pill tone="hero" icon="infinite-outline" label={t("practice.hint")} />
        </Row>
        <Column gap="xxs">
          <Text role="heading" variant="title" color="onHero">
            {t("practice.count", { count: counts.totalCount })}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t("practice.intro")}
          </Text>
        </Column>
        <Button
          variant="highlight"
          icon="play"
          label={t("practice.start")}
          onPress={() => navigation.navigate("PracticeRound", {})}
        />
      </HeroCard>
      <ExpandableSection
        title={t("practice.byChapter")}
        items={counts.chapters}
        collapsedCount={COLLAPSED_ROW_COUNT}
      >
        {(chapters) => (
          <ListCard>
            {chapters.map(({ chapter, count }) => (
              <ListRow
                key={chapter}
                icon="refresh-outline"
                tone="review"
                title={chapter}
                subtitle={t("practice.questionCount", { count })}
                onPress={() => navigation.navigate("PracticeRound", { chapter })}
              />
            ))}
          </ListCard>
        )}
      </ExpandableSection>
    </>
  );
}

function MissedTests({ tests }: { tests: TestResult[] }) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  return (
    <ExpandableSection
      title={t("practice.missedTests")}
      items={orderBy(tests, ["closedAt"], ["desc"])}
      collapsedCount={COLLAPSED_ROW_COUNT}
    >
      {(visibleTests) => (
        <ListCard>
          {visibleTests.map(({ testId, title, closedAt }) => (
            <ListRow
              key={testId}
              icon="document-text-outline"
              title={title}
              subtitle={formatDate(closedAt)}
              onPress={() => navigation.navigate("PracticeRound", { testId })}
            />
          ))}
        </ListCard>
      )}
    </ExpandableSection>
  );
}
