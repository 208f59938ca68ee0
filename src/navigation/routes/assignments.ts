import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type AssignmentsParamList = {
  Assignment: TargetParams["Assignment"];
  AssignmentEditor: { batchId?: string; assignmentId?: string };
};

export const assignmentsScreens: ScreenRegistry<AssignmentsParamList> = {
  Assignment: {
    roles: ["student", "teacher"],
    getComponent: () =>
      require("../../features/assignments/screens/AssignmentScreen").AssignmentScreen,
  },
  AssignmentEditor: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/assignments/screens/AssignmentEditorScreen").AssignmentEditorScreen,
  },
};
