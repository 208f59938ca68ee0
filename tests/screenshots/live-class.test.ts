import { removeStudentContract } from "@tarang/domain/fees";
import {
  classMessages,
  classPolls,
  closePollContract,
  handRaises,
  pollVotes,
} from "@tarang/domain/live-class";
import { endSessionContract, joinSessionContract, sessions } from "@tarang/domain/sessions";
import { requireDocument } from "../../functions/src/core";
import {
  captureScreen,
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findText,
  tapButton,
  tapTab,
  test,
} from "../support/e2e";
import { buildClassMessage, buildHand, buildPoll } from "../support/live-class/factories";
import { scheduleClass } from "../support/sessions/classes";

test("a live class", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const sessionId = await scheduleClass(backend, { teacher, batch }, 9);
  const session = await requireDocument(backend.context, sessions, sessionId);
  const kabir = await createEnrolledStudent(backend, batch, "Kabir Rao");
  const sara = await createEnrolledStudent(backend, batch, "Sara Nair");
  const student = await openApp(await createEnrolledStudent(backend, batch));
  await tapButton(student, "Join class");
  await expectText(student, "Class starts in");
  await captureScreen(student, "live-class/lobby");

  const host = await openApp(teacher);
  await tapButton(host, "Start class");
  await tapButton(host, "Share screen");
  await expectText(host, "Sharing screen");
  await expectText(student, "No messages yet.");
  await backend.save(handRaises, buildHand(session, kabir));
  for (const [author, text] of [
    [kabir, "Is the friction static here?"],
    [sara, "Yes, the contact point is at rest"],
    [teacher, "Right, so it does no work."],
  ] as const) {
    const fields = { id: backend.createId(), text };
    await backend.save(classMessages, buildClassMessage(session, author, fields));
  }
  const poll = await backend.save(classPolls, buildPoll(session, { id: backend.createId() }));
  const vote = { id: backend.createId(), pollId: poll.id, studentId: sara.id, optionIndex: 1 };
  await backend.save(pollVotes, vote);
  await tapButton(student, "Raise hand");
  await expectText(student, "Hand raised");
  await expect(findText(student, "Waiting for teacher")).toBeHidden();
  await captureScreen(student, "live-class/student");
  await captureScreen(host, "live-class/teacher-hands");

  await tapButton(student, "Up the slope");
  await tapButton(host, "Admit Ananya Sharma");
  await tapButton(host, "Stop sharing");
  await tapTab(host, "Chat");
  await captureScreen(host, "live-class/teacher-chat");
  await backend.call(joinSessionContract, kabir, { sessionId });
  await tapTab(host, "People");
  await expectText(host, "Kabir Rao");
  await captureScreen(host, "live-class/teacher-people");
  await tapTab(host, "Poll");
  await expectText(host, "2 votes");
  await captureScreen(host, "live-class/teacher-poll");

  await backend.call(closePollContract, teacher, { sessionId, pollId: poll.id });
  await expectText(student, "Your mic is on");
  await captureScreen(student, "live-class/student-speaking");
  await tapButton(student, "Full screen");
  await student.setViewportSize({ width: 844, height: 390 });
  await captureScreen(student, "live-class/student-full-screen");

  await student.setViewportSize({ width: 390, height: 844 });
  await backend.call(endSessionContract, teacher, { sessionId });
  await expectText(student, "Class has ended");
  await captureScreen(student, "live-class/ended");
});

test("a removed student", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  await scheduleClass(backend, { teacher, batch }, 9);
  const student = await createEnrolledStudent(backend, batch);
  const page = await openApp(student);
  await tapButton(page, "Join class");
  await expectText(page, "Class starts in");
  await backend.call(removeStudentContract, teacher, { batchId: batch.id, studentId: student.id });
  await expectText(page, "You're no longer in this batch");
  await captureScreen(page, "live-class/removed");
});

test("the teacher's device check", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  await scheduleClass(backend, { teacher, batch }, 40);
  const page = await openApp(teacher);
  await tapButton(page, "Check camera and mic");
  await expectText(page, "Say something");
  await captureScreen(page, "live-class/device-check");

  await tapButton(page, "Back");
  await page.evaluate(() => localStorage.setItem("deny-capture-permission", "true"));
  await tapButton(page, "Check camera and mic");
  await expectText(page, "Allow the camera");
  await captureScreen(page, "live-class/device-check-denied");
});
