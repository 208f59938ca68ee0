import { attachRecordingContract, removeRecordingContract } from "@tarang/domain/recordings";
import { useCallableAction } from "../../../lib/query";

export function useAttachRecording() {
  return useCallableAction(attachRecordingContract, { isErrorShownInline: true });
}

export function useRemoveRecording() {
  return useCallableAction(removeRecordingContract);
}
