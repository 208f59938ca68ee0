import {
  attachRecordingContract,
  getPlaybackUrlContract,
  removeRecordingContract,
  watchProgress,
} from "@tarang/domain/recordings";
import { defineCallable, defineUserData, type Feature } from "../core";
import { attachRecording, getPlaybackUrl, removeRecording } from "./recordings";
import { recordingWebhook } from "./webhook";

export const recordingsFeature: Feature = {
  callables: [
    defineCallable(attachRecordingContract, attachRecording),
    defineCallable(removeRecordingContract, removeRecording),
    defineCallable(getPlaybackUrlContract, getPlaybackUrl),
  ],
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
