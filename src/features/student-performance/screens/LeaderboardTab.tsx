import type { Batch } from "@tarang/domain/courses";

export function LeaderboardTab(_props: { batch: Batch }) {
  return null;
}
