import { AppError } from "@tarang/domain/common";
import { batches } from "@tarang/domain/courses";
import { sessions } from "@tarang/domain/sessions";
import { fireEvent, screen } from "@testing-library/react-native";
import { fillField } from "../../../../tests/support/app/actions";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { BATCH, TEACHER } from "../../../../tests/support/factories";
import { buildSession } from "../../../../tests/support/sessions/factories";
import { ScheduleSessionScreen } from "./ScheduleSessionScreen";

function renderForm({ callables = {}, documents = [[batches, BATCH]] } = {}) {
  return renderScreen(ScheduleSessionScreen, { user: TEACHER, params: {}, documents, callables });
}

async function submitTopic() {
  await fillField("Topic", "Torque");
  fireEvent.press(screen.getByRole("button", { name: "Schedule class" }));
}

test("warns of another class at the same time", async () => {
  const other = buildSession({ startsAt: new Date(), durationMin: 180 });

  await renderForm({
    documents: [
      [batches, BATCH],
      [sessions, other],
    ],
  });

  expect(await screen.findByText(/This overlaps “Rolling without slipping”/)).toBeOnTheScreen();
});

test("requires a meeting link where calls are not available", async () => {
  await renderForm({ callables: { getCapabilities: () => ({ hasCalls: false }) } });

  await submitTopic();

  expect(await screen.findByText("Paste the full link, starting with https://")).toBeOnTheScreen();
});

test("shows the server's refusal and keeps what was typed", async () => {
  const scheduleSessions = () => Promise.reject(new AppError("sessionAfterBatchEnd"));
  await renderForm({ callables: { scheduleSessions } });

  await submitTopic();

  expect(await screen.findByText(/after the batch ends/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Topic")).toHaveDisplayValue("Torque");
});

test("asks for a batch first when the teacher has none", async () => {
  await renderForm({ documents: [] });

  expect(await screen.findByText("Create a batch first")).toBeOnTheScreen();
});
