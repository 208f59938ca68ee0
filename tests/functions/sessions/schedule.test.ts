import { addDuration, toCalendarDate } from "@tarang/domain/common";
import { inboxItems } from "@tarang/domain/notifications";
import {
  cancelSessionContract,
  changeMeetingLinkContract,
  joinSessionContract,
  meetingLinks,
  presences,
  scheduleSessionsContract,
  sessions,
  updateSessionContract,
} from "@tarang/domain/sessions";
import { sortBy } from "es-toolkit";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { BATCH, STUDENT, TEACHER } from "../../support/factories";
import { buildLiveSession, buildPresence, buildSession } from "../../support/sessions/factories";

const backend = setUpBackend();
const startsAt = addDuration(new Date(), { days: 1 });
const details = { title: "Torque", startsAt, durationMin: 60, meetingUrl: null };

function repeatDaily(dayCount) {
  const lastStart = addDuration(startsAt, { days: dayCount - 1 });
  return { weekdays: [1, 2, 3, 4, 5, 6, 7], untilDate: toCalendarDate(lastStart, BATCH.timeZone) };
}

function schedule(fields = {}) {
  const input = { ...details, requestId: "request1", batchId: BATCH.id, repeat: null, ...fields };
  return backend.call(scheduleSessionsContract, TEACHER, input);
}

const listSessions = async () => sortBy(await backend.list(sessions), ["id"]);

async function listNoticeTitles() {
  const items = await backend.list(inboxItems, { userId: STUDENT.id });
  return items.map((item) => item.text.en.title);
}

/** Runs `change`, and then the trigger of each session twice. */
async function runWithTriggers(change) {
  const before = await listSessions();
  await change();
  for (const after of await listSessions()) {
    const previous = before.find(({ id }) => id === after.id) ?? null;
    await backend.runTriggers(sessions, previous, after);
    await backend.runTriggers(sessions, previous, after);
  }
}

describe("scheduling", () => {
  test("a repeated request creates its sessions once", async () => {
    await schedule({ repeat: repeatDaily(3) });
    await schedule({ repeat: repeatDaily(3) });

    expect(await listSessions()).toHaveLength(3);
  });

  test("a repeated request says that it was one", async () => {
    const first = await schedule();
    const second = await schedule({ title: "Torque, revised" });

    expect([first.isRepetition, second.isRepetition]).toEqual([false, true]);
  });

  test("a weekly series sends one notice", async () => {
    await runWithTriggers(() => schedule({ repeat: repeatDaily(3) }));

    expect(await listNoticeTitles()).toEqual(["New weekly classes: Torque"]);
  });

  test("a meeting link is kept out of the session", async () => {
    await schedule({ meetingUrl: "https://meet.example.com/abc" });

    expect(JSON.stringify(await listSessions())).not.toContain("meet.example.com");
    expect(await backend.list(meetingLinks)).toHaveLength(1);
  });

  test.each([
    ["sessionInPast", { startsAt: addDuration(new Date(), { hours: -1 }) }],
    ["sessionAfterBatchEnd", { startsAt: addDuration(new Date(), { years: 2 }) }],
    ["seriesTooLong", { repeat: repeatDaily(101) }],
    ["seriesEmpty", { repeat: repeatDaily(0) }],
    ["invalidInput", { meetingUrl: "http://meet.example.com/abc" }],
  ])("a plan is refused with %s", async (code, fields) => {
    expect(await getRejectionCode(schedule(fields))).toBe(code);
  });

  test("without a call provider a class needs a meeting link", async () => {
    backend.services.callProvider = undefined;

    expect(await getRejectionCode(schedule())).toBe("meetingLinkRequired");
  });
});

