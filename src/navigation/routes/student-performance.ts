import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type StudentPerformanceParamList = {
  Performance: TargetParams["Performance"];
  Leaderboard: { batchId: string; testId?: string };
  /** With a test or a chapter it starts a round; without, it lists what there is to practise. */
  MistakePractice: { testId?: string; chapter?: string };
  PracticeRound: { testId?: string; chapter?: string };
  StudentOverview: { batchId: string; studentId: string };
  BatchInsights: { batchId: string };
  NeedsAttention: { batchId: string } | undefined;
  PeerGroups: { batchId: string };
  PeerGroupEditor: { batchId: string; groupId?: string };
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
  PracticeRound: {
    roles: ["student"],
    getComponent: () =>
      require("../../features/student-performance/screens/PracticeRoundScreen").PracticeRoundScreen,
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
  PeerGroups: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/student-performance/screens/PeerGroupsScreen").PeerGroupsScreen,
  },
  PeerGroupEditor: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/student-performance/screens/PeerGroupEditorScreen")
        .PeerGroupEditorScreen,
  },
};
