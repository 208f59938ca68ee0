import { getErrorCode } from "@tarang/domain/common";
import { FakeCallProvider } from "../../../dev/FakeCallProvider";
import { createRecordingWebhook } from "../../../dev/FakeRecordings";
import { describeCallProvider } from "../../contracts/callProvider";

const ALL_MEDIA = { isMicrophoneOn: true, camera: "front", isScreenShared: false };

describeCallProvider(() => {
  const provider = new FakeCallProvider({
    dataDirectory: "",
    providersUrl: "https://providers.test",
    functionsUrl: "https://functions.test",
  });
  function tryPublishing({ token }) {
    try {
      const { ownMedia } = provider.exchangeState(token, ALL_MEDIA);
      return { hasAudio: ownMedia.isMicrophoneOn, hasVideo: ownMedia.camera !== null };
    } catch (error) {
      if (getErrorCode(error) === "forbidden") return null;
      throw error;
    }
  }
  return { provider, tryPublishing, createRecordingWebhook };
});
