import { attachRecordingContract, removeRecordingContract } from "@tarang/domain/recordings";
import { sessions } from "@tarang/domain/sessions";
import { useCallableAction } from "../../../lib/query";

export function useAttachRecording() {
  return useCallableAction(attachRecordingContract, {
    invalidates: [sessions],
    isErrorShownInline: true,
  });
}

export function useRemoveRecording() {
  return useCallableAction(removeRecordingContract, { invalidates: [sessions] });
}
