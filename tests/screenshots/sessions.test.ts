import { sessions } from "@tarang/domain/sessions";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { seedEnrollments } from "../../dev/seed/fees";
import { seedParentLinks } from "../../dev/seed/parents";
import { seedRecordings } from "../../dev/seed/recordings";
import { seedSessions } from "../../dev/seed/sessions";
import {
  captureScreen,
  createBatch,
  expectText,
  findField,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { buildLiveSession } from "../support/sessions/factories";

test("a student's classes and a ward's attendance", async ({ backend, openApp }) => {
  const steps = [seedEnrollments, seedParentLinks, seedSessions, seedRecordings];
  const { student, parent, batch } = await seedDemoClass(backend, steps);
  const page = await openApp(student, { name: "Batch", params: { batchId: batch.id } });
  await expectText(page, "My attendance");
  await captureScreen(page, "sessions/upcoming");

  await tapRow(page, "Doubt clinic");
  await expectText(page, "On a meeting link");
  await captureScreen(page, "sessions/details-upcoming");

  await tapButton(page, "Back");
  await page.getByRole("checkbox", { name: "Recorded" }).click();
  await expectText(page, "% watched");
  await captureScreen(page, "sessions/recorded");

  await page.getByRole("checkbox", { name: "Past" }).click();
  await tapRow(page, "Torque and equilibrium");
  await expectText(page, "22 of 90 min");
  await captureScreen(page, "sessions/details-ended");

  const params = { batchId: batch.id, studentId: student.id };
  const parentPage = await openApp(parent, { name: "Attendance", params });
  await expectText(parentPage, "Angular momentum");
  await captureScreen(parentPage, "sessions/attendance");

  await tapTab(parentPage, "Missed");
  await expectText(parentPage, "Didn't join");
  await captureScreen(parentPage, "sessions/attendance-missed");
});

test("a teacher's schedule and register", async ({ backend, openApp }) => {
  const { teacher, batch } = await seedDemoClass(backend, [seedEnrollments, seedSessions]);
  const page = await openApp(teacher, { name: "Batch", params: { batchId: batch.id } });
  await tapButton(page, "Schedule a class");
  await findField(page, "Topic").fill("Gravitation");
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await expectText(page, "This overlaps");
  await captureScreen(page, "sessions/schedule");

  await tapButton(page, "Back");
  await tapButton(page, "Discard");
  await tapRow(page, "JEE problem practice");
  await tapButton(page, "More options");
  await tapButton(page, "Edit or move");
  await expectText(page, "Only this class");
  await captureScreen(page, "sessions/edit");

  const [held] = await backend.list(sessions, { batchId: batch.id, title: "Angular momentum" });
  const params = { sessionId: held?.id ?? "" };
  const registerPage = await openApp(teacher, { name: "Session", params });
  await expectText(registerPage, "Tap a student's status");
  await captureScreen(registerPage, "sessions/register");
});

test("a class running at a meeting link", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const session = buildLiveSession({ id: backend.createId(), mode: "link" }, batch);
  await backend.save(sessions, session);
  const page = await openApp(teacher, { name: "Session", params: { sessionId: session.id } });
  await expectText(page, "Change the meeting link");
  await captureScreen(page, "sessions/live-link");

  await tapRow(page, "Change the meeting link");
  await findField(page, "Meeting link").fill("https://meet.example.com/optics");
  await captureScreen(page, "sessions/change-link");

  await tapButton(page, "Save");
  await expectText(page, "Link changed");
});

test("a batch without classes", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const page = await openApp(teacher, { name: "Batch", params: { batchId: batch.id } });
  await expectText(page, "No classes scheduled");
  await captureScreen(page, "sessions/empty");
});
