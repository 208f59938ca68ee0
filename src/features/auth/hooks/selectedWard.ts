import type { ParentLink } from "@tarang/domain/auth";
import { Store, useStore } from "../../../lib/store";

/** The student id of the ward on Home and on Fees. */
export const selectedWardStore = new Store<string | null>(null);

/** Falls back to the first ward when the selected one is not among `links`. */
export function useSelectedWard(links: ParentLink[]): ParentLink | undefined {
  const selectedId = useStore(selectedWardStore);
  return links.find(({ studentId }) => studentId === selectedId) ?? links[0];
}
