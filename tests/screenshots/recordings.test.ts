import { sessions } from "@tarang/domain/sessions";
import {
  captureScreen,
  createBatch,
  createEnrolledStudent,
  expectText,
  findField,
  tapButton,
  tapRow,
  test,
} from "../support/e2e";
import { buildRecordedSession } from "../support/recordings/factories";
import { openPlayer, waitForPlayback } from "../support/recordings/player";
import { buildEndedSession } from "../support/sessions/factories";

test("the student's player", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const session = buildRecordedSession(
    { id: backend.createId(), title: "Travelling waves" },
    batch,
  );
  const page = await openPlayer(openApp, student, await backend.save(sessions, session));
  await waitForPlayback(page);
  await tapButton(page, "Pause");
  await tapButton(page, "Forward 10 seconds");
  await captureScreen(page, "recordings/player");

  await tapButton(page, "Full screen");
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, "recordings/player-full-screen");

  await tapButton(page, "Exit full screen");
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole("switch", { name: "Listen only" }).click();
  await expectText(page, "You can lock your phone");
  await captureScreen(page, "recordings/player-audio");
});

test("the teacher's recording link", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const session = buildEndedSession({ id: backend.createId() }, batch);
  const page = await openPlayer(openApp, teacher, await backend.save(sessions, session));
  await page.route("https://videos.test/**", (route) => route.fulfill({ status: 404 }));
  await expectText(page, "No recording yet");
  await captureScreen(page, "recordings/player-empty");

  await tapButton(page, "Add a recording link");
  await findField(page, "Link to the video").fill("videos.test/class.mp4");
  await tapButton(page, "Save link");
  await expectText(page, "Enter a full link");
  await captureScreen(page, "recordings/link-invalid");

  await findField(page, "Link to the video").fill("https://videos.test/class.mp4");
  await tapButton(page, "Save link");
  await expectText(page, "This recording won't play");
  await captureScreen(page, "recordings/player-failed");

  await tapButton(page, "More options");
  await tapRow(page, "Remove recording");
  await expectText(page, "Remove this recording?");
  await captureScreen(page, "recordings/remove");
});
