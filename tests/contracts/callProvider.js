const HOST = { callId: "call1", participantId: "teacher1", role: "host" };
const VIEWER = { callId: "call1", participantId: "student1", role: "viewer" };
const OTHER_VIEWER = { ...VIEWER, participantId: "student2" };

/**
 * What every `CallProvider` has to do. `createHarness` returns, for each test:
 *
 * - `provider`: the adapter.
 * - `tryPublishing(credentials)`: connects as a client, publishes the microphone and the camera,
 *   and resolves to `{ hasAudio, hasVideo }` as accepted, or to null if the connection is refused.
 * - `createRecordingWebhook(callId)`: the `{ headers, body }` that the provider would send.
 */
export function describeCallProvider(createHarness) {
  let harness;
  let provider;
  const connect = async (participant) =>
    harness.tryPublishing(await provider.createCredentials(participant));

  beforeEach(async () => {
    harness = await createHarness();
    provider = harness.provider;
  });

  test("the host publishes audio and video", async () => {
    expect(await connect(HOST)).toEqual({ hasAudio: true, hasVideo: true });
  });

  test("a viewer publishes nothing", async () => {
    expect(await connect(VIEWER)).toEqual({ hasAudio: false, hasVideo: false });
  });

  test("the speaker publishes audio only", async () => {
    await provider.setSpeaker(VIEWER.callId, VIEWER.participantId);

    expect(await connect(VIEWER)).toEqual({ hasAudio: true, hasVideo: false });
  });

  test.each([OTHER_VIEWER.participantId, null])(
    "the previous speaker is muted when the speaker becomes %s",
    async (participantId) => {
      await provider.setSpeaker(VIEWER.callId, VIEWER.participantId);

      await provider.setSpeaker(VIEWER.callId, participantId);

      expect(await connect(VIEWER)).toMatchObject({ hasAudio: false });
    },
  );

  test("a speaker of one call cannot speak in another", async () => {
    await provider.setSpeaker("call2", VIEWER.participantId);

    expect(await connect(VIEWER)).toMatchObject({ hasAudio: false });
  });

  test("altered credentials are refused", async () => {
    const credentials = await provider.createCredentials(VIEWER);

    const altered = { ...credentials, token: `x${credentials.token}` };

    expect(await harness.tryPublishing(altered)).toBeNull();
  });

  test("a removal revokes that viewer's credentials only", async () => {
    const removed = await provider.createCredentials(VIEWER);
    const other = await provider.createCredentials(OTHER_VIEWER);

    await provider.removeParticipant(VIEWER.callId, VIEWER.participantId);

    expect(await harness.tryPublishing(removed)).toBeNull();
    expect(await harness.tryPublishing(other)).not.toBeNull();
  });

  test("a removed viewer connects again with new credentials", async () => {
    await provider.removeParticipant(VIEWER.callId, VIEWER.participantId);

    expect(await connect(VIEWER)).not.toBeNull();
  });

  test("an ended call refuses connections, and can be ended again", async () => {
    const credentials = await provider.createCredentials(HOST);

    await provider.endCall(HOST.callId);
    await provider.endCall(HOST.callId);

    expect(await harness.tryPublishing(credentials)).toBeNull();
  });

  test("a signed webhook names its call", async () => {
    const webhook = await harness.createRecordingWebhook(HOST.callId);

    expect(await provider.verifyRecordingWebhook(webhook)).toMatchObject({ callId: HOST.callId });
  });

  test("a webhook with another body is refused", async () => {
    const { headers } = await harness.createRecordingWebhook(HOST.callId);
    const { body } = await harness.createRecordingWebhook("call2");

    expect(await provider.verifyRecordingWebhook({ headers, body })).toBeNull();
  });

  test("a recording has a playback URL that expires", async () => {
    const webhook = await harness.createRecordingWebhook(HOST.callId);
    const { recordingId } = await provider.verifyRecordingWebhook(webhook);

    const { url, expiresAt } = await provider.createPlaybackUrl(recordingId);

    expect(url).toMatch(/^https:/);
    expect(expiresAt.getTime()).toBeGreaterThan(Date.now());
  });
}
