import type { Page } from "@playwright/test";
import { getQuestionKind, OPTION_LETTERS, type Question } from "@tarang/domain/online-tests";
import { expectText, findField, tapButton, tapRow, tapTab } from "../e2e/actions";

const KIND_LABELS = {
  singleCorrect: "Single correct",
  multipleCorrect: "Multi-correct",
  numeric: "Numeric",
};

export type QuestionEntry = Pick<Question, "text" | "answer"> &
  Partial<Pick<Question, "options" | "solution">>;

/** From a batch's Tests tab, starts a draft and stops at its empty list of questions. */
export async function startDraft(page: Page, title: string): Promise<void> {
  await tapButton(page, "New test");
  await findField(page, "Test title").fill(title);
  await tapButton(page, "Continue to questions");
}

/** Fills the open question editor. Without `options` the question is numeric; with them it has four. */
export async function enterQuestion(page: Page, entry: QuestionEntry): Promise<void> {
  const { text, options, answer, solution } = entry;
  const kind = getQuestionKind({
    type: options ? "mcq" : "numeric",
    isMultipleCorrect: answer.length > 1,
  });
  await tapTab(page, KIND_LABELS[kind]);
  await findField(page, "Question").fill(text);
  for (const [index, option] of (options ?? []).entries()) {
    await findField(page, `Option ${OPTION_LETTERS[index]}`).fill(option);
  }
  if (solution) await findField(page, "Worked solution").fill(solution);
  if (!options) return findField(page, "Correct answer").fill(answer);
  for (const letter of answer) {
    await page.getByRole("checkbox", { name: `${letter} is correct`, exact: true }).click();
  }
}

/** From an empty list of questions, types `entries` and returns to the list. */
export async function enterQuestions(page: Page, entries: QuestionEntry[]): Promise<void> {
  await tapRow(page, "Type a question");
  for (const [index, entry] of entries.entries()) {
    await page.getByRole("heading", { name: `Question ${index + 1}`, exact: true }).waitFor();
    await enterQuestion(page, entry);
    await tapButton(page, index === entries.length - 1 ? "Done" : "Add next");
  }
}

/** From the list of questions, publishes the draft so that it is open at once. */
export async function publishNow(page: Page): Promise<void> {
  await tapTab(page, "Details");
  await tapButton(page, "Open now: Schedule");
  await tapButton(page, "Continue to questions");
  await tapButton(page, "Publish");
  await tapButton(page, "Publish test");
  await expectText(page, "Students can take it now");
}
