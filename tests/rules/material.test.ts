import { fileRecords } from "@tarang/domain/files";
import { materials, MAX_FILES_PER_UPLOAD, MAX_VIEWED_FILE_COUNT } from "@tarang/domain/material";
import { range } from "es-toolkit";
import { doc, serverTimestamp, setDoc, updateDoc, writeBatch } from "firebase/firestore";
import { access, buildMaterialFile } from "../access/material";
import { ACTORS } from "../support/actors";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { BATCH, STUDENT, TEACHER } from "../support/factories";
import { buildMaterial } from "../support/material/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

function commitMaterials(...fieldSets) {
  const firestore = rules.connectAs(TEACHER);
  const batch = writeBatch(firestore);
  for (const fields of fieldSets) {
    const { id, ...data } = buildMaterial({ updatedAt: serverTimestamp(), ...fields });
    batch.set(doc(firestore, "materials", id), data);
  }
  return isAllowed(batch.commit());
}

test("the largest upload fits one commit, and can be repeated", async () => {
  const fieldSets = range(MAX_FILES_PER_UPLOAD).map((index) => ({ fileKey: `key${index}` }));
  await rules.backend.saveAll(
    fileRecords,
    fieldSets.map(({ fileKey }) => buildMaterialFile(fileKey)),
  );

  expect(await commitMaterials(...fieldSets)).toBe(true);
  expect(await commitMaterials(...fieldSets)).toBe(true);
});

test.each([
  ["another teacher's file", {}, { ownerId: ACTORS.otherTeacher.id }],
  ["a file of another kind", {}, { kind: "question" }],
  ["a file that was never uploaded", { fileKey: "absent" }, {}],
  ["a false size", { sizeBytes: 1 }, {}],
  ["a forged time", { updatedAt: new Date(0) }, {}],
  ["an empty title", { title: "" }, {}],
  ["an extra field", { isPinned: true }, {}],
])("material with %s is refused", async (_description, fields, fileFields) => {
  await rules.backend.save(fileRecords, { ...buildMaterialFile("file1"), ...fileFields });

  expect(await commitMaterials(fields)).toBe(false);
});

test.each([
  ["replace the file", { fileKey: "file2", updatedAt: serverTimestamp() }, true],
  ["replace the file and keep the old time", { fileKey: "file2" }, false],
  ["move material to another batch", { batchId: "batch2" }, false],
])("whether the teacher may %s", async (_description, patch, expected) => {
  const { id } = await rules.backend.save(materials, buildMaterial());
  await rules.backend.save(fileRecords, buildMaterialFile("file2"));

  const reference = doc(rules.connectAs(TEACHER), "materials", id);

  expect(await isAllowed(updateDoc(reference, patch))).toBe(expected);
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
