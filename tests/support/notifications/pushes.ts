import { expect, type Page } from "@playwright/test";
import { users, type User } from "@tarang/domain/auth";
import type { BackendDriver } from "../../../dev/BackendDriver";
import type { NotificationPermission } from "../../../src/services/push/PushServices";

const PUSH_TIMEOUT_MS = 30_000;

/** Waits until the user's open app has registered. A notice sent before that has no push. */
export function waitForPushToken(backend: BackendDriver, user: User): Promise<void> {
  return expect
    .poll(async () => (await backend.get(users, user.id))?.pushTokens, { timeout: PUSH_TIMEOUT_MS })
    .toHaveLength(1);
}

function listShownPushes(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.notificationTray.shown.map(({ title, body }) => `${title}: ${body}`),
  );
}

/** Waits for a push that contains `text`. A push about the screen that is open is not shown. */
export function waitForPush(page: Page, text: string): Promise<void> {
  return expect
    .poll(() => listShownPushes(page), { timeout: PUSH_TIMEOUT_MS })
    .toContainEqual(expect.stringContaining(text));
}

export async function tapPush(page: Page, text: string): Promise<void> {
  await waitForPush(page, text);
  const index = (await listShownPushes(page)).findIndex((shown) => shown.includes(text));
  await page.evaluate((shownIndex) => {
    const notification = window.notificationTray.shown[shownIndex];
    if (notification) window.notificationTray.tap(notification);
  }, index);
}

/** Takes effect when a screen next reads the permission. */
export function setNotificationPermission(page: Page, permission: NotificationPermission) {
  return page.evaluate((value) => window.notificationTray.setPermission(value), permission);
}
