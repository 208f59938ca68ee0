import { expect, type Page } from "@playwright/test";
import type { User } from "@tarang/domain/auth";
import type { Target } from "@tarang/domain/common";
import type { Session } from "@tarang/domain/sessions";
import { tapButton } from "../e2e";

type OpenApp = (user: User, target: Target) => Promise<Page>;

/** Opens the class on a new phone, and goes on to its recording. */
export async function openPlayer(openApp: OpenApp, user: User, { id }: Session): Promise<Page> {
  const page = await openApp(user, { name: "Session", params: { sessionId: id } });
  await tapButton(page, /^(Watch the|Add a) recording/);
  return page;
}

export async function getPositionSec(page: Page): Promise<number> {
  return Number(await page.getByRole("slider").getAttribute("aria-valuenow"));
}

export async function waitForPlayback(page: Page): Promise<void> {
  const countPlayedRanges = () =>
    page.locator("video").evaluate((video: HTMLVideoElement) => video.played.length);
  await expect.poll(countPlayedRanges).toBeGreaterThan(0);
}
