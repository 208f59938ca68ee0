import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type AssignmentsParamList = {
  Assignment: TargetParams["Assignment"];
  AssignmentEditor: { batchId?: string; assignmentId?: string };
  /** `assignmentId` limits the queue that follows to one assignment. */
  Grading: { submissionId: string; assignmentId?: string };
  StudentAssignments: { studentId: string };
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
  Grading: {
    roles: ["teacher"],
    getComponent: () => require("../../features/assignments/screens/GradingScreen").GradingScreen,
  },
  StudentAssignments: {
    roles: ["student", "parent"],
    getComponent: () =>
      require("../../features/assignments/screens/StudentAssignmentsScreen")
        .StudentAssignmentsScreen,
  },
};
