import { seedAnnouncements } from "./announcements";
import { seedAssignments } from "./assignments";
import { seedChat } from "./chat";
import { seedDoubts } from "./doubts";
import { seedEnrollments, seedFeePayments } from "./fees";
import { seedMaterial } from "./material";
import { seedTests } from "./onlineTests";
import { seedParentLinks } from "./parents";
import { seedRecordings } from "./recordings";
import { seedSessions } from "./sessions";
import { seedPeerGroups } from "./studentPerformance";

/** In order: a step may use the data of the steps before it. */
export const ALL_SEED_STEPS = [
  seedEnrollments,
  seedParentLinks,
  seedFeePayments,
  seedSessions,
  seedRecordings,
  seedMaterial,
  seedTests,
  seedAssignments,
  seedDoubts,
  seedPeerGroups,
  seedChat,
  seedAnnouncements,
];
