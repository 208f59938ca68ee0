import { getAssignmentReminderTime } from "./assignment";
import { createGradeFormSchema, getAssignmentStatus } from "./submission";

const DUE_AT = new Date("2027-01-15T12:00:00Z");

test.each([
  ["a week ahead", "2027-01-08T12:00:00Z", "2027-01-14T12:00:00Z"],
  ["six hours ahead", "2027-01-15T06:00:00Z", "2027-01-15T09:00:00Z"],
])("an assignment set %s (%s) is reminded of at %s", (_description, setAt, expected) => {
  expect(getAssignmentReminderTime(DUE_AT, new Date(setAt))).toEqual(new Date(expected));
});

test("unsubmitted work is overdue after its due time", () => {
  expect(getAssignmentStatus(DUE_AT, null, new Date(DUE_AT.getTime() + 1))).toBe("overdue");
});

function parseMarks(marks) {
  return createGradeFormSchema(20).safeParse({ marks, feedback: "" }).data?.marks;
}

test.each([
  ["0", 0],
  [" 17.5 ", 17.5],
  [".5", 0.5],
  ["20", 20],
])("marks typed as %j are %d", (text, expected) => {
  expect(parseMarks(text)).toBe(expected);
});

test.each(["", "-1", "20.01", "1e1", "1,5", "1.234"])("marks typed as %j are refused", (text) => {
  expect(parseMarks(text)).toBeUndefined();
});
