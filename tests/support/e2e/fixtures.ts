import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";
import type { User } from "@tarang/domain/auth";
import { formatTargetLink, type Target } from "@tarang/domain/common";
import { BackendDriver } from "../../../dev/BackendDriver";
import { connectRemoteServices } from "../../../dev/remoteServices";
import { PROJECT_ID } from "../../../dev/settings";

interface TestFixtures {
  /** Opens the app on a new phone: signed in as `user`, if any, and at `target`, if any. */
  openApp: (user?: User, target?: Target) => Promise<Page>;
}

interface WorkerFixtures {
  /** Arranges data in the running stack, where triggers and jobs fire by themselves. */
  backend: BackendDriver;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, provide) => {
      const driver = new BackendDriver(PROJECT_ID, connectRemoteServices());
      await provide(driver);
      await driver.context.firestore.terminate();
    },
    { scope: "worker" },
  ],

  async openApp({ browser, backend }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (user, target) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      const parameters = new URLSearchParams({ app: "" });
      if (user) parameters.set("token", await backend.context.auth.createCustomToken(user.id));
      if (target) parameters.set("link", formatTargetLink(target));
      await page.goto(`/?${parameters.toString()}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },
});