describe("changing a series", () => {
  const move = (scope, hours = 1) =>
    backend.call(updateSessionContract, TEACHER, {
      ...details,
      sessionId: "request1-1",
      startsAt: addDuration(startsAt, { days: 1, hours }),
      scope,
    });
  const cancel = (scope) =>
    backend.call(cancelSessionContract, TEACHER, { sessionId: "request1-1", scope });
  const listOffsetHours = async () =>
    (await listSessions()).map((session) => (session.startsAt - startsAt) / 3_600_000);

  beforeEach(() => schedule({ repeat: repeatDaily(3) }));

  test("moving one session leaves the others", async () => {
    await move("one");

    expect(await listOffsetHours()).toEqual([0, 25, 48]);
  });

  test("moving all that follow shifts them once, also when the request is repeated", async () => {
    await move("following");
    await move("following");

    expect(await listOffsetHours()).toEqual([0, 25, 49]);
  });

  test("moving all that follow keeps a later session's own meeting link", async () => {
    const meetingUrl = "https://meet.example.com/guest-lecture";
    const input = {
      ...details,
      startsAt: addDuration(startsAt, { days: 2 }),
      meetingUrl,
      sessionId: "request1-2",
      scope: "one",
    };
    await backend.call(updateSessionContract, TEACHER, input);

    await move("following");

    expect(await backend.list(meetingLinks)).toMatchObject([{ id: "request1-2", url: meetingUrl }]);
    expect((await backend.get(sessions, "request1-2")).mode).toBe("link");
  });

  test.each([
    ["past its end discards", 1, 0],
    ["within its length keeps", 0.25, 1],
  ])("moving a session %s the joins so far", async (_description, hours, expectedCount) => {
    await backend.save(presences, buildPresence(await backend.get(sessions, "request1-1")));

    await move("one", hours);

    expect(await backend.list(presences)).toHaveLength(expectedCount);
  });

  test("a move sends one notice", async () => {
    await runWithTriggers(() => move("following"));

    expect(await listNoticeTitles()).toEqual(["Classes moved: Torque"]);
  });

  test("an edit that keeps the time sends no notice", async () => {
    await runWithTriggers(() => move("one", 0));

    expect(await listNoticeTitles()).toEqual([]);
  });

  test("a move whose trigger arrives after a cancellation is not announced", async () => {
    const before = await backend.get(sessions, "request1-1");
    await move("one");
    const moved = await backend.get(sessions, "request1-1");
    await cancel("one");

    await backend.runTriggers(sessions, before, moved);

    expect(await listNoticeTitles()).toEqual([]);
  });

  test("cancelling all that follow keeps the earlier session", async () => {
    await cancel("following");

    const statuses = (await listSessions()).map(({ status }) => status);
    expect(statuses).toEqual(["scheduled", "cancelled", "cancelled"]);
  });

  test("a cancellation sends one notice", async () => {
    await runWithTriggers(() => cancel("following"));

    expect(await listNoticeTitles()).toEqual(["Classes cancelled: Torque"]);
  });

  test("a live session cannot be moved", async () => {
    await backend.save(sessions, buildLiveSession({ id: "request1-1" }));

    expect(await getRejectionCode(move("one"))).toBe("sessionAlreadyStarted");
  });
});

describe("the class reminder", () => {
  async function runReminders(fields) {
    const { minutes, status = "scheduled" } = fields;
    const session = buildSession({ startsAt: addDuration(backend.now, { minutes }), status });
    await backend.save(sessions, session);
    await backend.runJob("sendClassReminders");
    await backend.runJob("sendClassReminders");
  }

  test.each([
    [1, { minutes: 15 }],
    [0, { minutes: 16 }],
    [0, { minutes: -1 }],
    [0, { minutes: 10, status: "cancelled" }],
  ])("fires %i time(s) for %j", async (count, fields) => {
    await runReminders(fields);

    expect(await listNoticeTitles()).toHaveLength(count);
  });

  test("fires again for a new start time", async () => {
    await runReminders({ minutes: 5 });
    await runReminders({ minutes: 14 });

    expect(await listNoticeTitles()).toHaveLength(2);
  });
});

describe("changing the link of a running class", () => {
  const meetingUrl = "https://meet.example.com/corrected";
  const changeLink = ({ id }) =>
    backend.call(changeMeetingLinkContract, TEACHER, { sessionId: id, meetingUrl });

  test("gives the new link to a student who joins", async () => {
    const session = await backend.save(sessions, buildLiveSession({ mode: "link" }));

    await changeLink(session);

    expect(await backend.call(joinSessionContract, STUDENT, { sessionId: session.id })).toEqual({
      meetingUrl,
    });
  });

  test("is refused for a class that runs in the app", async () => {
    const session = await backend.save(sessions, buildLiveSession({ mode: "call" }));

    expect(await getRejectionCode(changeLink(session))).toBe("sessionNotLive");
  });
});
