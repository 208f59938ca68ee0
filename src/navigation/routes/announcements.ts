import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type AnnouncementsParamList = {
  Announcements: undefined;
  Announcement: TargetParams["Announcement"];
  NewAnnouncement: { batchId?: string };
  EditAnnouncement: { announcementId: string };
};

export const announcementsScreens: ScreenRegistry<AnnouncementsParamList> = {
  Announcements: {
    roles: ["student", "teacher"],
    getComponent: () =>
      require("../../features/announcements/screens/AnnouncementsScreen").AnnouncementsScreen,
  },
  Announcement: {
    roles: ["student", "teacher"],
    getComponent: () =>
      require("../../features/announcements/screens/AnnouncementScreen").AnnouncementScreen,
  },
  NewAnnouncement: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/announcements/screens/NewAnnouncementScreen").NewAnnouncementScreen,
  },
  EditAnnouncement: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/announcements/screens/EditAnnouncementScreen").EditAnnouncementScreen,
  },
};
