import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type AnnouncementsParamList = {
  Announcement: TargetParams["Announcement"];
  NewAnnouncement: { batchId?: string };
};

export const announcementsScreens: ScreenRegistry<AnnouncementsParamList> = {
  Announcement: {
    roles: ["student", "parent", "teacher"],
    getComponent: () =>
      require("../../features/announcements/screens/AnnouncementScreen").AnnouncementScreen,
  },
  NewAnnouncement: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/announcements/screens/NewAnnouncementScreen").NewAnnouncementScreen,
  },
};
