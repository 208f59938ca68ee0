import { testDraftPapers, testDrafts } from "@tarang/domain/test-builder";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import { SPEED_QUESTION } from "../../../../tests/support/online-tests/factories";
import { buildDraftDocuments } from "../../../../tests/support/test-builder/factories";
import { QuestionEditorScreen } from "./QuestionEditorScreen";
import { QuestionImportScreen } from "./QuestionImportScreen";

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const getSavedQuestions = (outbox) => outbox.entries.get()[0]?.payload.questions;

function renderForDraft(Screen, fields = {}, services = {}) {
  const { draft, paper } = buildDraftDocuments({ questions: [SPEED_QUESTION], ...fields });
  const documents = [
    [testDrafts, draft],
    [testDraftPapers, paper],
  ];
  const params = { testId: draft.id, questionId: SPEED_QUESTION.id };
  return renderScreen(Screen, { user: TEACHER, params, documents, services });
}

test("a change to a question is saved without a tap", async () => {
  const { outbox } = await renderForDraft(QuestionEditorScreen);

  await type("Tolerance (±)", "0.2");

  await waitFor(() => expect(getSavedQuestions(outbox)).toMatchObject([{ tolerance: 0.2 }]));
});

test("Done stays on a question whose key is unreadable", async () => {
  const { onNavigate } = await renderForDraft(QuestionEditorScreen);

  await type("Correct answer", "1,5");
  await press("Done");

  expect(onNavigate).not.toHaveBeenCalled();
});

test("the review names the line of text that was not imported", async () => {
  await renderForDraft(QuestionImportScreen);

  await type("Or paste your questions", "1. Find g.\nAnswer: 9.8\nSection B");
  await press("Review questions");

  expect(await screen.findByText("Line 3: this text belongs to no question.")).toBeOnTheScreen();
});

test("imported questions take the test's marking preset", async () => {
  const { outbox } = await renderForDraft(QuestionImportScreen, {
    markingPreset: "jeeAdvanced",
    questions: [],
  });

  await type("Or paste your questions", "1. Unit?\n(A) joule\n(B) watt\nAnswer: B");
  await press("Review questions");
  await press("Add 1 question");

  await waitFor(() =>
    expect(getSavedQuestions(outbox)).toMatchObject([{ marks: 3, penaltyMarks: 1 }]),
  );
});

test("a file in another encoding shows the cause", async () => {
  const pickDataFile = async () => ({
    name: "paper.csv",
    bytes: Uint8Array.of(0xff, 0xfe, 0x51, 0),
  });
  await renderForDraft(QuestionImportScreen, {}, { filePicker: { pickDataFile } });

  await press(/^Choose a file/);

  expect(await screen.findByText(/isn't saved as UTF-8/)).toBeOnTheScreen();
});
