import { batches, enrollments } from "@tarang/domain/courses";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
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
  const result = await renderScreen(NewChatScreen, {
    user: TEACHER,
    params: {},
    documents: [
      [batches, BATCH],
      [enrollments, buildEnrollment(STUDENT), buildEnrollment(CLASSMATE)],
    ],
  });
  await screen.findByText(STUDENT.name);
  return result;
}

test("typing a name makes one query", async () => {
  const { database } = await renderStudentPicker();
  const getList = jest.spyOn(database, "getList");
  const field = screen.getByLabelText("Search students");

  for (const text of ["k", "ka", "kab"]) fireEvent.changeText(field, text);

  await waitFor(() => expect(screen.queryByText(STUDENT.name)).not.toBeOnTheScreen());
  expect(await screen.findByText(CLASSMATE.name)).toBeOnTheScreen();
  expect(getList).toHaveBeenCalledTimes(1);
});

test("a search without a match says how names are matched", async () => {
  await renderStudentPicker();

  await fillField("Search students", "Sharma");

  expect(await screen.findByText(/start of the student's first name/)).toBeOnTheScreen();
});
