import { announcementsScreens } from "./routes/announcements";
import { assignmentsScreens } from "./routes/assignments";
import { chatScreens } from "./routes/chat";
import { coursesScreens } from "./routes/courses";
import { doubtsScreens } from "./routes/doubts";
import { feesScreens } from "./routes/fees";
import { liveClassScreens } from "./routes/live-class";
import { materialScreens } from "./routes/material";
import { notificationsScreens } from "./routes/notifications";
import { onlineTestsScreens } from "./routes/online-tests";
import { parentsScreens } from "./routes/parents";
import { profileScreens } from "./routes/profile";
import { recordingsScreens } from "./routes/recordings";
import { sessionsScreens } from "./routes/sessions";
import { studentPerformanceScreens } from "./routes/student-performance";
import { testBuilderScreens } from "./routes/test-builder";

/** Every screen that opens above the tabs. */
export const screens = {
  ...announcementsScreens,
  ...assignmentsScreens,
  ...chatScreens,
  ...coursesScreens,
  ...doubtsScreens,
  ...feesScreens,
  ...liveClassScreens,
  ...materialScreens,
  ...notificationsScreens,
  ...onlineTestsScreens,
  ...parentsScreens,
  ...profileScreens,
  ...recordingsScreens,
  ...sessionsScreens,
  ...studentPerformanceScreens,
  ...testBuilderScreens,
};
