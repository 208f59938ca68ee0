import { assignments } from "@tarang/domain/assignments";
import { addDuration } from "@tarang/domain/common";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildAssignment } from "../../../../tests/support/assignments/factories";
import { BATCH, TEACHER } from "../../../../tests/support/factories";
import { AssignmentEditorScreen } from "./AssignmentEditorScreen";

test("an assignment needs a brief or a file", async () => {
  await renderScreen(AssignmentEditorScreen, { user: TEACHER, params: { batchId: BATCH.id } });
  fireEvent.changeText(screen.getByLabelText("Title"), "Rolling motion");

  fireEvent.press(screen.getByRole("button", { name: "Post assignment" }));

  expect(await screen.findByText("Write a brief or attach a file.")).toBeOnTheScreen();
});

test("a retry after a lost response keeps what was corrected in between", async () => {
  const { database } = await renderScreen(AssignmentEditorScreen, {
    user: TEACHER,
    params: { batchId: BATCH.id },
  });
  database.dropNextCommitResponse();
  await fillField("Title", "Rolling motion");
  await fillField("Brief", "Solve problems 1 to 5.");
  await pressButton("Post assignment");
  await screen.findByText(/Couldn't reach Tarang/);
  await fillField("Brief", "Solve problems 1 to 8.");

  await pressButton("Retry");

  await screen.findByText(/earlier try had been posted/);
  expect(database.readList({ collection: assignments })).toMatchObject([
    { brief: "Solve problems 1 to 8." },
  ]);
});

test("a past assignment can be renamed without a new reminder", async () => {
  const assignment = buildAssignment({ dueAt: addDuration(new Date(), { days: -2 }) });
  const { database } = await renderScreen(AssignmentEditorScreen, {
    user: TEACHER,
    params: { assignmentId: assignment.id },
    documents: [[assignments, assignment]],
  });
  await fillField("Title", "Torque, revised");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(database.readDocument(assignments, assignment.id)).toEqual({
      ...assignment,
      title: "Torque, revised",
    }),
  );
});

test("an untouched form shows a file that another phone attached", async () => {
  const assignment = buildAssignment();
  const { database } = await renderScreen(AssignmentEditorScreen, {
    user: TEACHER,
    params: { assignmentId: assignment.id },
    documents: [[assignments, assignment]],
  });
  await screen.findByLabelText("Title");
  const sheet = { fileKey: "sheet", name: "sheet.pdf", mime: "application/pdf", sizeBytes: 100 };

  act(() => database.save(assignments, { ...assignment, attachments: [sheet] }));

  expect(await screen.findByText("sheet.pdf")).toBeOnTheScreen();
});
