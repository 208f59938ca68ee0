import { uniq } from "es-toolkit";
import { announcementsFeature } from "./announcements";
import { assignmentsFeature } from "./assignments";
import { authFeature } from "./auth";
import { chatFeature } from "./chat";
import { processEach, type Change, type Context, type Feature } from "./core";
import { coursesFeature } from "./courses";
import { doubtsFeature } from "./doubts";
import { feesFeature } from "./fees";
import { createFilesFeature } from "./files";
import { liveClassFeature } from "./live-class";
import { materialFeature } from "./material";
import { notificationsFeature } from "./notifications";
import { onlineTestsFeature } from "./online-tests";
import { parentsFeature } from "./parents";
import { createProfileFeature } from "./profile";
import { recordingsFeature } from "./recordings";
import { sessionsFeature } from "./sessions";
import { studentPerformanceFeature } from "./student-performance";
import { testBuilderFeature } from "./test-builder";

const productFeatures: Feature[] = [
  authFeature,
  notificationsFeature,
  coursesFeature,
  feesFeature,
  sessionsFeature,
  materialFeature,
  onlineTestsFeature,
  assignmentsFeature,
  testBuilderFeature,
  liveClassFeature,
  recordingsFeature,
  doubtsFeature,
  studentPerformanceFeature,
  chatFeature,
  announcementsFeature,
  parentsFeature,
];

const filesFeature = createFilesFeature(
  Object.fromEntries(
    productFeatures.flatMap((feature) => Object.entries(feature.filePolicies ?? {})),
  ),
);

export const userDataLocations = [...productFeatures, filesFeature].flatMap(
  (feature) => feature.userData ?? [],
);

const features = [...productFeatures, filesFeature, createProfileFeature(userDataLocations)];
const triggers = features.flatMap((feature) => feature.triggers ?? []);

export const callables = features.flatMap((feature) => feature.callables ?? []);
export const endpoints = Object.fromEntries(
  features.flatMap((feature) => Object.entries(feature.endpoints ?? {})),
);
export const jobs = Object.fromEntries(
  features.flatMap((feature) => Object.entries(feature.jobs ?? {})),
);
export const triggerCollections = uniq(triggers.map((trigger) => trigger.collectionName));

/** Runs every feature's trigger for one write to `collectionName`. */
export function runTriggers(
  context: Context,
  collectionName: string,
  change: Change<object>,
): Promise<void> {
  const matching = triggers.filter((trigger) => trigger.collectionName === collectionName);
  return processEach(matching, (trigger) => trigger.run(context, change));
}

/** Runs each job once, as the schedule does every minute. */
export function runScheduledJobs(context: Context): Promise<void> {
  return processEach(Object.values(jobs), (job) => job(context));
}
