import { addDuration } from "@tarang/domain/common";
import type { Doubt, DoubtReply } from "@tarang/domain/doubts";
import { BATCH, STUDENT, TEACHER } from "../factories";

/** An open doubt from an hour ago. */
export function buildDoubt(fields: Partial<Doubt> = {}, student = STUDENT, batch = BATCH): Doubt {
  const createdAt = fields.createdAt ?? addDuration(new Date(), { hours: -1 });
  return {
    id: "doubt1",
    batchId: batch.id,
    teacherId: batch.teacherId,
    studentId: student.id,
    studentName: student.name,
    chapter: "Rotational motion",
    text: "Why does friction do no work in pure rolling?",
    imageKeys: [],
    question: null,
    status: "open",
    isFollowUp: false,
    waitingSince: createdAt,
    updatedAt: createdAt,
    createdAt,
    ...fields,
  };
}

export function buildDoubtReply(fields: Partial<DoubtReply> = {}, author = TEACHER): DoubtReply {
  return {
    id: "reply1",
    doubtId: "doubt1",
    authorId: author.id,
    authorName: author.name,
    text: "The contact point is at rest.",
    imageKeys: [],
    createdAt: addDuration(new Date(), { minutes: -30 }),
    ...fields,
  };
}
