import { randomInt } from "node:crypto";
import { defineCollection } from "@tarang/domain/common";
import { LINK_CODE_ALPHABET, LINK_CODE_LENGTH } from "@tarang/domain/parents";
import { range } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { getCollection, runTransaction, type CallerContext, type Context } from "../core";

/** A student's current code. The id is the student's id. */
interface LinkCode {
  id: string;
  studentId: string;
  code: string;
  updatedAt: Date;
}

export const linkCodes = defineCollection<LinkCode>("linkCodes");

export async function findLinkCode(context: Context, transaction: Transaction, code: string) {
  const query = getCollection(context, linkCodes).where("code", "==", code).limit(1);
  return (await transaction.get(query)).docs[0]?.data() ?? null;
}

function generateCode(): string {
  return range(LINK_CODE_LENGTH)
    .map(() => LINK_CODE_ALPHABET.charAt(randomInt(LINK_CODE_ALPHABET.length)))
    .join("");
}

async function saveNewCode(context: CallerContext, transaction: Transaction) {
  const studentId = context.caller.id;
  let code = generateCode();
  while (await findLinkCode(context, transaction, code)) code = generateCode();
  transaction.set(getCollection(context, linkCodes).doc(studentId), {
    id: studentId,
    studentId,
    code,
    updatedAt: context.getNow(),
  });
  return { code };
}

/** Creates the code on first use. */
export function getLinkCode(context: CallerContext): Promise<{ code: string }> {
  const reference = getCollection(context, linkCodes).doc(context.caller.id);
  return runTransaction(context, async (transaction) => {
    const current = (await transaction.get(reference)).data();
    return current ? { code: current.code } : saveNewCode(context, transaction);
  });
}

export function regenerateLinkCode(context: CallerContext): Promise<{ code: string }> {
  return runTransaction(context, (transaction) => saveNewCode(context, transaction));
}
