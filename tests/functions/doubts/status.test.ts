import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { doubtReplies, doubts, setDoubtResolvedContract } from "@tarang/domain/doubts";
import { inboxItems } from "@tarang/domain/notifications";
import { setUpBackend } from "../../support/backend";
import { buildDoubt, buildDoubtReply } from "../../support/doubts/factories";
import { STUDENT, TEACHER } from "../../support/factories";

const backend = setUpBackend();
const doubt = buildDoubt();
const answer = buildDoubtReply();
const followUp = buildDoubtReply(
  { id: "reply2", createdAt: addDuration(answer.createdAt, { minutes: 5 }) },
  STUDENT,
);

beforeEach(() => backend.save(doubts, doubt));

async function postReply(reply) {
  await backend.save(doubtReplies, reply);
  await backend.runTriggers(doubtReplies, null, reply);
}

function setResolved(isResolved) {
  return backend.call(setDoubtResolvedContract, STUDENT, { doubtId: doubt.id, isResolved });
}

const getStoredDoubt = () => backend.get(doubts, doubt.id);

async function listTitles(user) {
  return (await backend.list(inboxItems, { userId: user.id })).map(({ text }) => text.en.title);
}

test("the teacher's reply sets the status to answered", async () => {
  await postReply(answer);

  expect(await getStoredDoubt()).toMatchObject({ status: "answered" });
});

test("the teacher's reply notifies the student once, also if the trigger repeats", async () => {
  await postReply(answer);
  await postReply(answer);

  expect(await listTitles(STUDENT)).toEqual(["Meera Iyer replied to your doubt"]);
});

test.each([
  ["in order", [answer, followUp]],
  ["out of order", [followUp, answer]],
])("an answer and a follow-up processed %s leave the doubt open", async (_order, replies) => {
  await backend.saveAll(doubtReplies, replies);

  for (const reply of replies) await backend.runTriggers(doubtReplies, null, reply);

  expect(await getStoredDoubt()).toMatchObject({ status: "open", isFollowUp: true });
});

test("a delayed trigger does not undo a later resolving", async () => {
  await setResolved(true);

  await postReply(answer);

  expect(await getStoredDoubt()).toMatchObject({ status: "resolved" });
});

test("reopening an answered doubt makes it a follow-up", async () => {
  await postReply(answer);
  await setResolved(true);

  await setResolved(false);

  expect(await getStoredDoubt()).toMatchObject({ status: "open", isFollowUp: true });
});

test("the teacher gets one notice while a doubt stays unanswered", async () => {
  await backend.runTriggers(doubts, null, doubt);
  await postReply(followUp);

  await backend.runTriggers(doubts, doubt, await getStoredDoubt());

  expect(await listTitles(TEACHER)).toEqual(["Ananya Sharma asked a doubt"]);
});

test("deleting a doubt deletes its replies", async () => {
  await backend.save(doubtReplies, answer);
  await backend.context.firestore.doc(`doubts/${doubt.id}`).delete();

  await backend.runTriggers(doubts, doubt, null);

  expect(await backend.list(doubtReplies)).toEqual([]);
});

test("a deleted student's doubts leave the inbox", async () => {
  const deleted = await backend.save(users, { ...STUDENT, status: "deleted" });

  await backend.runTriggers(users, STUDENT, deleted);

  expect(await getStoredDoubt()).toBeNull();
});
