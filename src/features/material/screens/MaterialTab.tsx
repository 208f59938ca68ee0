import type { Batch } from "@tarang/domain/courses";

export function MaterialTab(_props: { batch: Batch }) {
  return null;
}
