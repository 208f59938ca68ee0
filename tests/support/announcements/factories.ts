import type { Announcement } from "@tarang/domain/announcements";
import { joinIds } from "@tarang/domain/common";
import { BATCH } from "../factories";

export function buildAnnouncement(fields: Partial<Announcement> = {}, batch = BATCH): Announcement {
  const postId = fields.postId ?? "post1";
  return {
    id: joinIds(postId, batch.id),
    postId,
    batchId: batch.id,
    teacherId: batch.teacherId,
    isForAllBatches: false,
    kind: "exam",
    title: "Mock test on Sunday",
    body: "It covers all of mechanics.",
    link: null,
    createdAt: new Date(),
    ...fields,
  };
}
