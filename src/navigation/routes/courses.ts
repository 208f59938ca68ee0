import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type CoursesParamList = {
  Course: TargetParams["Course"];
  Batch: TargetParams["Batch"];
};

export const coursesScreens: ScreenRegistry<CoursesParamList> = {
  Course: {
    roles: ["student", "parent", "teacher"],
    getComponent: () => require("../../features/courses/screens/CourseScreen").CourseScreen,
  },
  Batch: {
    roles: ["student", "teacher"],
    getComponent: () => require("../BatchScreen").BatchScreen,
  },
};
