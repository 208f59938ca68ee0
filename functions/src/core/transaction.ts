import { AppError, type Collection, type Entity } from "@tarang/domain/common";
import { retry } from "es-toolkit";
import type { ReadOnlyTransactionOptions, Transaction } from "firebase-admin/firestore";
import type { Context } from "./context";
import { getCollection } from "./firestore";

const CLOSED_TRANSACTION_RETRY_COUNT = 3;

function isTransactionClosed(error: unknown): boolean {
  return String(error).includes("Transaction is invalid or closed");
}

/**
 * Runs a Firestore transaction. A read that lost a lock conflict can be resent in its aborted
 * transaction; the SDK does not retry that failure, so this does.
 */
export function runTransaction<Result>(
  { firestore }: Pick<Context, "firestore">,
  update: (transaction: Transaction) => Promise<Result>,
  options?: ReadOnlyTransactionOptions,
): Promise<Result> {
  return retry(() => firestore.runTransaction(update, options), {
    retries: CLOSED_TRANSACTION_RETRY_COUNT,
    shouldRetry: isTransactionClosed,
  });
}

export async function requireInTransaction<T extends Entity>(
  context: Context,
  transaction: Transaction,
  collection: Collection<T>,
  id: string,
): Promise<T> {
  const document = (await transaction.get(getCollection(context, collection).doc(id))).data();
  if (!document) throw new AppError("notFound", { collection: collection.name });
  return document;
}
