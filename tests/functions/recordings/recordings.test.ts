import {
  attachRecordingContract,
  getPlaybackUrlContract,
  removeRecordingContract,
  watchProgress,
} from "@tarang/domain/recordings";
import { sessions } from "@tarang/domain/sessions";
import { createRecordingWebhook } from "../../../dev/FakeRecordings";
import { recordingWebhook } from "../../../functions/src/recordings/webhook";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { STUDENT, TEACHER } from "../../support/factories";
import { buildRecordedSession, buildWatchProgress } from "../../support/recordings/factories";
import { buildEndedSession, buildLiveSession } from "../../support/sessions/factories";

const backend = setUpBackend();
const sessionId = "session1";
const url = "https://videos.test/class.mp4";

async function sendWebhook(fields = {}) {
  const request = { method: "POST", query: {}, ...createRecordingWebhook(sessionId), ...fields };
  return (await recordingWebhook.handle(backend.context, request)).status;
}

const getSession = () => backend.get(sessions, sessionId);
const attachLink = () => backend.call(attachRecordingContract, TEACHER, { sessionId, url });
const removeRecording = () => backend.call(removeRecordingContract, TEACHER, { sessionId });
const getPlaybackUrl = () => backend.call(getPlaybackUrlContract, STUDENT, { sessionId });

describe("the webhook", () => {
  test("marks an ended session as recorded", async () => {
    await backend.save(sessions, buildEndedSession());

    expect(await sendWebhook()).toBe(200);
    expect(await getSession()).toMatchObject({
      status: "recorded",
      recording: { source: "provider" },
    });
  });

  test.each([
    ["no signature", { headers: {} }],
    ["the signature of another body", { headers: createRecordingWebhook("session2").headers }],
  ])("is refused with %s", async (_description, fields) => {
    await backend.save(sessions, buildEndedSession());

    expect(await sendWebhook(fields)).toBe(401);
    expect((await getSession()).status).toBe("ended");
  });

  test("that overtakes the end of the class succeeds on its retry", async () => {
    await backend.save(sessions, buildLiveSession());
    expect(await sendWebhook()).toBe(409);
    await backend.save(sessions, buildEndedSession());

    await sendWebhook();

    expect((await getSession()).status).toBe("recorded");
  });

  test("leaves a cancelled session cancelled", async () => {
    await backend.save(sessions, buildEndedSession({ status: "cancelled" }));

    await sendWebhook();

    expect((await getSession()).status).toBe("cancelled");
  });

  test("keeps the teacher's own link", async () => {
    await backend.save(sessions, buildEndedSession());
    await attachLink();

    await sendWebhook();

    expect(await getPlaybackUrl()).toEqual({ url });
  });

  test("does not restore a removed recording when it is repeated", async () => {
    await backend.save(sessions, buildEndedSession());
    await sendWebhook();
    await removeRecording();

    await sendWebhook();

    expect(await getSession()).toMatchObject({ status: "ended", recording: null });
  });
});

test("a link cannot be attached to a live class", async () => {
  await backend.save(sessions, buildLiveSession());

  expect(await getRejectionCode(attachLink())).toBe("classNotEnded");
});

test("replacing a recording discards positions in the old one", async () => {
  await backend.save(sessions, buildRecordedSession());
  await backend.save(watchProgress, buildWatchProgress());

  await attachLink();

  expect(await backend.list(watchProgress)).toEqual([]);
});

test("attaching the same link again keeps positions", async () => {
  await backend.save(sessions, buildRecordedSession({ recording: { source: "link", url } }));
  await backend.save(watchProgress, buildWatchProgress());

  await attachLink();

  expect(await backend.list(watchProgress)).toHaveLength(1);
});

test("a provider's recording plays from a signed URL", async () => {
  await backend.save(sessions, buildRecordedSession());

  expect((await getPlaybackUrl()).url).toMatch(/recording1\.mp4\?.*signature=/);
});

test("a session without a recording has no playback URL", async () => {
  await backend.save(sessions, buildEndedSession());

  expect(await getRejectionCode(getPlaybackUrl())).toBe("noRecording");
});
