import type { Batch } from "@tarang/domain/courses";

export function RosterTab(_props: { batch: Batch }) {
  return null;
}
