import { isEqual } from "es-toolkit";
import { Store, useStore } from "../src/lib/store";
import {
  NO_MEDIA,
  type Call,
  type CallService,
  type CallState,
} from "../src/services/live-class/CallService";
import { FakeBoard, FakeCamera } from "./FakeVideo";

const POLL_INTERVAL_MS = 700;
const LEVEL_INTERVAL_MS = 150;
const UNCONNECTED: CallState = {
  connection: "reconnecting",
  hostMedia: null,
  ownMedia: NO_MEDIA,
  canSpeak: false,
};

/** It drops while the fake provider cannot be reached, and recovers when it can. */
async function connectCall(
  baseUrl: string,
  token: string,
  onState: (state: CallState) => void,
): Promise<Call> {
  const store = new Store(UNCONNECTED);
  const stopReporting = store.subscribe(() => onState(store.get()));
  let media = NO_MEDIA;
  let hasLeft = false;

  const sendRequest = (path: string) =>
    fetch(`${baseUrl}/${path}`, { method: "POST", body: JSON.stringify({ token, media }) });

  async function exchangeState(): Promise<void> {
    const sentMedia = media;
    const response = await sendRequest("state").catch(() => null);
    // A response to an outdated request would undo what has been published since.
    if (sentMedia !== media) return;
    const connection = response?.status === 403 ? "disconnected" : "reconnecting";
    const state: CallState = response?.ok
      ? ((await response.json()) as CallState)
      : { ...store.get(), connection };
    if (!state.canSpeak) media = NO_MEDIA;
    if (!isEqual(state, store.get())) store.set(state);
  }

  function schedulePoll(): void {
    setTimeout(() => {
      if (hasLeft || store.get().connection === "disconnected") return;
      void exchangeState().finally(schedulePoll);
    }, POLL_INTERVAL_MS);
  }

  await exchangeState();
  if (store.get().connection !== "connected") throw new Error(`${baseUrl} refused the connection`);
  schedulePoll();

  return {
    VideoView({ source }) {
      const { hostMedia } = useStore(store);
      if (source === "screen") return hostMedia?.isScreenShared ? <FakeBoard /> : null;
      return hostMedia?.camera ? <FakeCamera facing={hostMedia.camera} /> : null;
    },
    publish(changes) {
      media = { ...media, ...changes };
      return exchangeState();
    },
    setAudioOnly: () => Promise.resolve(),
    async leave() {
      hasLeft = true;
      stopReporting();
      // Offline, the provider notices the absence by its timeout.
      await sendRequest("leave").catch(() => null);
    },
  };
}

/** `providersUrl` is the address of dev/fake-providers as this device reaches it. */
export function createFakeCallService(providersUrl: string): CallService {
  return {
    connect: ({ token }, onState) => connectCall(`${providersUrl}/callProvider`, token, onState),
    CameraPreview: FakeCamera,
    watchMicrophoneLevel(onLevel) {
      const timer = setInterval(
        () => onLevel(0.45 + 0.3 * Math.sin(Date.now() / 260)),
        LEVEL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}
