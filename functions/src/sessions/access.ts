import { AppError } from "@tarang/domain/common";
import { sessions, type Session } from "@tarang/domain/sessions";
import type { Transaction } from "firebase-admin/firestore";
import { requireDocument, requireInTransaction, runTransaction, type CallerContext } from "../core";

export async function requireOwnedSession(context: CallerContext, sessionId: string) {
  const session = await requireDocument(context, sessions, sessionId);
  if (session.teacherId !== context.caller.id) throw new AppError("forbidden");
  return session;
}

/** Runs `change` in a transaction, on the current state of the caller's own session. */
export function changeOwnedSession<Result>(
  context: CallerContext,
  sessionId: string,
  change: (transaction: Transaction, session: Session) => Result | Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    const session = await requireInTransaction(context, transaction, sessions, sessionId);
    if (session.teacherId !== context.caller.id) throw new AppError("forbidden");
    return change(transaction, session);
  });
}
