import type { NavigatorScreenParams } from "@react-navigation/native";
import type { AnnouncementsParamList } from "./routes/announcements";
import type { AssignmentsParamList } from "./routes/assignments";
import type { AuthParamList } from "./routes/auth";
import type { ChatParamList } from "./routes/chat";
import type { CoursesParamList } from "./routes/courses";
import type { DoubtsParamList } from "./routes/doubts";
import type { FeesParamList } from "./routes/fees";
import type { LiveClassParamList } from "./routes/live-class";
import type { MaterialParamList } from "./routes/material";
import type { NotificationsParamList } from "./routes/notifications";
import type { OnlineTestsParamList } from "./routes/online-tests";
import type { ParentsParamList } from "./routes/parents";
import type { ProfileParamList } from "./routes/profile";
import type { RecordingsParamList } from "./routes/recordings";
import type { SessionsParamList } from "./routes/sessions";
import type { StudentPerformanceParamList } from "./routes/student-performance";
import type { TestBuilderParamList } from "./routes/test-builder";
import type { TabParamList } from "./tabs";

export type RootParamList = { Tabs: NavigatorScreenParams<TabParamList> } & AnnouncementsParamList &
  AssignmentsParamList &
  AuthParamList &
  ChatParamList &
  CoursesParamList &
  DoubtsParamList &
  FeesParamList &
  LiveClassParamList &
  MaterialParamList &
  NotificationsParamList &
  OnlineTestsParamList &
  ParentsParamList &
  ProfileParamList &
  RecordingsParamList &
  SessionsParamList &
  StudentPerformanceParamList &
  TestBuilderParamList;
