import { clamp } from "es-toolkit/math/clamp";
import { defineCollection } from "../common";

/** Written by the student. The id is `{sessionId}_{studentId}`. */
export interface WatchProgress {
  id: string;
  sessionId: string;
  batchId: string;
  studentId: string;
  positionSec: number;
  /** The recording's length as the player measured it. */
  durationSec: number;
  updatedAt: Date;
}

export const watchProgress = defineCollection<WatchProgress>("watchProgress");

export type WatchPosition = Pick<WatchProgress, "positionSec" | "durationSec">;

const FINISHED_FRACTION = 0.98;

/** From 0 to 1. It is exactly 1 for a recording that counts as finished. */
export function getWatchedFraction({ positionSec, durationSec }: WatchPosition): number {
  const fraction = durationSec > 0 ? clamp(positionSec / durationSec, 0, 1) : 0;
  return fraction >= FINISHED_FRACTION ? 1 : fraction;
}

/** A finished recording starts again from the beginning. */
export function getResumePositionSec(position: WatchPosition | null): number {
  return position === null || getWatchedFraction(position) === 1 ? 0 : position.positionSec;
}
