import { getErrorCode, type ErrorCode } from "@tarang/domain/common";
import { getCallCredentialsContract } from "@tarang/domain/live-class";
import { random } from "es-toolkit/math/random";
import { useEffect, useState } from "react";
import { reportError } from "../../../lib/reportError";
import { useServices } from "../../../services";
import type { Call, CallService, CallState } from "../../../services/live-class/CallService";

/** A range, so that a whole class does not retry at the same instant. */
const RETRY_DELAY_RANGE_MS = [2000, 6000] as const;
const PERMANENT_ERRORS: ErrorCode[] = ["notEnrolled", "callsUnavailable", "unauthenticated"];

export interface CallConnection {
  call: Call | null;
  /** Null until the first connection. */
  state: CallState | null;
  /** A refusal that retrying cannot overcome. */
  error: unknown;
}

/** Stays connected to the session's call while mounted, with new credentials after each drop. */
export function useCall(sessionId: string, callService: CallService): CallConnection {
  const { callFunction } = useServices();
  const [call, setCall] = useState<Call | null>(null);
  const [state, setState] = useState<CallState | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function retryLater() {
      retryTimer ??= setTimeout(
        () => setAttemptIndex(attemptIndex + 1),
        random(...RETRY_DELAY_RANGE_MS),
      );
    }

    function handleState(nextState: CallState) {
      if (!isCurrent) return;
      setState(nextState);
      if (nextState.connection === "disconnected") retryLater();
    }

    async function connect(): Promise<Call | null> {
      try {
        const credentials = await callFunction(getCallCredentialsContract, { sessionId });
        if (!isCurrent) return null;
        const connectedCall = await callService.connect(credentials, handleState);
        setCall(connectedCall);
        return connectedCall;
      } catch (failure) {
        if (PERMANENT_ERRORS.includes(getErrorCode(failure))) setError(failure);
        else if (isCurrent) retryLater();
        return null;
      }
    }

    const connection = connect();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
      setCall(null);
      connection.then((connectedCall) => connectedCall?.leave()).catch(reportError);
    };
  }, [sessionId, callService, callFunction, attemptIndex]);

  return { call, state, error };
}

/** Holds the phone in call audio mode while mounted. */
export function useCallAudio() {
  const { callAudio } = useServices();
  const [isLoudspeakerOn, setIsLoudspeakerOn] = useState(true);
  useEffect(() => {
    callAudio.start();
    return () => callAudio.stop();
  }, [callAudio]);
  function toggleLoudspeaker() {
    callAudio.setLoudspeakerOn(!isLoudspeakerOn);
    setIsLoudspeakerOn(!isLoudspeakerOn);
  }
  return { isLoudspeakerOn, toggleLoudspeaker };
}

export function useAudioOnly(call: Call | null) {
  const [isAudioOnly, setIsAudioOnly] = useState(false);
  useEffect(() => {
    call?.setAudioOnly(isAudioOnly).catch(reportError);
  }, [call, isAudioOnly]);
  return { isAudioOnly, toggleAudioOnly: () => setIsAudioOnly(!isAudioOnly) };
}
