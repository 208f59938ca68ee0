import { users } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import {
  INBOX_RETENTION_DAYS,
  inboxItems,
  markInboxItemsReadContract,
  markInboxReadContract,
  MAX_PUSH_TOKEN_COUNT,
  registerPushTokenContract,
} from "@tarang/domain/notifications";
import { range } from "es-toolkit";
import { setUpBackend } from "../../support/backend";
import { CLASSMATE, STUDENT } from "../../support/factories";
import { buildInboxItem } from "../../support/notifications/factories";

const backend = setUpBackend();

const registerToken = (user, token) => backend.call(registerPushTokenContract, user, { token });
const getTokens = async (user) => (await backend.get(users, user.id)).pushTokens;

async function listReadIds() {
  return (await backend.list(inboxItems, { isRead: true })).map(({ id }) => id);
}

describe("marking as read", () => {
  beforeEach(() =>
    backend.saveAll(inboxItems, [
      buildInboxItem({ id: "item1" }),
      buildInboxItem({ id: "item2" }),
      buildInboxItem({ id: "item3", userId: CLASSMATE.id }),
    ]),
  );

  test("only the named items of the caller are marked", async () => {
    await backend.call(markInboxItemsReadContract, STUDENT, {
      itemIds: ["item1", "item3", "gone"],
    });

    expect(await listReadIds()).toEqual(["item1"]);
  });

  test("marking the inbox covers all of the caller's items", async () => {
    await backend.call(markInboxReadContract, STUDENT, {});

    expect(await listReadIds()).toEqual(["item1", "item2"]);
  });
});

describe("push tokens", () => {
  test("a token that is registered twice is stored once", async () => {
    await registerToken(STUDENT, "token1");
    await registerToken(STUDENT, "token1");

    expect(await getTokens(STUDENT)).toEqual(["token1"]);
  });

  test("a token moves from the phone's previous account to its new one", async () => {
    await backend.save(users, { ...STUDENT, pushTokens: ["token1", "token2"] });

    await registerToken(CLASSMATE, "token1");

    expect(await getTokens(STUDENT)).toEqual(["token2"]);
    expect(await getTokens(CLASSMATE)).toEqual(["token1"]);
  });

  test("a token past the limit replaces the oldest", async () => {
    const pushTokens = range(MAX_PUSH_TOKEN_COUNT).map((index) => `token${index}`);
    await backend.save(users, { ...STUDENT, pushTokens });

    await registerToken(STUDENT, "newest");

    expect(await getTokens(STUDENT)).toEqual([...pushTokens.slice(1), "newest"]);
  });
});

test("the job deletes only the items that have reached the retention period", async () => {
  const cutoff = addDuration(backend.now, { days: -INBOX_RETENTION_DAYS });
  await backend.saveAll(inboxItems, [
    buildInboxItem({ id: "expired", createdAt: cutoff }),
    buildInboxItem({ id: "retained", createdAt: addDuration(cutoff, { minutes: 1 }) }),
  ]);

  await backend.runJob("deleteExpiredInboxItems");

  expect(await backend.list(inboxItems)).toMatchObject([{ id: "retained" }]);
});
