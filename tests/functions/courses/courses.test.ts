import { users } from "@tarang/domain/auth";
import {
  batches,
  courses,
  deleteBatchContract,
  deleteCourseContract,
  hasBatchEnded,
} from "@tarang/domain/courses";
import { inboxItems } from "@tarang/domain/notifications";
import { access } from "../../access/courses";
import { describeServerAccess, getRejectionCode, setUpBackend } from "../../support/backend";
import {
  BATCH,
  buildBatch,
  buildCourse,
  CLASSMATE,
  COURSE,
  STUDENT,
  TEACHER,
} from "../../support/factories";

const backend = setUpBackend();
const NEW_COURSE = buildCourse({ id: "course2", title: "NEET Optics" });
const NEW_BATCH = buildBatch({ id: "batch2" }, NEW_COURSE);

describeServerAccess(backend, access);

async function listNotifiedIds() {
  const items = await backend.list(inboxItems, { category: "announcements" });
  return items.map(({ userId }) => userId).sort();
}

test("a new course reaches the teacher's students once, however its triggers repeat", async () => {
  await backend.save(courses, NEW_COURSE);
  await backend.save(batches, NEW_BATCH);

  await backend.runTriggers(batches, null, NEW_BATCH);
  await backend.runTriggers(courses, null, NEW_COURSE);

  expect(await listNotifiedIds()).toEqual([STUDENT.id, CLASSMATE.id]);
});

test("a course without a batch is not announced", async () => {
  await backend.runTriggers(courses, null, await backend.save(courses, NEW_COURSE));

  expect(await listNotifiedIds()).toEqual([]);
});

test("batches get the course's latest title when renames arrive out of order", async () => {
  const firstRename = { ...COURSE, title: "Mechanics I" };
  const secondRename = await backend.save(courses, { ...COURSE, title: "Mechanics II" });

  await backend.runTriggers(courses, firstRename, secondRename);
  await backend.runTriggers(courses, COURSE, firstRename);

  expect((await backend.get(batches, BATCH.id)).courseTitle).toBe("Mechanics II");
});

test("a batch with students cannot be deleted", async () => {
  const deletion = backend.call(deleteBatchContract, TEACHER, { batchId: BATCH.id });

  expect(await getRejectionCode(deletion)).toBe("batchNotEmpty");
});

test("a course with a batch cannot be deleted", async () => {
  const deletion = backend.call(deleteCourseContract, TEACHER, { courseId: COURSE.id });

  expect(await getRejectionCode(deletion)).toBe("courseHasBatches");
});

test("an empty batch and then its course can be deleted", async () => {
  await backend.save(courses, NEW_COURSE);
  await backend.save(batches, NEW_BATCH);

  await backend.call(deleteBatchContract, TEACHER, { batchId: NEW_BATCH.id });
  await backend.call(deleteCourseContract, TEACHER, { courseId: NEW_COURSE.id });

  expect(await backend.get(courses, NEW_COURSE.id)).toBeNull();
});

describe("when the teacher's account is deleted", () => {
  beforeEach(async () => {
    await backend.runTriggers(
      users,
      TEACHER,
      await backend.save(users, { ...TEACHER, status: "deleted" }),
    );
  });

  test("their running batch ends", async () => {
    expect(hasBatchEnded(await backend.get(batches, BATCH.id), backend.now)).toBe(true);
  });

  test("their course leaves the catalogue", async () => {
    expect((await backend.get(courses, COURSE.id)).published).toBe(false);
  });
});
