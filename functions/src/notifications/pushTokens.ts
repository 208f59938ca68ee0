import { users } from "@tarang/domain/auth";
import { MAX_PUSH_TOKEN_COUNT } from "@tarang/domain/notifications";
import { FieldValue } from "firebase-admin/firestore";
import { getCollection, runTransaction, type CallerContext } from "../core";

/** Moves the token to the caller, so that a phone never gets a previous account's pushes. */
export function registerPushToken(context: CallerContext, { token }: { token: string }) {
  const userCollection = getCollection(context, users);
  const callerReference = userCollection.doc(context.caller.id);
  return runTransaction(context, async (transaction) => {
    const holders = await transaction.get(
      userCollection.where("pushTokens", "array-contains", token),
    );
    const tokens = (await transaction.get(callerReference)).data()?.pushTokens ?? [];
    for (const holder of holders.docs.filter(({ id }) => id !== context.caller.id)) {
      transaction.update(holder.ref, { pushTokens: FieldValue.arrayRemove(token) });
    }
    if (tokens.includes(token)) return;
    transaction.update(callerReference, {
      pushTokens: [...tokens, token].slice(-MAX_PUSH_TOKEN_COUNT),
    });
  });
}
