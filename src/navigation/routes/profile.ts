import type { ContactKind } from "@tarang/domain/auth";
import type { ScreenRegistry } from "../ScreenRegistry";

export type ProfileParamList = {
  ChangeContact: { kind: ContactKind };
  InviteTeacher: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const profileScreens: ScreenRegistry<ProfileParamList> = {
  ChangeContact: {
    roles: ["student", "parent", "teacher"],
    getComponent: () =>
      require("../../features/profile/screens/ChangeContactScreen").ChangeContactScreen,
  },
  InviteTeacher: {
    roles: ["teacher"],
    getComponent: () =>
      require("../../features/profile/screens/InviteTeacherScreen").InviteTeacherScreen,
  },
  Privacy: {
    roles: ["student", "parent", "teacher"],
    getComponent: () => require("../../features/profile/screens/PrivacyScreen").PrivacyScreen,
  },
  DeleteAccount: {
    roles: ["student", "parent", "teacher"],
    getComponent: () =>
      require("../../features/profile/screens/DeleteAccountScreen").DeleteAccountScreen,
  },
};
