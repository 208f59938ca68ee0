import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type StudentPerformanceParamList = {
  Performance: TargetParams["Performance"];
  Leaderboard: { batchId: string; testId?: string };
  MistakePractice: { testId?: string; chapter?: string };
  StudentOverview: { batchId: string; studentId: string };
  BatchInsights: { batchId: string };
  NeedsAttention: undefined;
};

export const studentPerformanceScreens: ScreenRegistry<StudentPerformanceParamList> = {
  Performance: {
    roles: ["student", "parent", "teacher"],
    getComponent: () =>
      require("../../features/student-performance/screens/PerformanceScreen").PerformanceScreen,
  },
  Leaderboard: {
    roles: ["student", "teacher"],
    getComponent: () =>
      require("../../features/student-performance/screens/LeaderboardScreen").LeaderboardScreen,
  },
  MistakePractice: {
    roles: ["student"],
    getComponent: () =>
      require("../../features/student-performance/screens/MistakePracticeScreen")
        .MistakePracticeScreen,
  },
  StudentOverview: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/student-performance/screens/StudentOverviewScreen")
        .StudentOverviewScreen,
  },
  BatchInsights: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/student-performance/screens/BatchInsightsScreen").BatchInsightsScreen,
  },
  NeedsAttention: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/student-performance/screens/NeedsAttentionScreen")
        .NeedsAttentionScreen,
  },
};
