import type { ErrorCode } from "@tarang/domain/common";
import { announcements } from "./announcements";
import { assignments, assignmentsErrors } from "./assignments";
import { auth, authErrors } from "./auth";
import { chat } from "./chat";
import { common, commonErrors } from "./common";
import { courses, coursesErrors } from "./courses";
import { doubts, doubtsErrors } from "./doubts";
import { fees, feesErrors } from "./fees";
import { files, filesErrors } from "./files";
import { formula } from "./formula";
import { home } from "./home";
import { liveClass, liveClassErrors } from "./liveClass";
import { material, materialErrors } from "./material";
import { messages } from "./messages";
import { notifications } from "./notifications";
import { onlineTests, onlineTestsErrors } from "./onlineTests";
import { parents, parentsErrors } from "./parents";
import { profile, profileErrors } from "./profile";
import { recordings, recordingsErrors } from "./recordings";
import { sessions, sessionsErrors } from "./sessions";
import { studentPerformance, studentPerformanceErrors } from "./studentPerformance";
import { testBuilder, testBuilderErrors } from "./testBuilder";

const errors: Record<ErrorCode, string> = {
  ...assignmentsErrors,
  ...authErrors,
  ...commonErrors,
  ...coursesErrors,
  ...doubtsErrors,
  ...feesErrors,
  ...filesErrors,
  ...liveClassErrors,
  ...materialErrors,
  ...onlineTestsErrors,
  ...parentsErrors,
  ...profileErrors,
  ...recordingsErrors,
  ...sessionsErrors,
  ...studentPerformanceErrors,
  ...testBuilderErrors,
};

export const hi = {
  announcements,
  assignments,
  auth,
  chat,
  common,
  courses,
  doubts,
  fees,
  files,
  formula,
  home,
  liveClass,
  material,
  messages,
  notifications,
  onlineTests,
  parents,
  profile,
  recordings,
  sessions,
  studentPerformance,
  testBuilder,
  errors,
};
