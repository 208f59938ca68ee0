import { omit } from "es-toolkit";
import { doc, serverTimestamp, writeBatch } from "firebase/firestore";
import { access } from "../access/test-builder";
import { describeCollectionAccess, isAllowed, setUpRules } from "../support/backend";
import { TEACHER } from "../support/factories";
import { buildDraftDocuments } from "../support/test-builder/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

function trySavingDraft(draftPatch = {}, paperPatch = {}) {
  const firestore = rules.connectAs(TEACHER);
  const { draft, paper } = buildDraftDocuments();
  const batch = writeBatch(firestore)
    .set(doc(firestore, "testDrafts", draft.id), {
      ...omit(draft, ["id"]),
      updatedAt: serverTimestamp(),
      ...draftPatch,
    })
    .set(doc(firestore, "testDraftPapers", paper.id), { ...omit(paper, ["id"]), ...paperPatch });
  return isAllowed(batch.commit());
}

test("an untitled draft of 200 pictures can be saved", async () => {
  const imageKeys = Array.from({ length: 200 }, (_, index) => `file${index}`);

  expect(await trySavingDraft({ title: "", questionCount: 200, imageKeys })).toBe(true);
});

test.each([
  ["another teacher's id", { teacherId: "teacher2" }],
  ["a forged time", { updatedAt: new Date() }],
  ["an unknown field", { status: "published" }],
  ["201 questions", { questionCount: 201 }],
  ["a negative mark above 1", { negativeMark: 2 }],
])("a draft with %s is refused", async (_description, patch) => {
  expect(await trySavingDraft(patch)).toBe(false);
});

test("a paper over the size limit is refused", async () => {
  expect(await trySavingDraft({}, { questionsJson: "x".repeat(900_001) })).toBe(false);
});

test("deleting a draft that is already gone is allowed, so that a retry succeeds", async () => {
  const firestore = rules.connectAs(TEACHER);

  expect(
    await isAllowed(
      writeBatch(firestore)
        .delete(doc(firestore, "testDrafts", "gone"))
        .commit(),
    ),
  ).toBe(true);
});
