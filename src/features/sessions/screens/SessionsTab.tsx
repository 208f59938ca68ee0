import type { Batch } from "@tarang/domain/courses";

export function SessionsTab(_props: { batch: Batch }) {
  return null;
}
