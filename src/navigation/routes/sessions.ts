import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type SessionsParamList = {
  Session: TargetParams["Session"];
  ScheduleSession: { batchId?: string };
  EditSession: { sessionId: string };
  Attendance: TargetParams["Attendance"];
};

export const sessionsScreens: ScreenRegistry<SessionsParamList> = {
  Session: {
    roles: ["student", "teacher"],
    getComponent: () => require("../../features/sessions/screens/SessionScreen").SessionScreen,
  },
  ScheduleSession: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/sessions/screens/ScheduleSessionScreen").ScheduleSessionScreen,
  },
  EditSession: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/sessions/screens/EditSessionScreen").EditSessionScreen,
  },
  Attendance: {
    roles: ["student", "parent", "teacher"],
    getComponent: () =>
      require("../../features/sessions/screens/AttendanceScreen").AttendanceScreen,
  },
};
