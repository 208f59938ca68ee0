import { addDuration, AppError } from "@tarang/domain/common";
import { batches, enrollments } from "@tarang/domain/courses";
import { classRooms } from "@tarang/domain/live-class";
import { sessions } from "@tarang/domain/sessions";
import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../../tests/support/app/actions";
import { MemoryDatabase } from "../../../../tests/support/app/MemoryDatabase";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, buildEnrollment, TEACHER } from "../../../../tests/support/factories";
import { buildRoom } from "../../../../tests/support/live-class/factories";
import { buildSession } from "../../../../tests/support/sessions/factories";
import { getServerNow, synchronizeServerClock } from "../../../lib/serverClock";
import { NextSessionCard } from "./NextSessionCard";

const buildSessionIn = (duration, fields = {}) =>
  buildSession({ startsAt: addDuration(getServerNow(), duration), ...fields });

function renderCard(session, options = {}) {
  const documents = [
    [batches, BATCH],
    [enrollments, buildEnrollment()],
    [sessions, session],
    [classRooms, buildRoom(session, { participantCount: 38 })],
  ];
  return renderScreen(NextSessionCard, { documents, ...options });
}

test("Join enables itself ten minutes before the start", async () => {
  await renderCard(buildSessionIn({ minutes: 20 }));
  expect(await screen.findByRole("button", { name: "Join class" })).toBeDisabled();

  await synchronizeServerClock(addDuration(getServerNow(), { minutes: 10 }));

  await waitFor(() => expect(screen.getByRole("button", { name: "Join class" })).toBeEnabled());
});

test("a student sees that the teacher is 15 minutes late", async () => {
  await renderCard(buildSessionIn({ minutes: -15 }));

  expect(await screen.findByText("Waiting for teacher")).toBeOnTheScreen();
});

test("the teacher sees how many students are waiting", async () => {
  await renderCard(buildSessionIn({ minutes: 5 }), { user: TEACHER });

  expect(await screen.findByText("38 students waiting")).toBeOnTheScreen();
});

test("the teacher starts the class in one tap", async () => {
  const { onNavigate } = await renderCard(buildSessionIn({ minutes: 5 }), { user: TEACHER });

  await pressButton("Start class");

  expect(onNavigate).toHaveBeenCalledWith({
    name: "LiveClass",
    params: { sessionId: "session1", shouldStart: true },
  });
});

test("Join opens the meeting link that the server returns", async () => {
  const meetingUrl = "https://meet.example.com/abc";
  const { services } = await renderCard(buildSessionIn({ minutes: 5 }, { mode: "link" }), {
    callables: { joinSession: () => ({ meetingUrl }) },
  });

  await pressButton("Join class");

  await waitFor(() => expect(services.links.openUrl).toHaveBeenCalledWith(meetingUrl));
});

test("a failed read without saved data shows the error", async () => {
  const database = new MemoryDatabase();
  database.error = new AppError("unreachable");

  await renderCard(buildSessionIn({ minutes: 5 }), { services: { database } });

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
});
