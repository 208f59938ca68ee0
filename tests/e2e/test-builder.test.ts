import { readFileSync } from "node:fs";
import { testPapers } from "@tarang/domain/online-tests";
import { testDrafts } from "@tarang/domain/test-builder";
import { createNotebookPhoto } from "../../dev/seed/files";
import {
  createBatch,
  expect,
  expectText,
  findField,
  setOffline,
  tapButton,
  tapRow,
  test as baseTest,
} from "../support/e2e";
import { pickFiles } from "../support/files/pickers";
import { enterQuestions, publishNow, startDraft } from "../support/test-builder/actions";

const test = baseTest.extend({
  async editor({ backend, openApp }, provide) {
    const { teacher, batch } = await createBatch(backend);
    const page = await openApp(teacher, {
      name: "Batch",
      params: { batchId: batch.id, tab: "tests" },
    });
    await startDraft(page, "Weekly test 1");
    const listPublishedKeys = async () => {
      const [paper] = await backend.list(testPapers, { batchId: batch.id });
      return paper.questions.map(({ answer }) => answer);
    };
    await provide({ page, batch, listPublishedKeys });
  },
});

test("a teacher types a test and publishes it", async ({ editor, backend }) => {
  const { page, batch, listPublishedKeys } = editor;

  await enterQuestions(page, [
    { text: "Find $\\frac{1}{2}mv^2$.", options: ["1 J", "2 J", "3 J", "4 J"], answer: "B" },
    { text: "Find $g$.", answer: "9.8" },
  ]);
  await publishNow(page);

  expect(await listPublishedKeys()).toEqual(["B", "9.8"]);
  await expect.poll(() => backend.list(testDrafts, { batchId: batch.id })).toEqual([]);
});

test("a draft typed offline reaches the server after a restart", async ({ editor, backend }) => {
  const { page, batch } = editor;
  await setOffline(page, true);
  await enterQuestions(page, [{ text: "Find $g$.", answer: "9.8" }]);
  await expectText(page, "Saved on this phone");

  await page.reload();
  await expectText(page, "Today");
  await setOffline(page, false);

  await expect
    .poll(() => backend.list(testDrafts, { batchId: batch.id }))
    .toMatchObject([{ questionCount: 1 }]);
});

test("an Excel sheet is imported, and its missing key is asked for", async ({ editor }) => {
  const { page, listPublishedKeys } = editor;
  const bytes = readFileSync("tests/support/test-builder/questions.xlsx");

  await tapRow(page, "Import a paper");
  await pickFiles(page, /^Choose a file/, [
    { name: "questions.xlsx", mime: "application/zip", bytes },
  ]);
  await page.getByRole("checkbox", { name: "Question 2: A is correct" }).click();
  await tapButton(page, "Add 3 questions");
  await publishNow(page);

  expect(await listPublishedKeys()).toEqual(["B", "A", "0.3"]);
});

test("pictures become questions, and a pasted key fills them in", async ({ editor }) => {
  const { page, listPublishedKeys } = editor;
  const pictures = await Promise.all(
    ["Q1", "Q2"].map((text) => createNotebookPhoto([text], `${text}.jpg`)),
  );

  await tapRow(page, "Use pictures");
  await pickFiles(page, "Gallery", pictures);
  await tapButton(page, "Add 2 questions");
  await tapButton(page, "Paste key");
  await findField(page, "Answer key").fill("1-C 2-4.5");
  await tapButton(page, "Fill in the answers");
  await publishNow(page);

  expect(await listPublishedKeys()).toEqual(["C", "4.5"]);
});
