import type { TargetParams } from "@tarang/domain/common";
import type { ScreenRegistry } from "../ScreenRegistry";

export type ParentsParamList = {
  LinkWard: undefined;
  LinkedParents: TargetParams["LinkedParents"];
};

export const parentsScreens: ScreenRegistry<ParentsParamList> = {
  LinkWard: {
    roles: ["parent"],
    getComponent: () => require("../../features/parents/screens/LinkWardScreen").LinkWardScreen,
  },
  LinkedParents: {
    roles: ["student"],
    getComponent: () =>
      require("../../features/parents/screens/LinkedParentsScreen").LinkedParentsScreen,
  },
};
