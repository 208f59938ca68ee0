import { AppError } from "@tarang/domain/common";
import { waitFor } from "@testing-library/react-native";
import { AccountStorage } from "../accountStorage";
import { Outbox } from "./Outbox";

async function openOutbox(userId = "student1") {
  const outbox = new Outbox(new AccountStorage(userId));
  await outbox.restore();
  return outbox;
}

function waitUntilEmpty(outbox) {
  return waitFor(() => expect(outbox.entries.get()).toEqual([]));
}

test("an unsent entry is sent after a restart", async () => {
  await (await openOutbox()).put("message", "m1", { text: "Hello" });
  const restarted = await openOutbox();
  const send = jest.fn(async () => {});

  restarted.registerSender("message", send);

  await waitUntilEmpty(restarted);
  expect(send.mock.calls).toMatchObject([[{ payload: { text: "Hello" } }]]);
});

test("another account does not see the entry", async () => {
  await (await openOutbox()).put("message", "m1", {});

  expect((await openOutbox("student2")).entries.get()).toEqual([]);
});

test("a connection failure is retried without a tap", async () => {
  const outbox = await openOutbox();
  const send = jest.fn().mockRejectedValueOnce(new AppError("unreachable")).mockResolvedValue(null);
  outbox.registerSender("message", send);

  await outbox.put("message", "m1", {});

  await waitUntilEmpty(outbox);
  expect(send).toHaveBeenCalledTimes(2);
});

test("a refused entry is kept with its reason, and does not block the next", async () => {
  const outbox = await openOutbox();
  await outbox.put("message", "m1", {});
  await outbox.put("message", "m2", {});

  outbox.registerSender(
    "message",
    jest.fn().mockRejectedValueOnce(new AppError("forbidden")).mockResolvedValue(null),
  );

  await waitFor(() =>
    expect(outbox.entries.get()).toMatchObject([{ id: "m1", errorCode: "forbidden" }]),
  );
});

test("an entry replaced while it is being sent is sent again with the new payload", async () => {
  const outbox = await openOutbox();
  const sentPayloads = [];
  outbox.registerSender("answers", async ({ payload }) => {
    sentPayloads.push(payload);
    if (payload === "first") await outbox.put("answers", "a1", "second");
  });

  await outbox.put("answers", "a1", "first");

  await waitUntilEmpty(outbox);
  expect(sentPayloads).toEqual(["first", "second"]);
});
