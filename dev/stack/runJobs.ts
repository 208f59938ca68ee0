import { setTimeout } from "node:timers/promises";
import { runScheduledJobs } from "../../functions/src/features";
import { BackendDriver } from "../BackendDriver";
import { connectRemoteServices } from "../remoteServices";
import { PROJECT_ID } from "../settings";

const INTERVAL_MS = 3000;

/** The emulator does not fire `onSchedule`, so this process runs the jobs. */
async function runJobsForever(): Promise<never> {
  const { context } = new BackendDriver(PROJECT_ID, connectRemoteServices());
  for (;;) {
    await runScheduledJobs(context).catch(console.error);
    await setTimeout(INTERVAL_MS);
  }
}

void runJobsForever();
