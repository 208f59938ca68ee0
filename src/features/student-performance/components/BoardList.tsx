import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Chip,
  ChipRow,
  Column,
  EmptyState,
  QueryList,
  Text,
  Toolbar,
} from "../../../components/ui";
import { useLeaderboard, type Board } from "../hooks/leaderboard";
import { LeaderboardRow } from "./LeaderboardRow";
import { Podium, PODIUM_SIZE } from "./Podium";

interface BoardListProps {
  batchId: string;
  groupBoards: Board[];
  /** Oldest first. */
  tests: { testId: string; title: string }[];
  initialTestId?: string;
  /** Changes whenever the server has rebuilt the ranks. */
  version: string;
  renderFooter: (board: Board) => ReactNode;
}

/** The chips that choose a leaderboard, and the chosen one. */
export function BoardList(props: BoardListProps) {
  const { batchId, groupBoards, tests, initialTestId, version, renderFooter } = props;
  const { t } = useTranslation("studentPerformance");
  const [selectedId, setSelectedId] = useState(initialTestId);
  const batchBoard: Board = { kind: "batch", id: batchId, label: t("leaderboard.wholeBatch") };
  const testBoards = tests
    .map(({ testId, title }): Board => ({ kind: "test", id: testId, label: title }))
    .reverse();
  // The test that was asked for comes first, so that its chip is in view.
  const boards = [
    ...testBoards.filter(({ id }) => id === initialTestId),
    batchBoard,
    ...groupBoards,
    ...testBoards.filter(({ id }) => id !== initialTestId),
  ];
  const board = boards.find(({ id }) => id === selectedId) ?? batchBoard;

  const query = useLeaderboard(batchId, board, version);
  const entries = query.data?.map((entry) =>
    board.kind === "group" ? { ...entry, rank: entry.groupRank ?? entry.rank } : entry,
  );
  const hasEntries = entries !== undefined && entries.length > 0;
  const note =
    board.kind === "test"
      ? t("leaderboard.testNote")
      : t("leaderboard.totalNote", { count: tests.length });

  return (
    <>
      {boards.length > 1 && (
        <Toolbar>
          <ChipRow>
            {boards.map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                isSelected={id === board.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ChipRow>
        </Toolbar>
      )}
      <Column isFlexible>
        <QueryList
          key={board.id}
          query={{ ...query, data: entries?.slice(PODIUM_SIZE) }}
          renderItem={(entry) => <LeaderboardRow entry={entry} />}
          header={
            hasEntries && (
              <Column gap="sm">
                <Podium entries={entries} />
                <Text variant="caption" color="muted" align="center">
                  {note}
                </Text>
              </Column>
            )
          }
          empty={
            !hasEntries && (
              <EmptyState
                illustration="orbit"
                title={t("leaderboard.emptyTitle")}
                message={t(
                  tests.length > 0 ? "leaderboard.emptyBoard" : "leaderboard.emptyMessage",
                )}
              />
            )
          }
        />
      </Column>
      {renderFooter(board)}
    </>
  );
}
