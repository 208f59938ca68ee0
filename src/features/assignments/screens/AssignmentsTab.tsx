import type { Batch } from "@tarang/domain/courses";

export function AssignmentsTab(_props: { batch: Batch }) {
  return null;
}
