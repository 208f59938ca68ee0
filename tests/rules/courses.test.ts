import { access, buildOwnBatch, buildOwnCourse } from "../access/courses";
import { describeCollectionAccess, setUpRules } from "../support/backend";
import { BATCH, TEACHER } from "../support/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

const WRITE_KINDS = { courses: "course", batches: "batch" };

function tryWrite(operation, collectionName, document) {
  const kind = WRITE_KINDS[collectionName];
  return rules.tryCountedWrite(TEACHER, operation, collectionName, document, kind);
}

const tryCreate = (collectionName, document) => tryWrite("set", collectionName, document);

test.each([
  ["another teacher's id", { teacherId: "teacher2" }],
  ["another teacher's name", { teacherName: "Vikram Sen" }],
  ["a forged creation time", { createdAt: new Date("2099-01-01") }],
  ["a negative price", { priceMinor: -1 }],
  ["a fraction of a paisa", { priceMinor: 10.5 }],
  ["a title of 121 characters", { title: "a".repeat(121) }],
  ["an unknown field", { isFeatured: true }],
])("a course with %s is refused", async (_description, fields) => {
  expect(await tryCreate("courses", { ...buildOwnCourse(TEACHER), ...fields })).toBe(false);
});

test.each([
  ["an end before its start", { startDate: "2027-02-01", endDate: "2027-01-31" }],
  ["a malformed date", { endDate: "31/03/2099" }],
  ["a day that its month lacks", { endDate: "2099-02-31" }],
  ["a year before the range of a timestamp", { startDate: "0000-01-01" }],
  ["an id that could be mistaken for a joined id", { id: "batch1_student1" }],
])("a batch with %s is refused", async (_description, fields) => {
  expect(await tryCreate("batches", { ...buildOwnBatch(TEACHER), ...fields })).toBe(false);
});

test("a batch can end on a leap day", async () => {
  expect(await tryCreate("batches", { ...buildOwnBatch(TEACHER), endDate: "2096-02-29" })).toBe(
    true,
  );
});

test("a batch cannot be moved to another course", async () => {
  expect(await tryWrite("update", "batches", { id: BATCH.id, courseId: "course2" })).toBe(false);
});
