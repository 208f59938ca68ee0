import { defineCollection } from "../common";

export const WRITE_WINDOW = { hours: 1 };

/** The writes that notify someone or fan out. firestore/rules/write-limits.rules has the same figures. */
export const MAX_WRITES_PER_WINDOW = {
  announcement: 200,
  assignment: 60,
  batch: 60,
  chatMessage: 300,
  chatReadMarker: 600,
  course: 60,
  doubt: 30,
  doubtReply: 300,
  handRaise: 60,
  materialFile: 100,
  rename: 10,
  teacherClassMessage: 300,
};

export type WriteKind = keyof typeof MAX_WRITES_PER_WINDOW;

/**
 * Committed with each limited write, so that the rules can count. A full counter starts again once
 * its window has passed. The id is `{kind}_{userId}`.
 */
export interface WriteCounter {
  id: string;
  kind: WriteKind;
  userId: string;
  count: number;
  windowStartedAt: Date;
  /** What the latest commit wrote, so that one count cannot admit many documents. */
  subjectId: string;
  countedAt: Date;
}

export const writeCounters = defineCollection<WriteCounter>("writeCounters");
