import {
  MAX_WRITES_PER_WINDOW,
  WRITE_WINDOW,
  writeCounters,
  type WriteCounter,
  type WriteKind,
} from "@tarang/domain/auth";
import { addDuration, AppError, getErrorCode, joinIds } from "@tarang/domain/common";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { increment, serverTimestamp } from "firebase/firestore";
import { useCallback } from "react";
import { setDocument, updateDocument, useServices, type Database, type Write } from "../services";
import { useAccountStorage } from "./accountStorage";
import { getServerNow } from "./serverClock";

/** A concurrent commit can fill the counter, and another can then start its next window. */
const MAX_ATTEMPT_COUNT = 3;

interface Count {
  kind: WriteKind;
  userId: string;
  subjectId: string;
}

function buildCounterWrite(counter: WriteCounter | null, { kind, userId, subjectId }: Count) {
  const id = joinIds(kind, userId);
  const latest = { subjectId, countedAt: serverTimestamp() };
  if (counter && counter.count < MAX_WRITES_PER_WINDOW[kind]) {
    return updateDocument(writeCounters, id, { ...latest, count: increment(1) });
  }
  if (counter && getServerNow() < addDuration(counter.windowStartedAt, WRITE_WINDOW)) {
    throw new AppError("hourlyLimitReached");
  }
  const window = { count: 1, windowStartedAt: serverTimestamp() };
  return setDocument(writeCounters, id, { kind, userId, ...window, ...latest });
}

/** Commits `writes` with the counter that the rules require, or throws `hourlyLimitReached`. */
export async function commitCounted(database: Database, count: Count, writes: Write[]) {
  const getCounter = () => database.getDocument(writeCounters, joinIds(count.kind, count.userId));
  for (let attemptCount = 1; ; attemptCount += 1) {
    const counter = await getCounter();
    try {
      return await database.commit(...writes, buildCounterWrite(counter, count));
    } catch (error) {
      const isConflict =
        getErrorCode(error) === "forbidden" && !isEqual(await getCounter(), counter);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** `subjectId` is the value that the rules of the written collection pass to `isCounted`. */
export function useCountedCommit(kind: WriteKind) {
  const { database } = useServices();
  const { userId } = useAccountStorage();
  return useCallback(
    (subjectId: string, ...writes: Write[]) =>
      commitCounted(database, { kind, userId, subjectId }, writes),
    [database, kind, userId],
  );
}
