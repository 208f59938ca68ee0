import { writeCounters } from "@tarang/domain/auth";
import { doc, serverTimestamp, writeBatch } from "firebase/firestore";
import { buildWriteCounter } from "../factories";

/** The counter that `user` commits with their first write of `kind`. */
export function buildFirstCount(user, kind, subjectId) {
  const now = serverTimestamp();
  return buildWriteCounter(user, kind, { subjectId, windowStartedAt: now, countedAt: now });
}

/** A write batch that holds the first count of `user`, to which the limited write is added. */
export function createCountedBatch(firestore, user, kind, subjectId) {
  const { id, ...fields } = buildFirstCount(user, kind, subjectId);
  return writeBatch(firestore).set(doc(firestore, writeCounters.name, id), fields);
}
