import { AppError } from "@tarang/domain/common";
import { courses } from "@tarang/domain/courses";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import { NewCourseScreen } from "./NewCourseScreen";

function submitCourse(fee) {
  fireEvent.changeText(screen.getByLabelText("Course name"), "NEET Optics");
  fireEvent.changeText(screen.getByLabelText("Fee"), fee);
  fireEvent.press(screen.getByRole("button", { name: "Save course" }));
}

test("a fee typed in rupees is saved in paise", async () => {
  const { database } = await renderScreen(NewCourseScreen, { user: TEACHER });

  submitCourse("2,000");

  await waitFor(() =>
    expect(database.readList({ collection: courses })).toMatchObject([{ priceMinor: 200000 }]),
  );
});

test("a saved course is confirmed by a toast", async () => {
  await renderScreen(NewCourseScreen, { user: TEACHER });

  submitCourse("2000");

  expect(await screen.findByText("Course saved")).toBeOnTheScreen();
});

test("an unreadable fee shows its error beside the field", async () => {
  await renderScreen(NewCourseScreen, { user: TEACHER });

  submitCourse("2k");

  expect(await screen.findByText("Enter an amount in rupees, like 2000.")).toBeOnTheScreen();
});

test("a failed save shows the reason and keeps the text", async () => {
  const { database } = await renderScreen(NewCourseScreen, { user: TEACHER });
  database.error = new AppError("offline");

  submitCourse("2000");

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Course name")).toHaveDisplayValue("NEET Optics");
});

test("a retry of a save whose response was lost opens the course", async () => {
  const { database, onNavigate } = await renderScreen(NewCourseScreen, { user: TEACHER });
  database.dropNextCommitResponse();
  submitCourse("2000");
  await screen.findByText(/Couldn't reach Tarang/);

  submitCourse("2000");

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "Course" })),
  );
});
