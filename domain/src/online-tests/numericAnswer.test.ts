import { Decimal } from "decimal.js";
import fc from "fast-check";
import { formatNumericAnswer, formatNumericKey, parseNumericAnswer } from "./numericAnswer";

const SEED = { seed: 20270110 };

test.each([
  ["-2.5", "-2.5"],
  ["−2.5", "-2.5"],
  ["–2.5", "-2.5"],
  [" +2.50 ", "2.5"],
  [".5", "0.5"],
  ["5.", "5"],
  ["-0", "0"],
  ["1/2", "0.5"],
  ["-3 / 4", "-0.75"],
  ["3e8", "300000000"],
  ["3E-2", "0.03"],
  ["3x10^8", "300000000"],
  ["3 × 10^8", "300000000"],
  ["3*10^(-2)", "0.03"],
  ["3×10⁻²", "0.03"],
  ["3×10⁺²", "300"],
  ["1e99", `1${"0".repeat(99)}`],
  ["-10^3", "-1000"],
  ["1.6×10^−19", "0.00000000000000000016"],
  ["1,00,000", "100000"],
  ["1,000,000.5", "1000000.5"],
  ["४५.८", "45.8"],
])("reads %s as %s", (text, expected) => {
  expect(parseNumericAnswer(text)).toBe(expected);
});

test.each([
  "",
  "-",
  ".",
  "1,5",
  "1,50",
  "0,500",
  "1 2",
  "1/0",
  "0/0",
  "1.2.3",
  "2^3",
  "0x10",
  "5 m",
  "NaN",
  "Infinity",
  "1e100",
])("refuses %j", (text) => {
  expect(parseNumericAnswer(text)).toBeNull();
});

test("refuses text of over 200 characters", () => {
  expect(parseNumericAnswer(`0.${"3".repeat(199)}`)).toBeNull();
});

test("reads any decimal back exactly", () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: -30, max: 30 }), (digits, exponent) => {
      const decimal = new Decimal(`${digits}e${exponent}`).toFixed();
      expect(parseNumericAnswer(decimal)).toBe(decimal);
    }),
    SEED,
  );
});

test("gives null, or a string that it reads unchanged, for any text", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789.,-+/e×^() "), maxLength: 8 });
  fc.assert(
    fc.property(text, (typed) => {
      const decimal = parseNumericAnswer(typed);
      expect(decimal && parseNumericAnswer(decimal)).toBe(decimal);
    }),
    { ...SEED, numRuns: 5000 },
  );
});

test.each([
  ["-2.5", "−2.5"],
  ["0.33333333333333333333", "0.3333333333"],
  ["300000000", "3 × 10⁸"],
  ["0.00000000000000000016", "1.6 × 10⁻¹⁹"],
])("shows %s as %s", (decimal, expected) => {
  expect(formatNumericAnswer(decimal)).toBe(expected);
});

test.each([
  ["1/2", "0.5"],
  ["3e8", "3 × 10⁸"],
  ["AC", "AC"],
])("formatNumericKey shows %s as %s", (text, expected) => {
  expect(formatNumericKey(text)).toBe(expected);
});
