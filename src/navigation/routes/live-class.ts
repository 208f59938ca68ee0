import type { ScreenRegistry } from "../ScreenRegistry";

export type LiveClassParamList = {
  /** With `shouldStart`, the teacher goes live without stopping at the device check. */
  LiveClass: { sessionId: string; shouldStart?: boolean };
};

export const liveClassScreens: ScreenRegistry<LiveClassParamList> = {
  LiveClass: {
    roles: ["student", "teacher"],
    getComponent: () =>
      require("../../features/live-class/screens/LiveClassScreen").LiveClassScreen,
    // A swipe over the video must not leave the class.
    options: { gestureEnabled: false },
  },
};
