import { AppError } from "@tarang/domain/common";
import { batches, courses, enrollments } from "@tarang/domain/courses";
import { fireEvent, screen } from "@testing-library/react-native";
import { pressRole } from "../../../../tests/support/app/actions";
import { MemoryDatabase } from "../../../../tests/support/app/MemoryDatabase";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, buildBatch, buildEnrollment, COURSE } from "../../../../tests/support/factories";
import { CourseScreen } from "./CourseScreen";

const MORNING_BATCH = buildBatch({ id: "batch2", name: "Morning" });

function renderCourse(...documents) {
  return renderScreen(CourseScreen, {
    params: { courseId: COURSE.id },
    documents: [[courses, COURSE], ...documents],
  });
}

test("Enroll opens the chosen batch", async () => {
  const { onNavigate } = await renderCourse([batches, BATCH, MORNING_BATCH]);

  await pressRole("radio", /Morning/);
  fireEvent.press(screen.getByRole("button", { name: "Enroll" }));

  expect(onNavigate).toHaveBeenCalledWith({
    name: "Enroll",
    params: { batchId: MORNING_BATCH.id },
  });
});

test("an ended batch is not offered", async () => {
  await renderCourse([batches, buildBatch({ startDate: "2020-01-01", endDate: "2020-06-30" })]);

  expect(await screen.findByText(/No batch is open/)).toBeOnTheScreen();
});

test("an enrolled student is offered their batch", async () => {
  await renderCourse([batches, MORNING_BATCH, BATCH], [enrollments, buildEnrollment()]);

  expect(await screen.findByRole("button", { name: "Open my batch" })).toBeOnTheScreen();
});

test("a deleted course shows that it is unavailable", async () => {
  await renderScreen(CourseScreen, { params: { courseId: "gone" } });

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});

test("a course that left the catalogue says that admissions are closed", async () => {
  const database = new MemoryDatabase();
  database.setError(new AppError("forbidden"));

  await renderScreen(CourseScreen, { params: { courseId: COURSE.id }, services: { database } });

  expect(await screen.findByText("Admissions are closed")).toBeOnTheScreen();
});
