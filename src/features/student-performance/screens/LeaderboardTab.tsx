import type { Batch } from "@tarang/domain/courses";
import { Leaderboards } from "../components/Leaderboards";

export function LeaderboardTab({ batch }: { batch: Batch }) {
  return <Leaderboards batchId={batch.id} />;
}
