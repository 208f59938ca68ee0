import { defineConfig } from "@playwright/test";
import { PREVIEW_URL } from "./dev/settings";
import { findChromium } from "./dev/stack/prerequisites";

export default defineConfig({
  testMatch: "**/*.test.ts",
  timeout: 150_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // The Firestore emulator can make a listener miss the creation of its document: see docs/testing.md.
  retries: 1,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-quic", "--autoplay-policy=no-user-gesture-required"],
    },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "faults", testDir: "tests/faults" },
    { name: "bench", testDir: "bench", retries: 0, timeout: 1_200_000 },
    { name: "production", testDir: "tests/production" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      timeout: 400_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
