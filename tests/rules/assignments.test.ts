import { assignments } from "@tarang/domain/assignments";
import { omit } from "es-toolkit";
import { doc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore";
import { access } from "../access/assignments";
import { buildAssignment } from "../support/assignments/factories";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { TEACHER } from "../support/factories";
import { buildAttachment } from "../support/files/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

const getReference = () => doc(rules.connectAs(TEACHER), "assignments", "assignment1");

function canCreate(fields) {
  const assignment = buildAssignment({ createdAt: serverTimestamp(), ...fields });
  return isAllowed(setDoc(getReference(), omit(assignment, ["id"])));
}

function buildFiles(count) {
  const fileKeys = Array.from({ length: count }, (_, index) => `file${index}`);
  return { fileKeys, attachments: fileKeys.map((fileKey) => buildAttachment({ fileKey })) };
}

test("an assignment can have five attachments", async () => {
  expect(await canCreate(buildFiles(5))).toBe(true);
});

test.each([
  ["six attachments", buildFiles(6)],
  ["file keys that differ from its attachments", { ...buildFiles(1), fileKeys: ["other"] }],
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
  await rules.backend.save(assignments, buildAssignment({ hasGrades }));

  expect(await isAllowed(updateDoc(getReference(), patch))).toBe(expected);
});
