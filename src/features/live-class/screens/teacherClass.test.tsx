import { AppError } from "@tarang/domain/common";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressRole } from "../../../../tests/support/app/actions";
import {
  DENIED,
  expectText,
  listMessageTexts,
  renderClass,
  renderConnected,
  scheduled,
  sendMessage,
  waitForEmptyComposer,
} from "../../../../tests/support/app/liveClass";
import { TEACHER } from "../../../../tests/support/factories";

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
    database.dropNextCommitResponse();
    await sendMessage("Open page 12");
    await expectText(/Couldn't reach Tarang/);

    await pressButton("Send");

    await waitForEmptyComposer();
    expect(listMessageTexts(database)).toEqual(["Open page 12"]);
  });

  test("posts a message that was edited after a lost response", async () => {
    const { database } = await renderChat();
    database.dropNextCommitResponse();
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
    await waitFor(() => expect(screen.queryByLabelText("Question")).not.toBeOnTheScreen());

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
