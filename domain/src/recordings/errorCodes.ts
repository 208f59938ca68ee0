export type RecordingsErrorCode = "invalidRecordingLink" | "classNotEnded" | "noRecording";
