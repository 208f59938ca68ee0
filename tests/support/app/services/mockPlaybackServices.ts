/** `mediaPlayers` holds every player made so far. A test drives one with `reportStatus`. */
export function createMockPlaybackServices() {
  const mediaPlayers = [];
  const createFactory = (kind) => (source, onStatus) => {
    const player = {
      kind,
      source,
      Picture: null,
      play: jest.fn(),
      pause: jest.fn(),
      seekTo: jest.fn(),
      setRate: jest.fn(),
      release: jest.fn(),
      reportStatus: (fields = {}) =>
        onStatus({ state: "ready", isPlaying: false, positionSec: 0, durationSec: 600, ...fields }),
    };
    mediaPlayers.push(player);
    return player;
  };
  return {
    mediaPlayers,
    createVideoPlayer: createFactory("video"),
    createAudioPlayer: createFactory("audio"),
  };
}
