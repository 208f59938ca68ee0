import { listTakenTests, type PerformanceSummary } from "@tarang/domain/student-performance";
import { useTranslation } from "react-i18next";
import { Button, Footer, ListSkeleton, QueryView, Row } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { useAccount } from "../../auth";
import type { Board } from "../hooks/leaderboard";
import { usePeerGroups } from "../hooks/peerGroups";
import { useBatchInsight, useSummaries } from "../hooks/summaries";
import { BoardList } from "./BoardList";
import { OwnRow, type OwnScore } from "./LeaderboardRow";

interface LeaderboardsProps {
  batchId: string;
  initialTestId?: string;
}

/** The leaderboards of a batch, its peer groups and its tests. It renders inside a `Screen`. */
export function Leaderboards(props: LeaderboardsProps) {
  const { role } = useAccount();
  return role === "teacher" ? <TeacherBoards {...props} /> : <StudentBoards {...props} />;
}

function findOwnScore(summary: PerformanceSummary, board: Board): OwnScore | null {
  if (board.kind === "test") {
    const test = listTakenTests(summary.results).find(({ testId }) => testId === board.id);
    return test ? { standing: test, score: test.score } : null;
  }
  const standing = board.kind === "group" ? summary.group?.standing : summary.standing;
  return standing ? { standing, score: summary.totalMarks } : null;
}

function StudentBoards(props: LeaderboardsProps) {
  const { t } = useTranslation("studentPerformance");
  const query = useSummaries(useAccount().userId);

  function renderOwnRow(summary: PerformanceSummary | undefined, board: Board) {
    if (!summary?.results.length) return null;
    return (
      <Footer>
        <OwnRow
          name={summary.studentName}
          ownScore={findOwnScore(summary, board)}
          absenceText={t(
            board.kind === "test" ? "leaderboard.missedTest" : "leaderboard.notRanked",
          )}
        />
      </Footer>
    );
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
      {(summaries) => {
        const summary = summaries.find(({ batchId }) => batchId === props.batchId);
        const group = summary?.group;
        return (
          <BoardList
            {...props}
            groupBoards={
              group ? [{ kind: "group", id: group.id, label: t("leaderboard.myGroup") }] : []
            }
            tests={summary?.results ?? []}
            version={JSON.stringify(summary ?? null)}
            renderFooter={(board) => renderOwnRow(summary, board)}
          />
        );
      }}
    </QueryView>
  );
}

function TeacherBoards(props: LeaderboardsProps) {
  const { batchId } = props;
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const query = combineQueries({
    insight: useBatchInsight(batchId),
    groups: usePeerGroups(batchId),
  });
  const footer = (
    <Footer>
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label={t("groups.title")}
          onPress={() => navigation.navigate("PeerGroups", { batchId })}
        />
        <Button
          isFlexible
          label={t("insights.shortTitle")}
          onPress={() => navigation.navigate("BatchInsights", { batchId })}
        />
      </Row>
    </Footer>
  );
  return (
    <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
      {({ insight, groups }) => (
        <BoardList
          {...props}
          groupBoards={groups.map(({ id, name }) => ({ kind: "group", id, label: name }))}
          tests={insight?.tests ?? []}
          version={insight?.refreshedAt.toISOString() ?? ""}
          renderFooter={() => footer}
        />
      )}
    </QueryView>
  );
}
