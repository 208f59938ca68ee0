import { assignments } from "@tarang/domain/assignments";
import { addDuration } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildAssignment } from "../../../../tests/support/assignments/factories";
import { BATCH, buildEnrollment, STUDENT, TEACHER } from "../../../../tests/support/factories";
import { StudentOverviewScreen } from "./StudentOverviewScreen";

const getTimeInDays = (days) => addDuration(new Date(), { days });

test("work that was due before the student joined is not listed as missing", async () => {
  await renderScreen(StudentOverviewScreen, {
    user: TEACHER,
    params: { batchId: BATCH.id, studentId: STUDENT.id },
    documents: [
      [enrollments, buildEnrollment(STUDENT, { activatedAt: getTimeInDays(-5) })],
      [
        assignments,
        buildAssignment({ id: "earlier", title: "Before joining", dueAt: getTimeInDays(-9) }),
        buildAssignment({ id: "later", title: "After joining", dueAt: getTimeInDays(-1) }),
      ],
    ],
  });

  expect(await screen.findByText("After joining")).toBeOnTheScreen();
  expect(screen.queryByText("Before joining")).not.toBeOnTheScreen();
});
