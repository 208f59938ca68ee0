import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type FeesParamList = {
  Enroll: { batchId: string };
  Fees: TargetParams["Fees"];
  Receipt: TargetParams["Receipt"];
  BatchFees: TargetParams["BatchFees"];
  FeePlan: { batchId: string };
  FeesOverview: undefined;
  PayDue: { feeDueId: string };
  PayByUpi: { feeDueId: string };
  StudentFees: { batchId: string; studentId: string };
  AddStudents: { batchId: string };
};

export const feesScreens: ScreenRegistry<FeesParamList> = {
  Enroll: {
    roles: ["student"],
    getComponent: () => require("../../features/fees/screens/EnrollScreen").EnrollScreen,
  },
  Fees: {
    roles: ["student", "parent"],
    getComponent: () => require("../../features/fees/screens/FeesScreen").FeesScreen,
  },
  PayDue: {
    roles: ["student", "parent"],
    getComponent: () => require("../../features/fees/screens/PayDueScreen").PayDueScreen,
  },
  PayByUpi: {
    roles: ["student", "parent"],
    getComponent: () => require("../../features/fees/screens/PayByUpiScreen").PayByUpiScreen,
  },
  StudentFees: {
    roles: ["teacher"],
    getComponent: () => require("../../features/fees/screens/StudentFeesScreen").StudentFeesScreen,
  },
  AddStudents: {
    roles: ["teacher"],
    getComponent: () => require("../../features/fees/screens/AddStudentsScreen").AddStudentsScreen,
  },
  Receipt: {
    roles: ["student", "parent", "teacher"],
    getComponent: () => require("../../features/fees/screens/ReceiptScreen").ReceiptScreen,
  },
  BatchFees: {
    roles: ["teacher"],
    getComponent: () => require("../../features/fees/screens/BatchFeesScreen").BatchFeesScreen,
  },
  FeePlan: {
    roles: ["teacher"],
    getComponent: () => require("../../features/fees/screens/FeePlanScreen").FeePlanScreen,
  },
  FeesOverview: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/fees/screens/FeesOverviewScreen").FeesOverviewScreen,
  },
};
