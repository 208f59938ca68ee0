import { announcements } from "@tarang/domain/announcements";
import { serverTimestamp } from "firebase/firestore";
import { BATCH_MEMBERS } from "../support/actors";
import { buildAnnouncement } from "../support/announcements/factories";

const row = {
  collection: announcements,
  document: buildAnnouncement(),
  create: (actor) =>
    buildAnnouncement({ postId: "post2", teacherId: actor.id, createdAt: serverTimestamp() }),
  update: { title: "Mock test on Monday" },
  editableFields: ["kind", "title", "body"],
  counts: { create: (id) => ["announcement", id], update: () => ["announcement", "post1"] },
};
const allowed = {
  get: BATCH_MEMBERS,
  create: ["teacher"],
  update: ["teacher"],
  delete: ["teacher"],
};

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      ...row,
      title: "by batch",
      listBy: ["batchId"],
      allowed: { ...allowed, list: ["student", "classmate"] },
    },
    {
      ...row,
      title: "by teacher",
      listBy: ["teacherId"],
      allowed: { ...allowed, list: ["teacher"] },
    },
  ],
  callables: [],
};
