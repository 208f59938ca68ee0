import { sessions, updateSessionContract } from "@tarang/domain/sessions";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  tapButton,
  tapRow,
  test,
} from "../support/e2e";
import { CLASS_DETAILS, getTimeInMinutes, scheduleClass } from "../support/sessions/classes";

test("acceptance 4: Join is disabled 20 min before the start and enabled at 9 min", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  const sessionId = await scheduleClass(backend, { teacher, batch }, 20);
  const studentPages = [
    await openApp(await createEnrolledStudent(backend, batch)),
    await openApp(await createEnrolledStudent(backend, batch, "Kabir Rao")),
  ];
  const teacherPage = await openApp(teacher);
  for (const page of studentPages) await expect(findButton(page, "Join class")).toBeDisabled();

  await backend.call(updateSessionContract, teacher, {
    ...CLASS_DETAILS,
    sessionId,
    scope: "one",
    startsAt: getTimeInMinutes(9),
  });

  for (const page of studentPages) {
    await expect(findButton(page, "Join class")).toBeEnabled();
    await tapButton(page, "Join class");
    await expectText(page, "Class starts in");
  }
  await expect(findButton(teacherPage, "Start class")).toBeEnabled();
});

test("a teacher schedules a weekly series and cancels it", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const page = await openApp(teacher, { name: "Batch", params: { batchId: batch.id } });

  await tapButton(page, "Schedule a class");
  await findField(page, "Topic").fill("Torque");
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await tapButton(page, "Schedule 4 classes");
  await tapRow(page, "Torque · ");
  await tapButton(page, "More options");
  await tapButton(page, "Cancel this and all that follow");
  await tapButton(page, "Yes, cancel");

  await expectText(page, "This class was cancelled");
  expect(await backend.list(sessions, { batchId: batch.id, status: "cancelled" })).toHaveLength(4);
});

test("a class at a meeting link records who joined, for the teacher to confirm", async ({
  backend,
  openApp,
}) => {
  const meetingUrl = "https://meet.example.com/physics";
  const { teacher, batch } = await createBatch(backend);
  await scheduleClass(backend, { teacher, batch }, 5, { meetingUrl });
  await createEnrolledStudent(backend, batch, "Kabir Rao");
  const studentPage = await openApp(await createEnrolledStudent(backend, batch));
  const teacherPage = await openApp(teacher);

  await tapButton(teacherPage, "Start class");
  await expectText(studentPage, "Live now");
  const linkOpened = studentPage.waitForEvent("console", (line) =>
    line.text().includes(meetingUrl),
  );
  await tapButton(studentPage, "Join class");
  await linkOpened;
  await expectText(teacherPage, "Ananya Sharma");
  await tapButton(teacherPage, "End class");
  await tapButton(teacherPage, "End for everyone");
  await tapButton(teacherPage, "Keep it");
  await expect(findButton(teacherPage, "Mark Ananya Sharma absent")).toBeVisible();
  await tapButton(teacherPage, "Mark Kabir Rao present");
  await expectText(teacherPage, "100%");
  await tapButton(teacherPage, "Confirm attendance");

  await expectText(teacherPage, "Attendance confirmed");
});
