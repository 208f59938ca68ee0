import { announcements } from "@tarang/domain/announcements";
import { defineTrigger, defineUserData, type Feature } from "../core";
import { deliverAnnouncement } from "./delivery";

export const announcementsFeature: Feature = {
  triggers: [defineTrigger(announcements, deliverAnnouncement)],
  userData: [
    defineUserData({
      collection: announcements,
      idField: "teacherId",
      isExported: true,
      onPurge: "delete",
    }),
  ],
};
