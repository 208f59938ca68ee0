import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type DoubtsParamList = {
  Doubt: TargetParams["Doubt"];
  NewDoubt: {
    batchId?: string;
    chapter?: string;
    question?: { text: string; imageKey: string | null };
  };
};

export const doubtsScreens: ScreenRegistry<DoubtsParamList> = {
  Doubt: {
    roles: ["student", "teacher"],
    getComponent: () => require("../../features/doubts/screens/DoubtScreen").DoubtScreen,
  },
  NewDoubt: {
    roles: ["student"],
    getComponent: () => require("../../features/doubts/screens/NewDoubtScreen").NewDoubtScreen,
  },
};
