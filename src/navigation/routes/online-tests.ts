import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type OnlineTestsParamList = {
  Test: TargetParams["Test"];
  TestResult: { testId: string };
  TestSolutions: { testId: string };
};

export const onlineTestsScreens: ScreenRegistry<OnlineTestsParamList> = {
  Test: {
    roles: ["student", "teacher"],
    getComponent: () => require("../../features/online-tests/screens/TestScreen").TestScreen,
  },
  TestResult: {
    roles: ["student"],
    getComponent: () => require("../../features/online-tests/screens/TestScreen").TestScreen,
  },
  TestSolutions: {
    roles: ["student"],
    getComponent: () =>
      require("../../features/online-tests/screens/TestSolutionsScreen").TestSolutionsScreen,
  },
};
