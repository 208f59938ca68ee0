import { getDueState, getNextReminderAt, isDiscountAllowed, type FeeDue } from "./feeDue";

const DUE = {
  status: "due",
  isOpen: true,
  claimedReference: null,
  dueDate: "2027-01-15",
} as FeeDue;
const LAST_MINUTE = new Date("2027-01-15T23:59+05:30");
const NEXT_DAY = new Date("2027-01-16T00:00+05:30");

test("a due is not overdue until its date has ended in India", () => {
  expect([getDueState(DUE, LAST_MINUTE), getDueState(DUE, NEXT_DAY)]).toEqual(["due", "overdue"]);
});

test.each([
  ["processing", { status: "processing" }],
  ["claimed", { claimedReference: "701048291736" }],
  ["cancelled", { isOpen: false }],
  ["waived", { status: "waived", isOpen: false }],
])("a late due that is %s does not show as overdue", (expectedState, fields) => {
  expect(getDueState({ ...DUE, ...fields } as FeeDue, NEXT_DAY)).toBe(expectedState);
});

test("the next reminder is at 9 am in India", () => {
  expect(getNextReminderAt(DUE.dueDate, NEXT_DAY)).toEqual(new Date("2027-01-18T09:00+05:30"));
});

test("a discount must leave at least ₹1 to pay", () => {
  const due = { ...DUE, amountMinor: 900, discountMinor: 100 };

  expect([isDiscountAllowed(due, 900), isDiscountAllowed(due, 901)]).toEqual([true, false]);
});
