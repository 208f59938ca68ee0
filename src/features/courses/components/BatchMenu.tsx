import type { Batch } from "@tarang/domain/courses";

export function BatchMenu(_props: { batch: Batch }) {
  return null;
}
