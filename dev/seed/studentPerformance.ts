import { batchInsights, splitBatchContract } from "@tarang/domain/student-performance";
import { delay } from "es-toolkit";
import { requestRefresh, runRefresh } from "../../functions/src/student-performance/refreshQueue";
import type { BackendDriver } from "../BackendDriver";
import type { SeedStep } from "./demoClass";

const POLL_INTERVAL_MS = 200;

/** Refreshes the batch's figures now, or waits for the running job if that holds the batch. */
async function refreshFigures(driver: BackendDriver, batchId: string): Promise<void> {
  const requestedAt = driver.context.getNow();
  await requestRefresh(driver.context, batchId);
  for (;;) {
    await runRefresh(driver.context, batchId);
    const insight = await driver.get(batchInsights, batchId);
    if (insight && insight.refreshedAt >= requestedAt) return;
    await delay(POLL_INTERVAL_MS);
  }
}

export const seedPeerGroups: SeedStep = async (driver, { batch, teacher }) => {
  // The split balances the groups by rank.
  await refreshFigures(driver, batch.id);
  await driver.call(splitBatchContract, teacher, {
    batchId: batch.id,
    names: ["Team Raman", "Team Bose"],
  });
  await refreshFigures(driver, batch.id);
};
