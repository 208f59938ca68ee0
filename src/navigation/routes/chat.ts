import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type ChatParamList = {
  ChatRoom: TargetParams["ChatRoom"];
  NewChat: { studentId?: string };
};

export const chatScreens: ScreenRegistry<ChatParamList> = {
  ChatRoom: {
    roles: ["parent", "teacher"],
    getComponent: () => require("../../features/chat/screens/ChatRoomScreen").ChatRoomScreen,
  },
  NewChat: {
    roles: ["parent", "teacher"],
    getComponent: () => require("../../features/chat/screens/NewChatScreen").NewChatScreen,
  },
};
