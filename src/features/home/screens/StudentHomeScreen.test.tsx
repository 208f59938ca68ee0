import { AppError } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { DOCUMENTS, OPEN_TEST } from "../../../../tests/support/app/sampleClass";
import { buildEnrollment } from "../../../../tests/support/factories";
import { StudentHomeScreen } from "./StudentHomeScreen";

const callables = { listStudentAssignments: () => [] };

test("a student without a batch is led to the courses", async () => {
  const { onNavigate } = await renderScreen(StudentHomeScreen, { callables });

  await pressButton("Browse courses");

  expect(onNavigate).toHaveBeenCalledWith({ name: "Tabs", params: { screen: "CoursesTab" } });
});

test("a student who has yet to pay is told what the payment opens", async () => {
  const enrollment = { ...buildEnrollment(), status: "pending_payment" };

  await renderScreen(StudentHomeScreen, { callables, documents: [[enrollments, enrollment]] });

  expect(await screen.findByText("Your seat is waiting")).toBeOnTheScreen();
});

test("a student whose batch has ended is told that their results stay", async () => {
  const enrollment = { ...buildEnrollment(), status: "expired" };

  await renderScreen(StudentHomeScreen, { callables, documents: [[enrollments, enrollment]] });

  expect(await screen.findByText(/Your results and receipts are still here/)).toBeOnTheScreen();
});

test("an enrolled student with nothing pending is told so", async () => {
  await renderScreen(StudentHomeScreen, {
    callables,
    documents: [[enrollments, buildEnrollment()]],
  });

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test("an open test is listed while the assignments are loading", async () => {
  await renderScreen(StudentHomeScreen, {
    callables: { listStudentAssignments: () => new Promise(() => {}) },
    documents: DOCUMENTS,
  });

  expect(await screen.findByText(OPEN_TEST.title)).toBeOnTheScreen();
});

test("assignments that failed to load are not taken for an empty list", async () => {
  await renderScreen(StudentHomeScreen, {
    callables: { listStudentAssignments: () => Promise.reject(new AppError("unreachable")) },
    documents: [[enrollments, buildEnrollment()]],
  });

  expect(await screen.findByText("Assignments didn't load")).toBeOnTheScreen();
  expect(screen.queryByText("You're all caught up")).not.toBeOnTheScreen();
});
