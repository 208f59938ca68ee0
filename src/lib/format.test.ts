import { i18n } from "../i18n";
import { formatDatePattern, formatTime, joinDetails } from "./format";

const FRIDAY_EVENING = new Date(2027, 0, 15, 18, 5);

// Hermes on iOS labels a weekday or a month that stands alone as a literal.
beforeAll(() => {
  jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockImplementation(function (date) {
    return [{ type: "literal", value: this.format(date) }];
  });
});

afterAll(() => jest.restoreAllMocks());

test.each([
  ["en", "ccc", "Fri"],
  ["en", "cccc, d MMMM", "Friday, 15 January"],
  ["en", "d MMM yyyy", "15 Jan 2027"],
  ["en", "LLLL yyyy", "January 2027"],
  ["hi", "ccc", "शुक्र"],
  ["hi", "cccc, d MMMM", "शुक्रवार, 15 जनवरी"],
  ["hi", "LLLL yyyy", "जनवरी 2027"],
])("in %s, the pattern %s gives %s", async (language, pattern, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDatePattern(FRIDAY_EVENING, pattern)).toBe(expected);
});

test.each(["en", "hi"])("in %s, a time ends in am or pm", async (language) => {
  await i18n.changeLanguage(language);

  expect(formatTime(FRIDAY_EVENING)).toBe("6:05\u00a0pm");
});

test("a subtitle leaves out its absent parts", () => {
  expect(joinDetails("Optics", null, false, "Today")).toBe("Optics · Today");
});

test("a subtitle cannot wrap between a count and its unit", () => {
  expect(joinDetails("Due soon", "20 marks")).toBe("Due soon · 20\u00a0marks");
});
