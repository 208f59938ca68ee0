import { addDuration } from "@tarang/domain/common";
import { act, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../../tests/support/app/renderScreen";
import { Store, useStore } from "../../../lib/store";
import { useLocalReminders } from "./localReminders";

const EVENT = {
  kind: "classStart",
  id: "session1",
  title: "Torque",
  occursAt: addDuration(new Date(), { hours: 2 }),
};

async function renderReminders({ hasPush }) {
  const eventsStore = new Store([EVENT]);
  function Reminders() {
    useLocalReminders(useStore(eventsStore));
    return null;
  }
  const { services } = await renderScreen(Reminders, {
    callables: { getCapabilities: () => ({ hasPush }) },
  });
  await waitFor(() => expect(services.notificationCenter.cancelScheduled).toHaveBeenCalled());
  return { eventsStore, ...services.notificationCenter };
}

function getLeadTimeMin(schedule, { occursAt }) {
  return Math.round((occursAt - schedule.mock.lastCall[0].firesAt) / 60_000);
}

test("without a push sender the phone reminds of a class 15 minutes ahead", async () => {
  const { schedule } = await renderReminders({ hasPush: false });

  await waitFor(() => expect(getLeadTimeMin(schedule, EVENT)).toBe(15));
});

test("a reminder follows a rescheduling", async () => {
  const { schedule, eventsStore } = await renderReminders({ hasPush: false });
  const movedEvent = { ...EVENT, occursAt: addDuration(EVENT.occursAt, { days: 1 }) };

  act(() => eventsStore.set([movedEvent]));

  await waitFor(() => expect(getLeadTimeMin(schedule, movedEvent)).toBe(15));
});

test("with a push sender the phone schedules nothing", async () => {
  const { schedule } = await renderReminders({ hasPush: true });

  expect(schedule).not.toHaveBeenCalled();
});
