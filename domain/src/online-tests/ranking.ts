import { round } from "es-toolkit/math/round";

export interface RankedScore {
  id: string;
  score: number;
  submittedAt: Date;
}

export interface Standing {
  rank: number;
  /** 100 × attempts scoring at or below ÷ all attempts. */
  percentile: number;
}

function compareScores(first: RankedScore, second: RankedScore): number {
  return second.score - first.score || first.submittedAt.getTime() - second.submittedAt.getTime();
}

/** Orders by score, then by earlier submission. Attempts equal in both share a rank (1, 1, 3). */
export function rankScores(scores: RankedScore[]): Map<string, Standing> {
  const sorted = [...scores].sort(compareScores);
  const standings = new Map<string, Standing>();
  let rank = 1;
  let higherScoreCount = 0;
  sorted.forEach((entry, index) => {
    const previous = sorted[index - 1] ?? entry;
    if (compareScores(previous, entry) !== 0) rank = index + 1;
    if (previous.score !== entry.score) higherScoreCount = index;
    const percentile = round((100 * (sorted.length - higherScoreCount)) / sorted.length, 2);
    standings.set(entry.id, { rank, percentile });
  });
  return standings;
}
