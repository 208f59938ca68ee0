import type { ScreenRegistry } from "../ScreenRegistry";

export type TestBuilderParamList = {
  TestEditor: { batchId?: string; testId?: string };
  TestReport: { testId: string };
};

export const testBuilderScreens: ScreenRegistry<TestBuilderParamList> = {
  TestEditor: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/TestEditorScreen").TestEditorScreen,
  },
  TestReport: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/TestReportScreen").TestReportScreen,
  },
};
