import type { Batch } from "@tarang/domain/courses";

export function BatchTestsTab(_props: { batch: Batch }) {
  return null;
}
