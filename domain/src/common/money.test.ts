import { formatMoney, rupeesTextSchema, toRupeesText } from "./money";

test.each([
  ["2000", 200000],
  ["₹ 1,20,000", 12000000],
  ["499.50", 49950],
  ["19.99", 1999],
])("reads %s as %d paise", (text, expected) => {
  expect(rupeesTextSchema.parse(text)).toBe(expected);
});

test.each(["", "-5", "1,5", "12.345", "two", "10,00,001"])("refuses the amount %j", (text) => {
  expect(rupeesTextSchema.safeParse(text).success).toBe(false);
});

test("groups digits in lakhs", () => {
  expect(formatMoney(12000000)).toBe("₹1,20,000");
});

test("shows both digits of a fractional amount", () => {
  expect([formatMoney(49950), toRupeesText(49950)]).toEqual(["₹499.50", "499.50"]);
});
