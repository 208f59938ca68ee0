import fc from "fast-check";
import {
  feePlanFormSchema,
  getFeeSchedule,
  instalmentsSchema,
  splitMonthly,
  sumAmounts,
} from "./feePlan";

const TERMS = { plan: null, priceMinor: 200000, startDate: "2027-02-01", today: "2027-01-10" };

test("without a plan the course's price is due on the first day", () => {
  expect(getFeeSchedule(TERMS)).toEqual([{ amountMinor: 200000, dueDate: "2027-02-01" }]);
});

test("a free course has nothing due", () => {
  expect(getFeeSchedule({ ...TERMS, priceMinor: 0 })).toEqual([]);
});

test("a late joiner is not overdue on the day of enrolling", () => {
  const plan = { id: "batch1", instalments: splitMonthly(400000, 2, "2026-12-20") };

  expect(getFeeSchedule({ ...TERMS, plan }).map(({ dueDate }) => dueDate)).toEqual([
    "2027-01-10",
    "2027-01-20",
  ]);
});

test("monthly dates keep the 31st where the month has one", () => {
  expect(splitMonthly(300, 3, "2027-01-31").map(({ dueDate }) => dueDate)).toEqual([
    "2027-01-31",
    "2027-02-28",
    "2027-03-31",
  ]);
});

test("a split is a valid plan that adds up to the total", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1200, max: 1e8 }),
      fc.integer({ min: 1, max: 12 }),
      (totalMinor, count) => {
        expect(
          sumAmounts(instalmentsSchema.parse(splitMonthly(totalMinor, count, "2027-01-31"))),
        ).toBe(totalMinor);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ["instalmentsOutOfOrder", { amountMinor: "500", dueDate: "2027-01-10" }],
  ["instalmentTooSmall", { amountMinor: "0.50", dueDate: "2027-02-10" }],
  ["invalidAmount", { amountMinor: "", dueDate: "2027-02-10" }],
])("the form reports %s", (expectedCode, second) => {
  const { error } = feePlanFormSchema.safeParse({
    instalments: [{ amountMinor: "1,000", dueDate: "2027-01-10" }, second],
  });

  expect(error.issues.map(({ message }) => message)).toEqual([expectedCode]);
});
