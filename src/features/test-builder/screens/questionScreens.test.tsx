import { AppError } from "@tarang/domain/common";
import { MAX_QUESTION_COUNT } from "@tarang/domain/online-tests";
import { testDraftPapers, testDrafts } from "@tarang/domain/test-builder";
import { screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import { SPEED_QUESTION } from "../../../../tests/support/online-tests/factories";
import { buildDraftDocuments } from "../../../../tests/support/test-builder/factories";
import { describeError } from "../../../i18n";
import { QuestionEditorScreen } from "./QuestionEditorScreen";
import { QuestionImportScreen } from "./QuestionImportScreen";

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

  await fillField("Tolerance (±)", "0.2");

  await waitFor(() => expect(getSavedQuestions(outbox)).toMatchObject([{ tolerance: 0.2 }]));
});

test("Done stays on a question whose key is unreadable", async () => {
  const { onNavigate } = await renderForDraft(QuestionEditorScreen);

  await fillField("Correct answer", "1,5");
  await pressButton("Done");

  expect(onNavigate).not.toHaveBeenCalled();
});

test("Done stays on a question whose marks are out of range", async () => {
  const { onNavigate } = await renderForDraft(QuestionEditorScreen);
  await fillField("Marks", "5000");

  await pressButton("Done");

  expect(screen.getByText(/Some details aren't valid/)).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

test("Done stays on a question that the paper has no room for", async () => {
  const questions = range(MAX_QUESTION_COUNT).map((index) => ({
    ...SPEED_QUESTION,
    id: `other${index}`,
  }));
  const { onNavigate } = await renderForDraft(QuestionEditorScreen, { questions });
  await fillField("Question", "Find the acceleration.");
  await fillField("Correct answer", "2");

  await pressButton("Done");

  expect(
    screen.getByText(
      describeError(new AppError("tooManyQuestions", { limit: MAX_QUESTION_COUNT })),
    ),
  ).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

test("a key that a change of kind cleared comes back with Undo", async () => {
  await renderForDraft(QuestionEditorScreen);
  await pressRole("tab", "Single correct");

  await pressButton("Undo");

  expect(await screen.findByLabelText("Correct answer")).toHaveDisplayValue(SPEED_QUESTION.answer);
});

test("Done stays on a question whose figure is still uploading", async () => {
  const { services, onNavigate } = await renderForDraft(QuestionEditorScreen);
  services.filePicker.pickImages.mockResolvedValueOnce([{ uri: "file:///a", name: "a" }]);
  services.mediaStore.upload.mockReturnValue(new Promise(() => {}));
  await pressButton("Add a figure");
  await waitFor(() => expect(services.mediaStore.upload).toHaveBeenCalled());

  await pressButton("Done");

  expect(screen.getByText("The figure hasn't finished uploading.")).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

test("a tolerance is typed on the key's keyboard, which has exponents", async () => {
  await renderForDraft(QuestionEditorScreen);

  const { keyboardType } = (await screen.findByLabelText("Correct answer")).props;

  expect(screen.getByLabelText("Tolerance (±)")).toHaveProp("keyboardType", keyboardType);
});

test("leaving a review in which a key was set asks first", async () => {
  await renderForDraft(QuestionImportScreen);
  await fillField("Or paste your questions", "1. Unit?\n(A) joule\n(B) watt");
  await pressButton("Review questions");
  await pressRole("checkbox", /B is correct/);

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});

test("the review names the line of text that was not imported", async () => {
  await renderForDraft(QuestionImportScreen);

  await fillField("Or paste your questions", "1. Find g.\nAnswer: 9.8\nSection B");
  await pressButton("Review questions");

  expect(await screen.findByText("Line 3: this text belongs to no question.")).toBeOnTheScreen();
});

test("imported questions take the test's marking preset", async () => {
  const { outbox } = await renderForDraft(QuestionImportScreen, {
    markingPreset: "jeeAdvanced",
    questions: [],
  });

  await fillField("Or paste your questions", "1. Unit?\n(A) joule\n(B) watt\nAnswer: B");
  await pressButton("Review questions");
  await pressButton("Add 1 question");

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

  await pressButton(/^Choose a file/);

  expect(await screen.findByText(/isn't saved as UTF-8/)).toBeOnTheScreen();
});
