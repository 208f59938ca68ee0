import { batches, courses, enrollments } from "@tarang/domain/courses";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import {
  BATCH,
  buildBatch,
  buildEnrollment,
  buildUser,
  COURSE,
  TEACHER,
} from "../../../../tests/support/factories";
import { buildDue } from "../../../../tests/support/fees/factories";
import { DiscountSheet } from "../components/DueSheets";
import { ManagedDueRow } from "../components/ManagedDueRow";
import { AddStudentsScreen } from "./AddStudentsScreen";
import { FeePlanScreen } from "./FeePlanScreen";
import { RosterTab } from "./RosterTab";

function renderAsTeacher(Component, { documents = [], callables = {} }) {
  return renderScreen(Component, {
    user: TEACHER,
    params: { batchId: BATCH.id },
    documents: [[batches, BATCH], [courses, COURSE], ...documents],
    callables,
  });
}

test("a fee split in two is saved as two instalments in paise", async () => {
  const saveFeePlan = jest.fn();
  await renderAsTeacher(FeePlanScreen, { callables: { saveFeePlan } });
  await pressRole("radio", /^Own fee or instalments/);

  await pressButton("2 parts");
  await pressButton("Save fee plan");

  await waitFor(() => expect(saveFeePlan).toHaveBeenCalled());
  expect(saveFeePlan.mock.calls[0][0].instalments).toMatchObject([
    { amountMinor: 100000 },
    { amountMinor: 100000 },
  ]);
});

test("a discount of the whole fee shows its error beside the field", async () => {
  await renderAsTeacher(() => <DiscountSheet isOpen due={buildDue()} onClose={jest.fn()} />, {});

  await fillField("Discount", "2000");
  await pressButton("Save");

  expect(await screen.findByText(/waive the fee instead/)).toBeOnTheScreen();
});

test("the roster's search finds a surname beyond the first page", async () => {
  const names = [...range(30).map((index) => `Aarav ${index}`), "Zoya Siddiqui"];
  const roster = names.map((name, index) =>
    buildEnrollment(buildUser({ id: `student${index}`, role: "student", name })),
  );
  await renderAsTeacher(() => <RosterTab batch={BATCH} />, {
    documents: [[enrollments, ...roster]],
  });

  await fillField("Search students", "siddi");

  expect(await screen.findByText("Zoya Siddiqui")).toBeOnTheScreen();
});

test("a pasted line without a contact stays in the field after the rest are added", async () => {
  await renderAsTeacher(AddStudentsScreen, { callables: { inviteStudents: jest.fn() } });
  fireEvent.changeText(
    screen.getByLabelText("Phone numbers or e-mail addresses"),
    "Kabir 9876543210\nAman 98765",
  );

  await pressButton("Add 1 student");

  expect(await screen.findByDisplayValue("Aman 98765")).toBeOnTheScreen();
});

test("an online payment offers its receipt and no undo", async () => {
  const due = buildDue({ status: "paid", isOpen: false, receiptId: "T270110-7KQ2M9X" });
  await renderAsTeacher(() => <ManagedDueRow due={due} />, {});

  await pressButton(/^₹2,000/);

  expect(await screen.findByRole("button", { name: "View receipt" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Mark as unpaid" })).toBeNull();
});

test("a student is moved to the chosen batch after a confirmation", async () => {
  const moveStudent = jest.fn();
  await renderAsTeacher(() => <RosterTab batch={BATCH} />, {
    documents: [
      [enrollments, buildEnrollment()],
      [batches, buildBatch({ id: "batch2", name: "Morning" })],
    ],
    callables: { moveStudent },
  });

  await pressButton(/^More options/);
  await pressButton(/^Move to another batch/);
  await pressButton(/^Morning/);
  await pressButton("Move student");

  await waitFor(() =>
    expect(moveStudent).toHaveBeenCalledWith(expect.objectContaining({ toBatchId: "batch2" })),
  );
});

test("the fee plan of a deleted batch is unavailable", async () => {
  await renderScreen(FeePlanScreen, { user: TEACHER, params: { batchId: "deleted" } });

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});
