import { fileRecords } from "@tarang/domain/files";
import { materials, MAX_VIEWED_FILE_COUNT } from "@tarang/domain/material";
import { range } from "es-toolkit";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { access, buildMaterialFile } from "../access/material";
import { ACTORS } from "../support/actors";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { BATCH, STUDENT, TEACHER } from "../support/factories";
import { buildMaterial } from "../support/material/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

async function replaceFile(patch = {}, fileFields = {}) {
  const { id } = await rules.backend.save(materials, buildMaterial());
  await rules.backend.save(fileRecords, { ...buildMaterialFile("file2"), ...fileFields });
  const change = { id, fileKey: "file2", updatedAt: serverTimestamp(), ...patch };
  return rules.tryCountedWrite(TEACHER, "update", "materials", change, "materialFile");
}

test("the teacher can replace the file", async () => {
  expect(await replaceFile()).toBe(true);
});

test.each([
  ["another teacher's file", {}, { ownerId: ACTORS.otherTeacher.id }],
  ["a file of another kind", {}, { kind: "question" }],
  ["a file that was never uploaded", { fileKey: "absent" }, {}],
  ["a false size", { sizeBytes: 1 }, {}],
  ["a forged time", { updatedAt: new Date(0) }, {}],
  ["an empty title", { title: "" }, {}],
  ["an extra field", { isPinned: true }, {}],
  ["another batch", { batchId: "batch2" }, {}],
])("a replacement with %s is refused", async (_description, patch, fileFields) => {
  expect(await replaceFile(patch, fileFields)).toBe(false);
});

test.each([
  [MAX_VIEWED_FILE_COUNT, true],
  [MAX_VIEWED_FILE_COUNT + 1, false],
])("whether a student may record %i viewed files", async (count, expected) => {
  const reference = doc(rules.connectAs(STUDENT), "materialViews", `${BATCH.id}_${STUDENT.id}`);
  const fileKeys = range(count).map(() => rules.backend.createId());

  const write = setDoc(reference, { batchId: BATCH.id, studentId: STUDENT.id, fileKeys });

  expect(await isAllowed(write)).toBe(expected);
});
