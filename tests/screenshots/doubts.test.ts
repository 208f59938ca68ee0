import { doubts } from "@tarang/domain/doubts";
import { seedDemoClass } from "../../dev/seed/demoClass";
import { createInclinePhoto, seedDoubts } from "../../dev/seed/doubts";
import { seedEnrollments } from "../../dev/seed/fees";
import { drawTick } from "../support/doubts/drawing";
import { buildDoubt } from "../support/doubts/factories";
import {
  captureScreen,
  createBatch,
  createEnrolledStudent,
  expect,
  expectText,
  findButton,
  findField,
  setOffline,
  tapButton,
  tapRow,
  tapTab,
  test,
} from "../support/e2e";
import { pickFiles } from "../support/files/pickers";

test("asking a first doubt", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const page = await openApp(await createEnrolledStudent(backend, batch));
  await tapTab(page, "Doubts");
  await expectText(page, "Stuck on a question?");
  await captureScreen(page, "doubts/list-empty");

  await tapButton(page, "Ask a doubt");
  await tapButton(page, "Send to teacher");
  await expectText(page, "at least 10 characters");
  await captureScreen(page, "doubts/new-invalid");

  await pickFiles(page, "Camera", [await createInclinePhoto()]);
  await tapRow(page, "Chapter");
  await page.getByRole("radio", { name: "Rotational motion" }).click();
  await findField(page, "Your question").fill("I get $g\\sin\\theta$. Why is the answer smaller?");
  await captureScreen(page, "doubts/new");
});

test("a student's doubts", async ({ backend, openApp }) => {
  const demo = await seedDemoClass(backend, [seedEnrollments, seedDoubts]);
  const page = await openApp(demo.student);
  await tapTab(page, "Doubts");
  await expectText(page, "Gravitation");
  await captureScreen(page, "doubts/list");

  await tapRow(page, "Rotational motion");
  await expect(page.getByRole("img", { name: "Photo 1" })).toHaveCount(2);
  await captureScreen(page, "doubts/thread");

  await setOffline(page, true);
  await findField(page, "Reply").fill("Now I get two thirds of it. Thank you!");
  await tapButton(page, "Send");
  await expectText(page, "Sends when you're online");
  await captureScreen(page, "doubts/thread-offline");
});

test("a doubt about a test question, with a refused reply", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const question = { text: "A disc rolls at speed $v$. Find its kinetic energy.", imageKey: null };
  const doubt = buildDoubt({ id: backend.createId(), question }, student, batch);
  await backend.save(doubts, doubt);
  const page = await openApp(student, { name: "Doubt", params: { doubtId: doubt.id } });
  const details = { code: "rateLimited" };
  await page.route("**/startUpload", (route) =>
    route.fulfill({
      status: 400,
      headers: { "access-control-allow-origin": "*" },
      json: { error: { status: "FAILED_PRECONDITION", message: details.code, details } },
    }),
  );

  await tapButton(page, "Attach a photo");
  await pickFiles(page, "Gallery", [await createInclinePhoto()]);
  await tapButton(page, "Send");
  await expectText(page, "Not sent");
  await captureScreen(page, "doubts/thread-failed");
});

test("the teacher's inbox", async ({ backend, openApp }) => {
  const demo = await seedDemoClass(backend, [seedEnrollments, seedDoubts]);
  const page = await openApp(demo.teacher);
  await tapTab(page, "Review");
  await expectText(page, "Follow-up");
  await captureScreen(page, "doubts/inbox");

  await tapRow(page, "Kabir Rao");
  await tapButton(page, "Draw on photo 1");
  await drawTick(page);
  await captureScreen(page, "doubts/drawing");

  await tapButton(page, "Done");
  await expect(findButton(page, "Remove Photo 1")).toBeVisible();
  await findField(page, "Reply").fill("About the hinge, $I = mL^2/3$.");
  await captureScreen(page, "doubts/thread-teacher");
});
