import { batches, enrollments } from "@tarang/domain/courses";
import { screen } from "@testing-library/react-native";
import { fillField } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import {
  BATCH,
  buildEnrollment,
  CLASSMATE,
  STUDENT,
  TEACHER,
} from "../../../../tests/support/factories";
import { NewChatScreen } from "./NewChatScreen";

async function renderStudentPicker() {
  await renderScreen(NewChatScreen, {
    user: TEACHER,
    params: {},
    documents: [
      [batches, BATCH],
      [enrollments, buildEnrollment(STUDENT), buildEnrollment(CLASSMATE)],
    ],
  });
  await screen.findByText(STUDENT.name);
}

test("a student is found by any part of the name, in any case", async () => {
  await renderStudentPicker();

  await fillField("Search students", "rao");

  expect(screen.getByText(CLASSMATE.name)).toBeOnTheScreen();
  expect(screen.queryByText(STUDENT.name)).not.toBeOnTheScreen();
});

test("a search without a match says so", async () => {
  await renderStudentPicker();

  await fillField("Search students", "Zubin");

  expect(await screen.findByText("Nothing matches your search.")).toBeOnTheScreen();
});
