import { AppError } from "@tarang/domain/common";
import { waitFor } from "@testing-library/react-native";
import { createMockPlaybackServices } from "../../../tests/support/app/services/mockPlaybackServices";
import { Playback } from "./Playback";

async function startPlayback({ startPositionSec = 120 } = {}) {
  const services = createMockPlaybackServices();
  const savePosition = jest.fn();
  const fetchUrl = jest.fn(async () => `https://video.test/${services.mediaPlayers.length}`);
  const playback = new Playback({
    services,
    title: "Rolling without slipping",
    fetchUrl,
    fetchStartPositionSec: async () => startPositionSec,
    savePosition,
  });
  await playback.load();
  const [player] = services.mediaPlayers;
  player.reportStatus();

  async function waitForSecondPlayer() {
    await waitFor(() => expect(services.mediaPlayers).toHaveLength(2));
    return services.mediaPlayers[1];
  }
  return { playback, player, savePosition, fetchUrl, waitForSecondPlayer };
}

function playUntil(player, positionSec) {
  jest.advanceTimersByTime(5000);
  player.reportStatus({ isPlaying: true, positionSec });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("playback starts from the saved position", async () => {
  const { player } = await startPlayback({ startPositionSec: 120 });

  expect(player.seekTo).toHaveBeenCalledWith(120);
  expect(player.play).toHaveBeenCalled();
});

test("a position that the player reports before its seek completes is ignored", async () => {
  const { playback, player, savePosition } = await startPlayback({ startPositionSec: 120 });

  player.reportStatus({ positionSec: 0 });

  expect(playback.state.get().positionSec).toBe(120);
  expect(savePosition).not.toHaveBeenCalled();
});

test("an expired URL is renewed at the same position and speed", async () => {
  const { playback, player, waitForSecondPlayer } = await startPlayback();
  playback.setRate(1.5);
  playUntil(player, 200);

  player.reportStatus({ state: "error" });
  const renewedPlayer = await waitForSecondPlayer();
  renewedPlayer.reportStatus();

  expect(renewedPlayer.source.url).toBe("https://video.test/1");
  expect(renewedPlayer.seekTo).toHaveBeenCalledWith(200);
  expect(renewedPlayer.setRate).toHaveBeenCalledWith(1.5);
  expect(renewedPlayer.play).toHaveBeenCalled();
});

test("a renewed URL that also fails ends in the failed state", async () => {
  const { playback, player, waitForSecondPlayer } = await startPlayback();
  player.reportStatus({ state: "error" });

  (await waitForSecondPlayer()).reportStatus({ state: "error" });

  expect(playback.state.get()).toMatchObject({ phase: "failed", positionSec: 120 });
});

test("a refused URL request keeps its error", async () => {
  const { playback, fetchUrl } = await startPlayback();
  const error = new AppError("offline");
  fetchUrl.mockRejectedValue(error);

  await playback.load();

  expect(playback.state.get()).toMatchObject({ phase: "failed", error });
});

test("listening continues from the video's position", async () => {
  const { playback, player, waitForSecondPlayer } = await startPlayback();
  playUntil(player, 140);

  playback.setAudioOnly(true);
  const audioPlayer = await waitForSecondPlayer();
  audioPlayer.reportStatus();

  expect(player.release).toHaveBeenCalled();
  expect(audioPlayer.kind).toBe("audio");
  expect(audioPlayer.seekTo).toHaveBeenCalledWith(140);
});

test("the position is saved every 30 seconds of playback", async () => {
  const { player, savePosition } = await startPlayback({ startPositionSec: 0 });

  [10, 29, 30, 45].forEach((positionSec) => playUntil(player, positionSec));

  expect(savePosition.mock.calls).toEqual([[{ positionSec: 30, durationSec: 600 }]]);
});

test("stopping saves the position", async () => {
  const { playback, player, savePosition } = await startPlayback({ startPositionSec: 0 });
  playUntil(player, 12);

  playback.stop();

  expect(savePosition).toHaveBeenCalledWith({ positionSec: 12, durationSec: 600 });
});

test("skipping back stops at the beginning", async () => {
  const { playback, player } = await startPlayback({ startPositionSec: 4 });

  playback.seekBy(-10);

  expect(player.seekTo).toHaveBeenLastCalledWith(0);
});
