import { users } from "@tarang/domain/auth";
import { addDuration, AppError } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import { classChatStates, classMessages, classRooms, handRaises } from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import { MemoryDatabase } from "../../../../tests/support/app/MemoryDatabase";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { buildEnrollment, STUDENT, TEACHER } from "../../../../tests/support/factories";
import {
  buildChatState,
  buildHand,
  buildRoom,
} from "../../../../tests/support/live-class/factories";
import { buildLiveSession, buildSession } from "../../../../tests/support/sessions/factories";
import { LiveClassScreen } from "./LiveClassScreen";

const live = buildLiveSession();
const scheduled = buildSession({ startsAt: addDuration(new Date(), { minutes: 5 }) });
const DENIED = { requestCapturePermission: async () => false };

function renderClass({ session = live, documents = [], callables = {}, ...options } = {}) {
  return renderScreen(LiveClassScreen, {
    params: { sessionId: session.id, shouldStart: true },
    documents: [[sessions, session], ...documents],
    callables: {
      joinSession: () => ({ meetingUrl: null }),
      getCallCredentials: () => ({ serverUrl: "https://calls.test", token: "token" }),
      ...callables,
    },
    ...options,
  });
}

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function renderConnected(options = {}) {
  const result = await renderClass(options);
  const { callService } = result.services;
  await waitFor(() => expect(callService.connect).toHaveBeenCalled());
  return {
    ...result,
    callService,
    report: (state) => act(async () => callService.reportState(state)),
  };
}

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

async function sendMessage(text) {
  await fillField("Message the class", text);
  await pressButton("Send");
}

/** The next commit is stored but fails. As in the rules, a stored message cannot be written again. */
function dropNextCommitResponse(database) {
  const { commit } = database;
  database.commit = jest
    .fn(async (message, ...otherWrites) => {
      if (database.readDocument(classMessages, message.id)) throw new AppError("forbidden");
      await commit(message, ...otherWrites);
    })
    .mockImplementationOnce(async (...writes) => {
      await commit(...writes);
      throw new AppError("unreachable");
    });
}

const listMessageTexts = (database) =>
  database.readList({ collection: classMessages }).map(({ text }) => text);

const waitForEmptyComposer = () =>
  waitFor(() => expect(screen.getByLabelText("Message the class")).toHaveDisplayValue(""));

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
    dropNextCommitResponse(database);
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

describe("the teacher", () => {
  test("stays at the device check when the camera is denied", async () => {
    const startSession = jest.fn();
    const callables = { startSession };

    await renderClass({ user: TEACHER, session: scheduled, services: DENIED, callables });

    await expectText("Allow the camera so that students can see you.");
    expect(startSession).not.toHaveBeenCalled();
  });

  test("switches to the rear camera", async () => {
    const { callService } = await renderConnected({ user: TEACHER });

    await pressButton("Use rear camera");

    expect(callService.call.publish).toHaveBeenLastCalledWith({
      isMicrophoneOn: true,
      camera: "rear",
    });
  });
});

describe("the teacher's chat", () => {
  async function renderChat() {
    const result = await renderConnected({ user: TEACHER });
    await pressRole("tab", "Chat");
    return result;
  }

  test("keeps a typed message while another panel is shown", async () => {
    await renderChat();
    await fillField("Message the class", "Open page 12");

    await pressRole("tab", "Hands");
    await pressRole("tab", "Chat");

    expect(screen.getByLabelText("Message the class")).toHaveDisplayValue("Open page 12");
  });

  test("posts a message once when retried after a lost response", async () => {
    const { database } = await renderChat();
    dropNextCommitResponse(database);
    await sendMessage("Open page 12");
    await expectText(/Couldn't reach Tarang/);

    await pressButton("Send");

    await waitForEmptyComposer();
    expect(listMessageTexts(database)).toEqual(["Open page 12"]);
  });

  test("posts a message that was edited after a lost response", async () => {
    const { database } = await renderChat();
    dropNextCommitResponse(database);
    await sendMessage("Open page 12");
    await expectText(/Couldn't reach Tarang/);

    await sendMessage("Open page 13");

    await waitForEmptyComposer();
    expect(listMessageTexts(database)).toEqual(["Open page 12", "Open page 13"]);
  });

  test("posts the same text again after it was sent", async () => {
    const { database } = await renderChat();
    await sendMessage("Yes");
    await waitForEmptyComposer();

    await sendMessage("Yes");

    await waitFor(() => expect(listMessageTexts(database)).toEqual(["Yes", "Yes"]));
  });
});

describe("the teacher's poll", () => {
  async function renderPollDraft(callables = {}) {
    await renderConnected({ user: TEACHER, callables });
    await pressRole("tab", "Poll");
    await pressButton("New poll");
    await fillField("Question", "Which lands first?");
    await fillField("Option 1", "Ring");
    await fillField("Option 2", "Disc");
  }

  test("keeps its draft while another panel is shown", async () => {
    await renderPollDraft();
    await pressButton("Close");
    await waitFor(() => expect(screen.queryByLabelText("Question")).toBeNull());

    await pressRole("tab", "Hands");
    await pressRole("tab", "Poll");
    await pressButton("New poll");

    expect(await screen.findByLabelText("Question")).toHaveDisplayValue("Which lands first?");
  });

  test("is retried with the same id", async () => {
    const openPoll = jest.fn().mockRejectedValueOnce(new AppError("unreachable"));
    await renderPollDraft({ openPoll });
    await pressButton("Ask the class");
    await expectText(/Couldn't reach Tarang/);

    await pressButton("Ask the class");

    await waitFor(() => expect(openPoll).toHaveBeenCalledTimes(2));
    const [[firstInput], [secondInput]] = openPoll.mock.calls;
    expect(secondInput.pollId).toBe(firstInput.pollId);
  });
});
