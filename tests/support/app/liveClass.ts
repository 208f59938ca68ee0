import { addDuration } from "@tarang/domain/common";
import { classMessages } from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import { act, screen, waitFor } from "@testing-library/react-native";
import { LiveClassScreen } from "../../../src/features/live-class/screens/LiveClassScreen";
import { fillField, pressButton } from "./actions";
import { renderScreen } from "./renderScreen";
import { buildLiveSession, buildSession } from "../sessions/factories";

export const live = buildLiveSession();
export const scheduled = buildSession({ startsAt: addDuration(new Date(), { minutes: 5 }) });
export const DENIED = { requestCapturePermission: async () => false };

export function renderClass({ session = live, documents = [], callables = {}, ...options } = {}) {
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

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

export async function renderConnected(options = {}) {
  const result = await renderClass(options);
  const { callService } = result.services;
  await waitFor(() => expect(callService.connect).toHaveBeenCalled());
  return {
    ...result,
    callService,
    report: (state) => act(async () => callService.reportState(state)),
  };
}

export async function sendMessage(text) {
  await fillField("Message the class", text);
  await pressButton("Send");
}

export const listMessageTexts = (database) =>
  database.readList({ collection: classMessages }).map(({ text }) => text);

export const waitForEmptyComposer = () =>
  waitFor(() => expect(screen.getByLabelText("Message the class")).toHaveDisplayValue(""));
