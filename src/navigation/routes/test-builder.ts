import type { ScreenRegistry } from "../ScreenRegistry";

export type TestBuilderParamList = {
  TestEditor: { batchId?: string; testId?: string };
  /** A `questionId` that the test does not have yet adds a question. */
  QuestionEditor: { testId: string; questionId: string; areProblemsShown?: boolean };
  QuestionImport: { testId: string };
  PicturePaper: { testId: string };
  TestPreview: { testId: string };
  TestReport: { testId: string };
};

export const testBuilderScreens: ScreenRegistry<TestBuilderParamList> = {
  TestEditor: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/TestEditorScreen").TestEditorScreen,
  },
  QuestionEditor: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/QuestionEditorScreen").QuestionEditorScreen,
  },
  QuestionImport: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/QuestionImportScreen").QuestionImportScreen,
  },
  PicturePaper: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/PicturePaperScreen").PicturePaperScreen,
  },
  TestPreview: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/TestPreviewScreen").TestPreviewScreen,
  },
  TestReport: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/test-builder/screens/TestReportScreen").TestReportScreen,
  },
};
