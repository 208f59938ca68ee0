import { addDuration } from "@tarang/domain/common";
import { watchProgress } from "@tarang/domain/recordings";
import { sessions } from "@tarang/domain/sessions";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import {
  buildRecordedSession,
  buildWatchProgress,
} from "../../../../tests/support/recordings/factories";
import { buildEndedSession } from "../../../../tests/support/sessions/factories";
import { WatchProgressSync } from "../hooks/watchProgress";
import { PlayerScreen } from "./PlayerScreen";

const params = { sessionId: "session1" };
const url = "https://videos.test/class.mp4";

async function renderPlayer() {
  const { services, openOtherScreen } = await renderScreen(PlayerScreen, {
    params,
    documents: [
      [sessions, buildRecordedSession()],
      [watchProgress, buildWatchProgress({ positionSec: 120 })],
    ],
    callables: { getPlaybackUrl: () => ({ url }) },
  });
  await waitFor(() => expect(services.mediaPlayers).toHaveLength(1));
  const [player] = services.mediaPlayers;
  act(() => player.reportStatus());
  return { services, player, openOtherScreen };
}

test("skipping forward moves ten seconds from the saved position", async () => {
  const { player } = await renderPlayer();

  await userEvent.press(screen.getByRole("button", { name: "Forward 10 seconds" }));

  expect(player.seekTo).toHaveBeenLastCalledWith(130);
});

test("a screen that opens above the player pauses it", async () => {
  const { player, openOtherScreen } = await renderPlayer();

  openOtherScreen();

  expect(player.pause).toHaveBeenCalled();
});

test("a chosen speed reaches the player", async () => {
  const { player } = await renderPlayer();

  await userEvent.press(screen.getByRole("button", { name: "Speed: 1×" }));
  await userEvent.press(screen.getByRole("radio", { name: "0.75×" }));

  expect(player.setRate).toHaveBeenLastCalledWith(0.75);
});

test("full screen turns the phone to landscape and back", async () => {
  const { services } = await renderPlayer();

  await userEvent.press(screen.getByRole("button", { name: "Full screen" }));
  await userEvent.press(screen.getByRole("button", { name: "Exit full screen" }));

  expect(services.lockOrientation.mock.calls).toEqual([["landscape"], ["portrait"]]);
});

test("the teacher attaches a link to an ended class", async () => {
  const attachRecording = jest.fn();
  const documents = [[sessions, buildEndedSession()]];
  await renderScreen(PlayerScreen, {
    user: TEACHER,
    params,
    documents,
    callables: { attachRecording },
  });

  await userEvent.press(await screen.findByRole("button", { name: "Add a recording link" }));
  await userEvent.paste(screen.getByLabelText("Link to the video"), url);
  await userEvent.press(screen.getByRole("button", { name: "Save link" }));

  await waitFor(() => expect(attachRecording).toHaveBeenCalledWith({ ...params, url }));
});

test("a position that waited offline does not replace a later one", async () => {
  const stored = buildWatchProgress({ positionSec: 500 });
  const { id, updatedAt: _updatedAt, ...payload } = buildWatchProgress({ positionSec: 100 });
  const { outbox, database } = await renderScreen(WatchProgressSync, {
    documents: [[watchProgress, stored]],
  });
  const createdAt = addDuration(new Date(), { hours: -1 });

  outbox.entries.set([{ id, kind: "watchProgress", payload, createdAt, errorCode: null }]);
  outbox.flush();

  await waitFor(() => expect(outbox.entries.get()).toEqual([]));
  expect(await database.getDocument(watchProgress, id)).toEqual(stored);
});
