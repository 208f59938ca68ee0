import { parseTargetLink, type Target } from "@tarang/domain/common";
import { Store } from "./store";

/** The target of a link or a tapped push. It waits here until a signed-in navigator opens it. */
export const pendingTargetStore = new Store<Target | null>(null);

export function openLink(url: string): void {
  const target = parseTargetLink(url);
  if (target) pendingTargetStore.set(target);
}
