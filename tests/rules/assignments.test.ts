import { assignments } from "@tarang/domain/assignments";
import { serverTimestamp } from "firebase/firestore";
import { access } from "../access/assignments";
import { buildAssignment } from "../support/assignments/factories";
import { describeCollectionAccess, setUpRules } from "../support/backend";
import { TEACHER } from "../support/factories";
import { buildAttachment } from "../support/files/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

function canWrite(operation, document) {
  return rules.tryCountedWrite(TEACHER, operation, "assignments", document, "assignment");
}

function canCreate(fields) {
  return canWrite("set", buildAssignment({ createdAt: serverTimestamp(), ...fields }));
}

function buildFiles(count) {
  const fileKeys = Array.from({ length: count }, (_, index) => `file${index}`);
  return { fileKeys, attachments: fileKeys.map((fileKey) => buildAttachment({ fileKey })) };
}

test("an assignment can have five attachments", async () => {
  expect(await canCreate(buildFiles(5))).toBe(true);
});

test("an assignment can be edited to have five attachments", async () => {
  const { id } = await rules.backend.save(assignments, buildAssignment({ hasGrades: true }));

  expect(await canWrite("update", { id, ...buildFiles(5) })).toBe(true);
});

test.each([
  ["six attachments", buildFiles(6)],
  ["file keys that differ from its attachments", { ...buildFiles(1), fileKeys: ["other"] }],
  ["a file key without an attachment", { attachments: [], fileKeys: ["file1"] }],
  ["attachments that are not a list", { attachments: "", fileKeys: [] }],
  ["a forged creation time", { createdAt: new Date() }],
  ["no title", { title: "" }],
  ["zero marks", { maxMarks: 0 }],
  ["an unknown field", { isPinned: true }],
])("an assignment cannot have %s", async (_description, fields) => {
  expect(await canCreate(fields)).toBe(false);
});

test.each([
  [false, { maxMarks: 10 }, true],
  [true, { maxMarks: 10 }, false],
  [true, { hasGrades: false }, false],
  [false, { batchId: "batch2" }, false],
])("with hasGrades %s, the change %j is allowed: %s", async (hasGrades, patch, expected) => {
  const { id } = await rules.backend.save(assignments, buildAssignment({ hasGrades }));

  expect(await canWrite("update", { id, ...patch })).toBe(expected);
});
