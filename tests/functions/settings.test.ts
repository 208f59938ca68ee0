import { parseSettings } from "../../functions/src/settings";

const VALID_SETTINGS = {
  SIGNING_SECRET: "s".repeat(32),
  SMTP_URL: "smtps://user:password@smtp.example.com",
  EMAIL_FROM: "Tarang <hello@example.com>",
  FUNCTIONS_URL: "https://asia-south1-example.cloudfunctions.net",
};

test("complete settings are accepted", () => {
  expect(parseSettings(VALID_SETTINGS)).toEqual(VALID_SETTINGS);
});

test.each(Object.keys(VALID_SETTINGS))("the error names a missing %s", (name) => {
  expect(() => parseSettings({ ...VALID_SETTINGS, [name]: undefined })).toThrow(name);
});

test.each([
  ["SMTP_URL", "smtp://smtp.example.com"],
  ["FUNCTIONS_URL", "http://example.com"],
])("an unencrypted %s is refused", (name, url) => {
  expect(() => parseSettings({ ...VALID_SETTINGS, [name]: url })).toThrow(name);
});
