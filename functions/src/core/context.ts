import type { User } from "@tarang/domain/auth";
import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { Services } from "../services/Services";

/** Everything that a handler uses from outside itself. */
export interface Context {
  firestore: Firestore;
  auth: Auth;
  services: Services;
  /** The key for hashes of sign-in codes and for signed URLs. */
  signingSecret: string;
  /** The public base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
  getNow: () => Date;
}

export interface RequestOrigin {
  /** The Auth user, who may not have completed sign-up. */
  userId: string | null;
  ipAddress: string;
}

export type PublicContext = Context & RequestOrigin;

export interface CallerContext extends Context {
  /** An active account with a role that the contract allows. */
  caller: User;
}
