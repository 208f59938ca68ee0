import { parentLinks, type User } from "@tarang/domain/auth";
import type { BackendDriver } from "../../../dev/BackendDriver";
import { signUp } from "../../../dev/seed/accounts";
import { buildParentLink } from "../factories";

export async function createLinkedParent(backend: BackendDriver, student: User): Promise<User> {
  const parent = await signUp(backend, { role: "parent", name: "Rekha Sharma" });
  await backend.save(parentLinks, buildParentLink(parent, student));
  return parent;
}
