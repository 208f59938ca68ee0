import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MIN, MAX_CODE_ATTEMPTS } from "@tarang/domain/auth";
import { addDuration, AppError, defineCollection, type Language } from "@tarang/domain/common";
import {
  consumeRateLimit,
  getCollection,
  isSignatureValid,
  runTransaction,
  signMessage,
  type Context,
  type PublicContext,
} from "../core";
import { assertContactReachable, createCodeMessage, trySendMessage } from "./messages";

/** One per contact: its current code, and its failed guesses across codes. */
interface SignInCode {
  id: string;
  /** Null once the code is used. */
  codeHash: string | null;
  codeExpiresAt: Date;
  attemptCount: number;
  recentFailures?: Date[];
  expiresAt: Date;
}

const signInCodes = defineCollection<SignInCode>("signInCodes");

const REQUESTS_PER_CONTACT = { name: "codePerContact", maxCount: 8, windowMin: 60 };
const REQUESTS_PER_ADDRESS = { name: "codePerAddress", maxCount: 600, windowMin: 60 };
const MAX_FAILURES_PER_DAY = 20;

function getCodeReference(context: Context, contact: string) {
  return getCollection(context, signInCodes).doc(signMessage(context.signingSecret, contact));
}

export async function requestCode(
  context: PublicContext,
  { contact, language }: { contact: string; language: Language },
): Promise<void> {
  assertContactReachable(context, contact);
  await consumeRateLimit(context, REQUESTS_PER_ADDRESS, context.ipAddress);
  await consumeRateLimit(context, REQUESTS_PER_CONTACT, contact);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const now = context.getNow();
  await getCodeReference(context, contact).set(
    {
      codeHash: signMessage(context.signingSecret, `${contact}:${code}`),
      codeExpiresAt: addDuration(now, { minutes: CODE_LIFETIME_MIN }),
      attemptCount: 0,
      expiresAt: addDuration(now, { days: 2 }),
    },
    { merge: true },
  );
  const isSent = await trySendMessage(context, contact, createCodeMessage(code)[language]);
  if (!isSent) throw new AppError("codeNotSent");
}

/** Uses up the code that was sent to `contact`, or throws if `code` is not that code. */
export async function consumeCode(context: Context, contact: string, code: string): Promise<void> {
  const reference = getCodeReference(context, contact);
  const now = context.getNow();

  // The error is returned, because throwing would roll back the count of the failed guess.
  const error = await runTransaction(context, async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored?.codeHash || stored.codeExpiresAt <= now) return new AppError("codeExpired");

    const dayAgo = addDuration(now, { days: -1 });
    const recentFailures = (stored.recentFailures ?? []).filter((failedAt) => failedAt > dayAgo);
    if (recentFailures.length >= MAX_FAILURES_PER_DAY) return new AppError("rateLimited");
    if (stored.attemptCount >= MAX_CODE_ATTEMPTS) return new AppError("tooManyGuesses");

    if (isSignatureValid(context.signingSecret, `${contact}:${code}`, stored.codeHash)) {
      transaction.update(reference, { codeHash: null });
      return null;
    }
    transaction.update(reference, {
      attemptCount: stored.attemptCount + 1,
      recentFailures: [...recentFailures, now],
    });
    return new AppError("wrongCode");
  });
  if (error) throw error;
}
