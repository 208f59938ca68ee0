import type { ScreenRegistry } from "../ScreenRegistry";

export type LiveClassParamList = {
  LiveClass: { sessionId: string };
};

export const liveClassScreens: ScreenRegistry<LiveClassParamList> = {
  LiveClass: {
    roles: ["student", "teacher"],
    getComponent: () =>
      require("../../features/live-class/screens/LiveClassScreen").LiveClassScreen,
  },
};
