import type { HandRaise } from "@tarang/domain/live-class";
import { useEffect, useState } from "react";
import { playHaptic } from "../../../lib/haptics";
import { reportError } from "../../../lib/reportError";
import { showErrorToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import type { CameraFacing } from "../../../services/live-class/CallService";
import type { CaptureDevice } from "../../../services/live-class/LiveClassServices";
import type { CallConnection } from "./call";

type DeviceStatus = "unchecked" | "on" | "off" | "denied";

/** The teacher's choice of camera and microphone, which carries over from the lobby to the class. */
export function useHostDevices() {
  const { requestCapturePermission } = useServices();
  const [facing, setFacing] = useState<CameraFacing>("front");
  const [statuses, setStatuses] = useState<Record<CaptureDevice, DeviceStatus>>({
    camera: "unchecked",
    microphone: "unchecked",
  });

  useEffect(() => {
    async function checkDevices() {
      // In turn, because the system shows one permission dialog at a time.
      const camera = (await requestCapturePermission("camera")) ? "on" : "denied";
      const microphone = (await requestCapturePermission("microphone")) ? "on" : "denied";
      setStatuses({ camera, microphone });
    }
    checkDevices().catch(showErrorToast);
  }, [requestCapturePermission]);

  async function toggleDevice(device: CaptureDevice) {
    let status: DeviceStatus = "off";
    if (statuses[device] !== "on") {
      status = (await requestCapturePermission(device)) ? "on" : "denied";
    }
    setStatuses((current) => ({ ...current, [device]: status }));
  }

  return {
    statuses,
    facing,
    toggleDevice: (device: CaptureDevice) => toggleDevice(device).catch(showErrorToast),
    flipCamera: () => setFacing(facing === "front" ? "rear" : "front"),
  };
}

export type HostDevices = ReturnType<typeof useHostDevices>;

/** Publishes the teacher's devices to the call, again after each reconnection. */
export function usePublishedDevices({ call, state }: CallConnection, devices: HostDevices) {
  const isMicrophoneOn = devices.statuses.microphone === "on";
  const camera = devices.statuses.camera === "on" ? devices.facing : null;
  useEffect(() => {
    call?.publish({ isMicrophoneOn, camera }).catch(showErrorToast);
  }, [call, isMicrophoneOn, camera]);
  const isScreenShared = state?.ownMedia.isScreenShared ?? false;
  return {
    isScreenShared,
    toggleScreenShare: () =>
      call?.publish({ isScreenShared: !isScreenShared }).catch(showErrorToast),
  };
}

/** Turns a student's microphone on with each admission. The student can mute it for that turn. */
export function useSpeakerMicrophone({ call, state }: CallConnection, hand: HandRaise | null) {
  const { requestCapturePermission } = useServices();
  const [mutedTurnMs, setMutedTurnMs] = useState<number | null>(null);
  const [isDenied, setIsDenied] = useState(false);
  const turnMs = hand?.state === "admitted" && state?.canSpeak ? hand.raisedAt.getTime() : null;
  const isRequested = turnMs !== null && turnMs !== mutedTurnMs;

  useEffect(() => {
    if (!call || !isRequested) return;
    let isCurrent = true;
    async function openMicrophone() {
      playHaptic("success");
      const isGranted = await requestCapturePermission("microphone");
      if (!isCurrent) return;
      setIsDenied(!isGranted);
      if (isGranted) await call?.publish({ isMicrophoneOn: true });
      else setMutedTurnMs(turnMs);
    }
    openMicrophone().catch(showErrorToast);
    return () => {
      isCurrent = false;
      call.publish({ isMicrophoneOn: false }).catch(reportError);
    };
  }, [call, isRequested, turnMs, requestCapturePermission]);

  return {
    isSpeaker: turnMs !== null,
    isOn: state?.ownMedia.isMicrophoneOn ?? false,
    isDenied: turnMs !== null && isDenied,
    toggle: () => setMutedTurnMs(isRequested ? turnMs : null),
  };
}

export type SpeakerMicrophone = ReturnType<typeof useSpeakerMicrophone>;
