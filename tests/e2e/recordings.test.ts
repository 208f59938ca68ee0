import { joinIds } from "@tarang/domain/common";
import { watchProgress } from "@tarang/domain/recordings";
import { endSessionContract, sessions } from "@tarang/domain/sessions";
import { createBatch, createEnrolledStudent, expect, tapButton, test } from "../support/e2e";
import { getPositionSec, openPlayer, waitForPlayback } from "../support/recordings/player";
import { buildRecordedSession } from "../support/recordings/factories";
import { buildLiveSession } from "../support/sessions/factories";

test("a class's recording resumes on a second device", async ({ backend, openApp }) => {
  const { teacher, batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const session = await backend.save(sessions, buildLiveSession({ id: backend.createId() }, batch));
  await backend.call(endSessionContract, teacher, { sessionId: session.id });
  const getSavedPositionSec = async () =>
    (await backend.get(watchProgress, joinIds(session.id, student.id)))?.positionSec;

  const firstPhone = await openPlayer(openApp, student, session);
  await waitForPlayback(firstPhone);
  await tapButton(firstPhone, "Pause");
  await tapButton(firstPhone, "Forward 10 seconds");
  await expect.poll(getSavedPositionSec).toBeGreaterThanOrEqual(10);
  const secondPhone = await openPlayer(openApp, student, session);
  await waitForPlayback(secondPhone);

  const playedFromSec = await secondPhone
    .locator("video")
    .evaluate((video: HTMLVideoElement) => video.played.start(0));
  expect(Math.round(playedFromSec)).toBe(await getSavedPositionSec());
});

test("an expired URL is renewed without losing the position", async ({ backend, openApp }) => {
  const { batch } = await createBatch(backend);
  const student = await createEnrolledStudent(backend, batch);
  const session = buildRecordedSession({ id: backend.createId() }, batch);
  await backend.save(sessions, session);
  const page = await openPlayer(openApp, student, session);
  await waitForPlayback(page);
  await tapButton(page, "Pause");
  await tapButton(page, "Forward 10 seconds");
  const expectedSec = await getPositionSec(page);
  const video = page.locator("video");
  const firstUrl = await video.getAttribute("src");

  // The short video is buffered whole, so its next request is made here, with a past expiry.
  await video.evaluate((element: HTMLVideoElement) => {
    element.src = element.src.replace(/expiresAtMs=\d+/, "expiresAtMs=1");
  });

  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => Math.floor(element.currentTime)))
    .toBe(expectedSec);
  expect(await video.getAttribute("src")).not.toBe(firstUrl);
});
