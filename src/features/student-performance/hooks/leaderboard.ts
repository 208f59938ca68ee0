import { leaderboardEntries } from "@tarang/domain/student-performance";
import { useEffect, useEffectEvent, useRef } from "react";
import { useInvalidate, usePagedList } from "../../../lib/query";

/** `id` is that of the batch, the peer group or the test. */
export interface Board {
  kind: "batch" | "group" | "test";
  id: string;
  label: string;
}

/** The rows are read again when `version` changes, as no one listens to the rows themselves. */
export function useLeaderboard(batchId: string, board: Board, version: string) {
  const invalidate = useInvalidate();
  const shownVersion = useRef(version);
  const invalidateRows = useEffectEvent(() => invalidate([leaderboardEntries]));
  useEffect(() => {
    if (shownVersion.current !== version) invalidateRows();
    shownVersion.current = version;
  }, [version]);

  return usePagedList({
    collection: leaderboardEntries,
    where: [
      ["batchId", "==", batchId],
      [board.kind === "group" ? "groupId" : "boardId", "==", board.id],
    ],
    orderBy: [["rank", "asc"]],
  });
}
