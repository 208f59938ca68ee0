import { AppError } from "@tarang/domain/common";
import { attempts, onlineTests, testPapers } from "@tarang/domain/online-tests";
import { testDraftPapers, testDrafts } from "@tarang/domain/test-builder";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, TEACHER } from "../../../../tests/support/factories";
import {
  buildSubmittedAttempt,
  buildTestWithPaper,
  FORCE_QUESTION,
  POWER_QUESTION,
} from "../../../../tests/support/online-tests/factories";
import { buildDraftDocuments } from "../../../../tests/support/test-builder/factories";
import { describeError } from "../../../i18n";
import { TestEditorScreen } from "./TestEditorScreen";

const getSavedDraft = (outbox) => outbox.entries.get()[0]?.payload;

function renderDraft(fields = {}) {
  const { draft, paper } = buildDraftDocuments(fields);
  const documents = [
    [testDrafts, draft],
    [testDraftPapers, paper],
  ];
  return renderScreen(TestEditorScreen, { user: TEACHER, params: { testId: draft.id }, documents });
}

test("a new draft saves itself as its title is typed", async () => {
  const { outbox } = await renderScreen(TestEditorScreen, {
    user: TEACHER,
    params: { batchId: BATCH.id },
  });

  await fillField("Test title", "Optics");

  await waitFor(() => expect(getSavedDraft(outbox)).toMatchObject({ title: "Optics" }));
});

test("the details stay open while the duration is out of range", async () => {
  await renderDraft();
  await pressRole("tab", "Details");
  await fillField("Time allowed (minutes)", "99999");

  await pressButton("Continue to questions");

  expect(screen.getByLabelText("Time allowed (minutes)")).toHaveDisplayValue("99999");
});

test("a question moves down", async () => {
  const { outbox } = await renderDraft();

  await pressButton("More options: Question 1");
  await pressButton("Move down");

  await waitFor(() =>
    expect(getSavedDraft(outbox)?.questions).toEqual([POWER_QUESTION, FORCE_QUESTION]),
  );
});

test("a preset changes the marks of every question", async () => {
  const { outbox } = await renderDraft({ title: "" });

  await pressButton("Marking scheme, My own");
  await pressRole("radio", "JEE Advanced");

  await waitFor(() =>
    expect(getSavedDraft(outbox)?.questions).toMatchObject([{ marks: 3 }, { marks: 3 }]),
  );
});

test("a pasted key that changes a question's kind gives it the preset's marking", async () => {
  const pictureQuestion = {
    ...FORCE_QUESTION,
    imageKey: "figure",
    options: ["", "", "", ""],
    answer: "",
    marks: 3,
    penaltyMarks: 1,
  };
  const { outbox } = await renderDraft({
    markingPreset: "jeeAdvanced",
    questions: [pictureQuestion],
  });
  await pressButton("Paste key");
  await fillField("Answer key", "1-AD");

  await pressButton("Fill in the answers");

  await waitFor(() =>
    expect(getSavedDraft(outbox)?.questions).toMatchObject([
      { answer: "AD", marks: 4, penaltyMarks: 2, partialMarks: 1 },
    ]),
  );
});

test("publishing leads to the first unfinished question", async () => {
  const { onNavigate } = await renderDraft({
    questions: [FORCE_QUESTION, { ...POWER_QUESTION, answer: "" }],
  });

  await pressButton("Publish");

  expect(onNavigate).toHaveBeenCalledWith({
    name: "QuestionEditor",
    params: expect.objectContaining({ questionId: POWER_QUESTION.id }),
  });
});

test("publishing with a closing time in the past shows the error at that field", async () => {
  await renderDraft({ opensAt: new Date(0), closesAt: new Date(1) });

  await pressButton("Publish");

  expect(
    await screen.findByText(describeError(new AppError("closingTimePassed"))),
  ).toBeOnTheScreen();
});

test("a test with an attempt takes no new questions", async () => {
  const { test: published, paper } = buildTestWithPaper();
  const documents = [
    [onlineTests, published],
    [testPapers, paper],
    [attempts, buildSubmittedAttempt({})],
  ];

  await renderScreen(TestEditorScreen, {
    user: TEACHER,
    params: { testId: published.id },
    documents,
  });

  await screen.findByRole("button", { name: "Save changes" });
  expect(screen.queryByRole("button", { name: "Add questions" })).toBeNull();
});
