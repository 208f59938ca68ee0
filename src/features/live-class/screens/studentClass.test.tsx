import { users } from "@tarang/domain/auth";
import { AppError } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { classChatStates, classRooms, handRaises } from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import {
  DENIED,
  expectText,
  listMessageTexts,
  live,
  renderClass,
  renderConnected,
  scheduled,
  sendMessage,
  waitForEmptyComposer,
} from "../../../../tests/support/app/liveClass";
import { MemoryDatabase } from "../../../../tests/support/app/MemoryDatabase";
import { buildEnrollment, STUDENT } from "../../../../tests/support/factories";
import {
  buildChatState,
  buildHand,
  buildRoom,
} from "../../../../tests/support/live-class/factories";

async function renderAdmitted(options = {}) {
  const documents = [[handRaises, buildHand(live, STUDENT, { state: "admitted" })]];
  const result = await renderConnected({ documents, ...options });
  await result.report({ canSpeak: true });
  return result;
}

function renderWithoutAccountDocument() {
  const database = new MemoryDatabase();
  const { watchDocument } = database;
  database.watchDocument = (collection, id, observer) =>
    collection === users ? () => {} : watchDocument(collection, id, observer);
  return renderConnected({ services: { database } });
}

describe("a student", () => {
  test("leaves the lobby for the class when the teacher starts", async () => {
    const { database } = await renderClass({ session: scheduled });
    await expectText("Class starts in");

    act(() => database.save(sessions, live));

    await expectText("Raise hand");
  });

  test("is told why the class closes when their enrollment ends", async () => {
    const { database } = await renderConnected();

    act(() => database.save(enrollments, buildEnrollment(STUDENT, { status: "expired" })));

    await expectText("You're no longer in this batch");
    expect(screen.queryByText("Raise hand")).toBeNull();
  });

  test("sees their position behind an earlier hand", async () => {
    const room = buildRoom(live, { handRaisedTimes: [live.startsAt] });
    await renderConnected({ documents: [[classRooms, room]] });

    await pressButton("Raise hand");

    await expectText("Hand raised. You're about number 2 in line.");
  });

  test("can mute after being admitted", async () => {
    await renderAdmitted();
    await expectText("Your mic is on. Everyone can hear you.");

    await pressButton("Mute");

    await expectText("It's your turn, but your mic is off.");
  });

  test("is offered the settings when admitted without microphone access", async () => {
    const { services } = await renderAdmitted({ services: DENIED });

    await pressButton("Open settings");

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test("waits for a teacher who drops out", async () => {
    const { report } = await renderConnected();

    await report({ hostMedia: null });

    await expectText("Waiting for teacher");
  });

  test("is connected again after the provider gives up", async () => {
    const { report, callService } = await renderConnected();

    await report({ connection: "disconnected" });

    await waitFor(() => expect(callService.connect).toHaveBeenCalledTimes(2));
  });

  test("stops downloading video with the audio-only switch", async () => {
    const { callService } = await renderConnected();

    await pressButton("Switch to audio only");

    expect(callService.call.setAudioOnly).toHaveBeenLastCalledWith(true);
  });

  test("gets landscape in full screen", async () => {
    const { services } = await renderConnected();

    await pressButton("Full screen");

    expect(services.lockOrientation).toHaveBeenCalledWith("landscape");
  });

  test("is told how long to wait before the next message", async () => {
    await renderConnected({
      documents: [
        [classRooms, buildRoom(live, { chatIntervalSec: 600 })],
        [classChatStates, buildChatState(live)],
      ],
    });

    await expectText(/You can send again in/);
  });

  test("keeps a message that could not be sent", async () => {
    const { database } = await renderConnected();
    database.commit = () => Promise.reject(new AppError("offline"));

    fireEvent.changeText(screen.getByLabelText("Message the class"), "Why static?");
    await pressButton("Send");

    await expectText(/You're offline/);
    expect(screen.getByLabelText("Message the class")).toHaveDisplayValue("Why static?");
  });

  test("sends no message until their name has loaded", async () => {
    const { database } = await renderWithoutAccountDocument();

    await sendMessage("Why static?");

    await expectText(/Couldn't reach Tarang/);
    expect(listMessageTexts(database)).toEqual([]);
  });

  test("raises no hand until their name has loaded", async () => {
    const { database } = await renderWithoutAccountDocument();

    await pressButton("Raise hand");

    await expectText(/Couldn't reach Tarang/);
    expect(database.readList({ collection: handRaises })).toEqual([]);
  });

  test("posts a message once when retrying after a lost response", async () => {
    const documents = [[classRooms, buildRoom(live, { chatIntervalSec: 0 })]];
    const { database } = await renderConnected({ documents });
    database.dropNextCommitResponse();
    await sendMessage("Why static?");
    await expectText(/Couldn't reach Tarang/);

    await pressButton("Send");

    await waitForEmptyComposer();
    expect(listMessageTexts(database)).toEqual(["Why static?"]);
  });

  test("releases the call and the audio when the class ends", async () => {
    const { database, services, callService } = await renderConnected();

    act(() => database.save(sessions, { ...live, status: "ended", endedAt: new Date() }));

    await expectText("Class has ended");
    expect(callService.call.leave).toHaveBeenCalled();
    expect(services.callAudio.stop).toHaveBeenCalled();
  });

  test("is sent to the details where the app has no call service", async () => {
    await renderClass({ services: { callService: undefined } });

    await expectText("This class can't open here");
  });
});
