import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type CoursesParamList = {
  NewCourse: undefined;
  EditCourse: { courseId: string };
  NewBatch: { courseId: string };
  EditBatch: { batchId: string };
  CopyBatch: { batchId: string };

  Course: TargetParams["Course"];
  Batch: TargetParams["Batch"];
};

export const coursesScreens: ScreenRegistry<CoursesParamList> = {
  NewCourse: {
    roles: ["teacher"],
    getComponent: () => require("../../features/courses/screens/NewCourseScreen").NewCourseScreen,
  },
  EditCourse: {
    roles: ["teacher"],
    getComponent: () => require("../../features/courses/screens/EditCourseScreen").EditCourseScreen,
  },
  NewBatch: {
    roles: ["teacher"],
    getComponent: () => require("../../features/courses/screens/NewBatchScreen").NewBatchScreen,
  },
  EditBatch: {
    roles: ["teacher"],
    getComponent: () => require("../../features/courses/screens/EditBatchScreen").EditBatchScreen,
  },
  CopyBatch: {
    roles: ["teacher"],
    getComponent: () => require("../../features/courses/screens/CopyBatchScreen").CopyBatchScreen,
  },

  Course: {
    roles: ["student", "parent", "teacher"],
    getComponent: () => require("../../features/courses/screens/CourseScreen").CourseScreen,
  },
  Batch: {
    roles: ["student", "teacher"],
    getComponent: () => require("../BatchScreen").BatchScreen,
  },
};
