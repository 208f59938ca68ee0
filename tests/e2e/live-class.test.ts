import { removeStudentContract } from "@tarang/domain/fees";
import { startSessionContract } from "@tarang/domain/sessions";
import {
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  findText,
  tapButton,
  tapTab,
  test,
} from "../support/e2e";
import { scheduleClass } from "../support/sessions/classes";

const MICROPHONE_ON = "Your mic is on. Everyone can hear you.";

test("acceptance 5: a raised hand joins the teacher's queue, and admission turns the mic on", async ({
  backend,
  openApp,
}) => {
  const { teacher, batch } = await createBatch(backend);
  await scheduleClass(backend, { teacher, batch }, 5);
  const ananya = await openApp(await createEnrolledStudent(backend, batch));
  const kabir = await openApp(await createEnrolledStudent(backend, batch, "Kabir Rao"));
  const teacherPage = await openApp(teacher);
  await tapButton(ananya, "Join class");
  await tapButton(teacherPage, "Start class");
  await tapButton(kabir, "Join class");
  await expectText(teacherPage, "No hands raised.");

  await tapButton(ananya, "Raise hand");
  await expectText(teacherPage, "Hands (1)");
  await tapButton(kabir, "Raise hand");
  await expectText(teacherPage, "Number 2 in line");
  await expectText(ananya, /Your teacher can see it|You're next/);
  await tapButton(teacherPage, "Admit Ananya Sharma");

  await expectText(ananya, MICROPHONE_ON);
  await expect(findButton(kabir, "Raise your hand to speak")).toBeDisabled();

  await tapButton(teacherPage, "Admit Kabir Rao");

  await expectText(kabir, MICROPHONE_ON);
  await expect(findButton(ananya, "Raise your hand to speak")).toBeDisabled();
  await expect(findText(ananya, MICROPHONE_ON)).toBeHidden();
});

test("a class chats, votes, recovers from a drop and ends", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const sessionId = await scheduleClass(backend, { teacher, batch }, 0);
  await backend.call(startSessionContract, teacher, { sessionId });
  const student = await openApp(await createEnrolledStudent(backend, batch));
  const host = await openApp(teacher);
  await tapButton(student, "Join class");
  await expectText(student, "Waiting for teacher");
  await tapButton(host, "Return to class");
  await expect(findText(student, "Waiting for teacher")).toBeHidden();

  await test.step("the teacher moderates a message", async () => {
    await tapTab(host, "Chat");
    await expectText(host, "No messages yet.");
    await findField(student, "Message the class").fill("Is the friction static?");
    await tapButton(student, "Send");
    await tapButton(host, "Ananya Sharma: Is the friction static?");
    await tapButton(host, "Silence Ananya Sharma");
    await expectText(student, "The teacher has paused your messages.");
  });

  await test.step("a poll shows live results", async () => {
    await tapTab(host, "Poll");
    await tapButton(host, "New poll");
    await findField(host, "Question").fill("Which way does friction act?");
    await findField(host, "Option 1").fill("Up the slope");
    await findField(host, "Option 2").fill("Down the slope");
    await tapButton(host, "Ask the class");
    await expectText(host, "0 votes");
    await tapButton(student, "Up the slope");
    await expectText(host, "1 vote");
  });

  await test.step("the call reconnects by itself", async () => {
    await student.route("**/callProvider/**", (route) => route.abort());
    await expectText(student, "Reconnecting");
    await student.unrouteAll();
    await expect(findText(student, "Reconnecting")).toBeHidden();
  });

  await tapButton(host, "End");
  await tapButton(host, "End for everyone");
  await tapButton(host, "Keep it");
  await tapButton(student, "Class details");

  await expectText(student, /\d+ of 60 min/);
  await expectText(student, "Watch the recording");
});

test("a student who is removed from the batch leaves the class", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const sessionId = await scheduleClass(backend, { teacher, batch }, 5);
  await backend.call(startSessionContract, teacher, { sessionId });
  const student = await createEnrolledStudent(backend, batch);
  const page = await openApp(student);
  await tapButton(page, "Join class");
  await tapButton(page, "Raise hand");
  await expectText(page, "Hand raised");

  await backend.call(removeStudentContract, teacher, { batchId: batch.id, studentId: student.id });

  await expectText(page, "You're no longer in this batch");
});
