import { readFileSync } from "node:fs";

const TRACKING_PACKAGE =
  /admob|mobile-ads|appsflyer|native-adjust|amplitude|mixpanel|@segment\/|posthog|sentry|fbsdk|clevertap|moengage|expo-insights|expo-tracking|react-native-firebase/;

test("no installed package is an advertising or tracking SDK", () => {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));

  expect(Object.keys(packages).filter((path) => TRACKING_PACKAGE.test(path))).toEqual([]);
});
