import { postingSuspensions } from "@tarang/domain/auth";
import { chatMessages } from "@tarang/domain/chat";
import { doubtReplies, doubts } from "@tarang/domain/doubts";
import { range } from "es-toolkit";
import { setUpBackend } from "../../support/backend";
import { buildChatMessage } from "../../support/chat/factories";
import { buildDoubt, buildDoubtReply } from "../../support/doubts/factories";
import { PARENT, STUDENT, TEACHER } from "../../support/factories";

const backend = setUpBackend();
const POSTED_AT = new Date("2026-06-01T10:20:00Z");
const WINDOW_END = new Date("2026-06-01T11:00:00Z");

beforeEach(() => {
  backend.now = POSTED_AT;
});

/** Saves `count` posts, and runs the triggers of the last one. */
async function sendPosts(collection, buildPost, count) {
  const posts = range(count).map((index) =>
    buildPost({ id: `post${index}`, createdAt: POSTED_AT }),
  );
  await backend.saveAll(collection, posts);
  await backend.runTriggers(collection, null, posts.at(-1));
}

test.each([
  [30, doubts.name, doubts, buildDoubt, STUDENT],
  [300, doubtReplies.name, doubtReplies, buildDoubtReply, TEACHER],
  [300, chatMessages.name, chatMessages, buildChatMessage, PARENT],
])(
  "%i %s suspend their author until the hour ends",
  async (count, name, collection, buildPost, author) => {
    await sendPosts(collection, buildPost, count);

    expect(await backend.list(postingSuspensions)).toEqual([
      { id: `${name}_${author.id}`, userId: author.id, expiresAt: WINDOW_END },
    ]);
  },
);

test("29 doubts suspend no one", async () => {
  await sendPosts(doubts, buildDoubt, 29);

  expect(await backend.list(postingSuspensions)).toEqual([]);
});

test("a trigger that arrives after the hour suspends no one", async () => {
  backend.now = WINDOW_END;

  await sendPosts(doubts, buildDoubt, 30);

  expect(await backend.list(postingSuspensions)).toEqual([]);
});
