import { announcements } from "@tarang/domain/announcements";
import { batches, enrollments } from "@tarang/domain/courses";
import { range } from "es-toolkit";
import {
  collection,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  where,
} from "firebase/firestore";
import { access } from "../access/announcements";
import { ACTORS } from "../support/actors";
import { buildAnnouncement } from "../support/announcements/factories";
import {
  createCountedBatch,
  describeCollectionAccess,
  isAllowed,
  setUpRules,
} from "../support/backend";
import { BATCH, buildBatch, buildEnrollment, STUDENT, TEACHER } from "../support/factories";

const rules = setUpRules();
const TEST_LINK = { title: "Mock test", target: { name: "Test", params: { testId: "test1" } } };

describeCollectionAccess(rules, access);

function postAnnouncement(fields) {
  const post = buildAnnouncement({ createdAt: serverTimestamp(), ...fields });
  return rules.tryCountedWrite(TEACHER, "set", "announcements", post, "announcement");
}

async function editAnnouncement(patch) {
  const { id, postId } = await rules.backend.save(announcements, buildAnnouncement());
  const change = { id, ...patch };
  return rules.tryCountedWrite(TEACHER, "update", "announcements", change, "announcement", postId);
}

function listForBatches(batchIds) {
  const source = collection(rules.connectAs(STUDENT), "announcements");
  return isAllowed(getDocsFromServer(query(source, where("batchId", "in", batchIds))));
}

test("an announcement can link to a test", async () => {
  expect(await postAnnouncement({ link: TEST_LINK })).toBe(true);
});

test.each([
  ["a forged time", { createdAt: new Date() }],
  ["another teacher's id", { teacherId: ACTORS.otherTeacher.id }],
  ["an id that differs from its post and batch", { id: "post9_batch1" }],
  ["an unknown kind", { kind: "advert" }],
  ["an empty title", { title: "" }],
  ["a body of 1,001 characters", { body: "a".repeat(1001) }],
  ["an extra field", { isPinned: true }],
  [
    "a link to another screen",
    { link: { title: "Fees", target: { name: "Fees", params: { studentId: "student1" } } } },
  ],
  [
    "a link with the wrong parameter",
    { link: { ...TEST_LINK, target: { name: "Test", params: { courseId: "course1" } } } },
  ],
])("an announcement with %s is denied", async (_description, fields) => {
  expect(await postAnnouncement(fields)).toBe(false);
});

test("an announcement cannot be moved to another batch", async () => {
  expect(await editAnnouncement({ batchId: "batch2" })).toBe(false);
});

test("one commit edits a post in thirty batches", async () => {
  const copies = range(30).map((index) => buildAnnouncement({ id: `post1_own${index}` }));
  await rules.backend.saveAll(announcements, copies);
  const firestore = rules.connectAs(TEACHER);
  const batch = createCountedBatch(firestore, TEACHER, "announcement", "post1");

  for (const { id } of copies) batch.update(doc(firestore, "announcements", id), { title: "New" });

  expect(await isAllowed(batch.commit())).toBe(true);
});

test("a student lists the announcements of eight batches at once", async () => {
  const ownBatches = range(8).map((index) => buildBatch({ id: `own${index}` }));
  await rules.backend.saveAll(batches, ownBatches);
  await rules.backend.saveAll(
    enrollments,
    ownBatches.map((batch) => buildEnrollment(STUDENT, {}, batch)),
  );

  expect(await listForBatches(ownBatches.map(({ id }) => id))).toBe(true);
});

test("a list that includes another batch is denied", async () => {
  expect(await listForBatches([BATCH.id, "batch2"])).toBe(false);
});
