import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type NotificationsParamList = {
  Inbox: TargetParams["Inbox"];
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreenRegistry<NotificationsParamList> = {
  Inbox: {
    roles: ["student", "parent", "teacher"],
    getComponent: () => require("../../features/notifications/screens/InboxScreen").InboxScreen,
  },
  NotificationSettings: {
    roles: ["student", "parent", "teacher"],
    getComponent: () =>
      require("../../features/notifications/screens/NotificationSettingsScreen")
        .NotificationSettingsScreen,
  },
};
