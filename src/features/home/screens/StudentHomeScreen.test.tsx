import { enrollments } from "@tarang/domain/courses";
import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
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
