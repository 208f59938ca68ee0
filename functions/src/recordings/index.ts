import { watchProgress } from "@tarang/domain/recordings";
import { defineUserData, type Feature } from "../core";
import { attachRecording, getPlaybackUrl, removeRecording } from "./recordings";
import { recordingWebhook } from "./webhook";

export const recordingsFeature: Feature = {
  callables: [attachRecording, removeRecording, getPlaybackUrl],
  endpoints: { recordingWebhook },
  userData: [
    defineUserData({
      collection: watchProgress,
      idField: "studentId",
      isExported: true,
      onPurge: "delete",
    }),
  ],
};
