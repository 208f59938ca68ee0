import { sessions } from "@tarang/domain/sessions";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../../tests/support/app/actions";
import { MemoryDatabase } from "../../../../tests/support/app/MemoryDatabase";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { TEACHER } from "../../../../tests/support/factories";
import { buildLiveSession, buildSession } from "../../../../tests/support/sessions/factories";
import { toastStore } from "../../../lib/toast";
import { SessionScreen } from "./SessionScreen";

test("a cancellation is confirmed even if the listener reports it before the reply", async () => {
  const session = buildSession();
  const database = new MemoryDatabase();
  async function cancelSession() {
    database.save(sessions, { ...session, status: "cancelled" });
    await screen.findByText(/This class was cancelled/);
  }
  await renderScreen(SessionScreen, {
    user: TEACHER,
    params: { sessionId: session.id },
    documents: [[sessions, session]],
    callables: { cancelSession },
    services: { database },
  });

  await pressButton("More options");
  await pressButton("Cancel this class");
  await pressButton("Yes, cancel");

  await waitFor(() => expect(toastStore.get()?.message).toBe("Cancelled"));
});

test("the teacher replaces the link of a running class", async () => {
  const session = buildLiveSession({ mode: "link" });
  const meetingUrl = "https://meet.example.com/corrected";
  const changeMeetingLink = jest.fn();
  await renderScreen(SessionScreen, {
    user: TEACHER,
    params: { sessionId: session.id },
    documents: [[sessions, session]],
    callables: { changeMeetingLink },
  });
  await pressButton("Change the meeting link");
  await fillField("Meeting link", meetingUrl);

  await pressButton("Save");

  await waitFor(() =>
    expect(changeMeetingLink).toHaveBeenCalledWith({ sessionId: session.id, meetingUrl }),
  );
});
