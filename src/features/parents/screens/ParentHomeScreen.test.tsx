import { AppError } from "@tarang/domain/common";
import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { ASSIGNMENT, CALLABLES, DOCUMENTS } from "../../../../tests/support/app/sampleClass";
import { PARENT, TEACHER } from "../../../../tests/support/factories";
import { ParentHomeScreen } from "./ParentHomeScreen";

function renderHome(listStudentAssignments) {
  const callables = { ...CALLABLES, listStudentAssignments };
  return renderScreen(ParentHomeScreen, { user: PARENT, documents: DOCUMENTS, callables });
}

test("the teacher can be messaged while the assignments are loading", async () => {
  await renderHome(() => new Promise(() => {}));

  expect(await screen.findByText(`Message ${TEACHER.name}`)).toBeOnTheScreen();
});

test("assignments that failed to load can be retried from their row", async () => {
  const listStudentAssignments = jest
    .fn()
    .mockRejectedValueOnce(new AppError("unreachable"))
    .mockResolvedValue([{ ...ASSIGNMENT, submission: null }]);
  await renderHome(listStudentAssignments);

  await pressButton(/Assignments didn't load/);

  expect(await screen.findByText(ASSIGNMENT.title)).toBeOnTheScreen();
});
