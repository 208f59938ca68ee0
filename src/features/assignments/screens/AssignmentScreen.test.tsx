import { assignments, submissions } from "@tarang/domain/assignments";
import { AppError } from "@tarang/domain/common";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildAssignment, buildSubmission } from "../../../../tests/support/assignments/factories";
import { STUDENT, TEACHER } from "../../../../tests/support/factories";
import { AssignmentScreen } from "./AssignmentScreen";

const assignment = buildAssignment();

function renderAssignment(storedSubmissions, options = {}) {
  return renderScreen(AssignmentScreen, {
    params: { assignmentId: assignment.id },
    documents: [
      [assignments, assignment],
      [submissions, ...storedSubmissions],
    ],
    ...options,
  });
}

test("submitting without a file says what is missing", async () => {
  await renderAssignment([]);

  await pressButton("Submit");

  expect(await screen.findByText("Add a photo or a PDF of your work.")).toBeOnTheScreen();
});

test("a retry after a failed submission does not upload the file again", async () => {
  const submitAssignment = jest.fn().mockRejectedValueOnce(new AppError("unreachable"));
  const { services } = await renderAssignment([], { callables: { submitAssignment } });
  await pressButton("PDF");
  await screen.findByText("notes.pdf");
  await pressButton("Submit");

  await pressButton("Retry");

  await waitFor(() => expect(submitAssignment).toHaveBeenCalledTimes(2));
  expect(services.mediaStore.upload).toHaveBeenCalledTimes(1);
});

test("replacing starts from the submitted pages", async () => {
  await renderAssignment([buildSubmission()]);

  await pressButton("Replace my work");

  expect(await screen.findByRole("button", { name: "Remove Photo 1" })).toBeOnTheScreen();
});

test("cancelling a changed replacement asks before discarding it", async () => {
  await renderAssignment([buildSubmission()]);
  await pressButton("Replace my work");
  await fillField("Comment (optional)", "Page 2 was missing.");

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Comment (optional)")).toHaveDisplayValue("Page 2 was missing.");
});

test("a replacement that is discarded during its upload is not submitted", async () => {
  const submitAssignment = jest.fn();
  const { services } = await renderAssignment([buildSubmission()], {
    callables: { submitAssignment },
  });
  let finishUpload;
  services.mediaStore.upload.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  services.filePicker.pickImages.mockResolvedValueOnce([{ uri: "file:///a", name: "a" }]);
  await pressButton("Replace my work");
  await pressButton("Gallery");
  await screen.findByRole("button", { name: "Remove Photo 2" });
  await pressButton("Submit");
  await pressButton("Cancel");
  await pressButton("Discard");
  await screen.findByRole("button", { name: "Replace my work" });

  await act(async () => finishUpload());

  expect(submitAssignment).not.toHaveBeenCalled();
});

test("cancelling an unchanged replacement shows the submitted work", async () => {
  await renderAssignment([buildSubmission()]);
  await pressButton("Replace my work");

  await pressButton("Cancel");

  expect(await screen.findByRole("button", { name: "Replace my work" })).toBeOnTheScreen();
});

test("graded work shows its feedback and cannot be replaced", async () => {
  const grade = { status: "graded", marks: 17, feedback: "Well done.", gradedAt: new Date() };

  await renderAssignment([buildSubmission(grade)]);

  expect(await screen.findByText("Well done.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Replace my work" })).toBeNull();
});

describe("once the student may no longer read the assignment", () => {
  function refuseAssignment(database) {
    const listener = [...database.listeners].find(
      ({ collectionName }) => collectionName === assignments.name,
    );
    act(() => listener.fail(new AppError("forbidden")));
  }

  test("their feedback stays readable", async () => {
    const grade = { status: "graded", marks: 17, feedback: "Well done.", gradedAt: new Date() };
    const { database } = await renderAssignment([buildSubmission(grade)]);

    refuseAssignment(database);

    expect(await screen.findByText(/Your work and marks stay here/)).toBeOnTheScreen();
    expect(screen.getByText("Well done.")).toBeOnTheScreen();
  });

  test("ungraded work cannot be replaced", async () => {
    const { database } = await renderAssignment([buildSubmission()]);

    refuseAssignment(database);

    expect(await screen.findByText("Your work")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Replace my work" })).not.toBeOnTheScreen();
  });
});

test("the teacher sees who has not submitted", async () => {
  const listMissingStudents = () => [{ id: "student2", name: "Kabir Rao" }];
  await renderAssignment([], { user: TEACHER, callables: { listMissingStudents } });

  await pressRole("checkbox", "Not submitted (1)");

  expect(await screen.findByText("Kabir Rao")).toBeOnTheScreen();
});

test("a student who submits leaves the teacher's count of missing work", async () => {
  const listMissingStudents = jest.fn(() => [STUDENT]);
  const { database } = await renderAssignment([], {
    user: TEACHER,
    callables: { listMissingStudents },
  });
  await screen.findByText("Not submitted (1)");
  listMissingStudents.mockReturnValue([]);

  act(() => database.save(submissions, buildSubmission()));

  expect(await screen.findByText("Not submitted")).toBeOnTheScreen();
});

describe("deleting", () => {
  const renderAsTeacher = () =>
    renderAssignment([], { user: TEACHER, callables: { listMissingStudents: () => [] } });

  async function confirmDeletion() {
    await pressButton("More options");
    await pressButton("Delete");
    await screen.findByText(/will be deleted too/);
    await pressButton("Delete");
  }

  test("leaves the screen with a toast", async () => {
    const { onNavigate } = await renderAsTeacher();

    await confirmDeletion();

    expect(await screen.findByText("Assignment deleted")).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith({ name: "GO_BACK" });
  });

  test("stays on the screen when it fails", async () => {
    const { database, onNavigate } = await renderAsTeacher();
    database.commit = () => Promise.reject(new AppError("offline"));

    await confirmDeletion();

    await screen.findByText(/You're offline/);
    expect(onNavigate).not.toHaveBeenCalled();
  });
});
