import { AppError } from "@tarang/domain/common";
import { attempts, onlineTests, testPapers } from "@tarang/domain/online-tests";
import { testDraftPapers, testDrafts } from "@tarang/domain/test-builder";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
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

const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));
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

  fireEvent.changeText(await screen.findByLabelText("Test title"), "Optics");

  await waitFor(() => expect(getSavedDraft(outbox)).toMatchObject({ title: "Optics" }));
});

test("a question moves down", async () => {
  const { outbox } = await renderDraft();

  await press("More options: Question 1");
  await press("Move down");

  await waitFor(() =>
    expect(getSavedDraft(outbox)?.questions).toEqual([POWER_QUESTION, FORCE_QUESTION]),
  );
});

test("a preset changes the marks of every question", async () => {
  const { outbox } = await renderDraft({ title: "" });

  await press("Marking scheme, My own");
  fireEvent.press(await screen.findByRole("radio", { name: "JEE Advanced" }));

  await waitFor(() =>
    expect(getSavedDraft(outbox)?.questions).toMatchObject([{ marks: 3 }, { marks: 3 }]),
  );
});

test("publishing leads to the first unfinished question", async () => {
  const { onNavigate } = await renderDraft({
    questions: [FORCE_QUESTION, { ...POWER_QUESTION, answer: "" }],
  });

  await press("Publish");

  expect(onNavigate).toHaveBeenCalledWith({
    name: "QuestionEditor",
    params: expect.objectContaining({ questionId: POWER_QUESTION.id }),
  });
});

test("publishing with a closing time in the past shows the error at that field", async () => {
  await renderDraft({ opensAt: new Date(0), closesAt: new Date(1) });

  await press("Publish");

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
