import { randomInt } from "node:crypto";
import { completeSignUpContract, users, type User } from "@tarang/domain/auth";
import type { Role } from "@tarang/domain/common";
import { createInvitation } from "../../functions/src/auth";
import { reserveUserId } from "../../functions/src/auth/contacts";
import { requireDocument } from "../../functions/src/core";
import type { BackendDriver } from "../BackendDriver";

export function createRandomPhone(): string {
  return `+918${String(randomInt(1e9)).padStart(9, "0")}`;
}

interface NewAccount {
  role: Role;
  name: string;
  contact?: string;
}

/** Creates an account through the sign-up handler, as after a verified code. */
export async function signUp(
  driver: BackendDriver,
  { role, name, contact = createRandomPhone() }: NewAccount,
): Promise<User> {
  if (role === "teacher") await createInvitation(driver.context, contact);
  const id = await reserveUserId(driver.context, contact);
  await driver.context.auth.createUser({ uid: id });
  await driver.call(completeSignUpContract, { id }, { role, name, language: "en" });
  return requireDocument(driver.context, users, id);
}
