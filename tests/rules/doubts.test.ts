import { enrollments } from "@tarang/domain/courses";
import { doubts } from "@tarang/domain/doubts";
import { serverTimestamp } from "firebase/firestore";
import { access } from "../access/doubts";
import { describeCollectionAccess, setUpRules } from "../support/backend";
import { buildDoubt, buildDoubtReply } from "../support/doubts/factories";
import { buildEnrollment, STUDENT, TEACHER } from "../support/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

function canAsk(fields) {
  const doubt = { ...buildDoubt({ createdAt: serverTimestamp() }), ...fields };
  return rules.tryCountedWrite(STUDENT, "set", "doubts", doubt, "doubt");
}

async function canReply(fields) {
  await rules.backend.save(doubts, buildDoubt());
  const reply = buildDoubtReply({ createdAt: serverTimestamp(), ...fields }, STUDENT);
  return rules.tryCountedWrite(STUDENT, "set", "doubtReplies", reply, "doubtReply");
}

test.each([
  ["only a photo", { text: null, imageKeys: ["photo1"] }],
  ["only ten characters", { text: "Why is it?" }],
  ["only a test question", { text: null, question: { text: "Find $a$.", imageKey: "figure1" } }],
])("a doubt can have %s", async (_description, fields) => {
  expect(await canAsk(fields)).toBe(true);
});

test.each([
  ["only nine characters", { text: "Why is it" }],
  ["four photos", { imageKeys: ["a", "b", "c", "d"] }],
  ["a file key of 201 characters", { imageKeys: ["a".repeat(201)] }],
  ["an empty file key as its only content", { text: null, imageKeys: [""] }],
  ["the answered status", { status: "answered" }],
  ["a follow-up's priority", { isFollowUp: true }],
  ["a backdated waiting time", { waitingSince: new Date(0) }],
  ["another teacher", { teacherId: "teacher2" }],
  ["another student's name", { studentName: "Kabir Rao" }],
])("a new doubt cannot have %s", async (_description, fields) => {
  expect(await canAsk(fields)).toBe(false);
});

test.each([
  ["no content", { text: null }],
  ["2,001 characters", { text: "a".repeat(2001) }],
  ["the teacher as its author", { authorId: TEACHER.id }],
  ["a forged creation time", { createdAt: new Date() }],
])("a student's reply cannot have %s", async (_description, fields) => {
  expect(await canReply(fields)).toBe(false);
});

test("a student whose enrollment has expired cannot reply", async () => {
  await rules.backend.save(enrollments, buildEnrollment(STUDENT, { status: "expired" }));

  expect(await canReply({})).toBe(false);
});
