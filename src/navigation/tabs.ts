import type { Role } from "@tarang/domain/common";
import type { IconName } from "../components/ui";
import type { en } from "../i18n/en";
import type { ScreenDefinition } from "./ScreenRegistry";

export type TabParamList = {
  HomeTab: undefined;
  CoursesTab: undefined;
  BatchesTab: undefined;
  TestsTab: undefined;
  DoubtsTab: undefined;
  ReviewTab: { section: "doubts" | "grading" } | undefined;
  ChatTab: undefined;
  FeesTab: undefined;
  ProfileTab: undefined;
};

type OutlinedIconName<Name = IconName> = Name extends `${infer Base}-outline`
  ? Base & IconName
  : never;

export interface TabDefinition extends Pick<ScreenDefinition, "getComponent"> {
  name: keyof TabParamList;
  label: keyof typeof en.common.tabs;
  icon: OutlinedIconName;
}

const profileTab: TabDefinition = {
  name: "ProfileTab",
  label: "profile",
  icon: "person",
  getComponent: () => require("../features/profile/screens/ProfileScreen").ProfileScreen,
};

const chatTab: TabDefinition = {
  name: "ChatTab",
  label: "chat",
  icon: "chatbubbles",
  getComponent: () => require("../features/chat/screens/ChatListScreen").ChatListScreen,
};

export const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  student: [
    {
      name: "HomeTab",
      label: "home",
      icon: "home",
      getComponent: () => require("../features/home/screens/StudentHomeScreen").StudentHomeScreen,
    },
    {
      name: "CoursesTab",
      label: "courses",
      icon: "library",
      getComponent: () => require("../features/courses/screens/CoursesScreen").CoursesScreen,
    },
    {
      name: "TestsTab",
      label: "tests",
      icon: "document-text",
      getComponent: () => require("../features/online-tests/screens/TestsScreen").TestsScreen,
    },
    {
      name: "DoubtsTab",
      label: "doubts",
      icon: "help-circle",
      getComponent: () => require("../features/doubts/screens/DoubtsScreen").DoubtsScreen,
    },
    profileTab,
  ],
  parent: [
    {
      name: "HomeTab",
      label: "home",
      icon: "home",
      getComponent: () => require("../features/parents/screens/ParentHomeScreen").ParentHomeScreen,
    },
    chatTab,
    {
      name: "FeesTab",
      label: "fees",
      icon: "wallet",
      getComponent: () => require("../features/fees/screens/WardFeesScreen").WardFeesScreen,
    },
    profileTab,
  ],
  teacher: [
    {
      name: "HomeTab",
      label: "today",
      icon: "today",
      getComponent: () => require("../features/home/screens/TodayScreen").TodayScreen,
    },
    {
      name: "BatchesTab",
      label: "batches",
      icon: "people",
      getComponent: () => require("../features/courses/screens/BatchesScreen").BatchesScreen,
    },
    {
      name: "ReviewTab",
      label: "review",
      icon: "checkmark-done-circle",
      getComponent: () => require("./ReviewScreen").ReviewScreen,
    },
    { ...chatTab, label: "chats" },
    profileTab,
  ],
};
