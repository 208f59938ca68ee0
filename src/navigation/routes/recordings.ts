import type { ScreenRegistry } from "../ScreenRegistry";

export type RecordingsParamList = {
  Player: { sessionId: string };
};

export const recordingsScreens: ScreenRegistry<RecordingsParamList> = {
  Player: {
    roles: ["student", "teacher"],
    getComponent: () => require("../../features/recordings/screens/PlayerScreen").PlayerScreen,
  },
};
