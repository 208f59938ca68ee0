import { range } from "es-toolkit";
import { MAX_PUSH_BATCH_SIZE } from "../../functions/src/services/PushSender";

function buildMessage(token, fields = {}) {
  return {
    token,
    title: "Weekly test 7 is open",
    body: "It closes at 9:00 pm.",
    data: { inboxItemId: "item1", target: { name: "Test", params: { testId: "test1" } } },
    ...fields,
  };
}

/**
 * What every `PushSender` must do. `createProvider` returns the `sender` under test and the phone's
 * side of it: `registerPhone()` gives a token, `unregisterPhone(token)` invalidates it, and
 * `listReceived(token)` gives the messages that reached that phone.
 */
export function describePushSenderContract(createProvider) {
  let provider;
  beforeEach(async () => {
    provider = await createProvider();
  });

  test("a message reaches its phone with its text and data", async () => {
    const token = await provider.registerPhone();
    const message = buildMessage(token, { title: "साप्ताहिक टेस्ट 7" });

    await provider.sender.send([message]);

    expect(await provider.listReceived(token)).toEqual([message]);
  });

  test("a message reaches no other phone", async () => {
    const [token, otherToken] = [await provider.registerPhone(), await provider.registerPhone()];

    await provider.sender.send([buildMessage(token)]);

    expect(await provider.listReceived(otherToken)).toEqual([]);
  });

  test("only an unregistered token is reported as dead", async () => {
    const [deadToken, token] = [await provider.registerPhone(), await provider.registerPhone()];
    await provider.unregisterPhone(deadToken);

    const result = await provider.sender.send([buildMessage(deadToken), buildMessage(token)]);

    expect(result).toEqual({ deadTokens: [deadToken] });
  });

  test("a dead token does not hold up the messages after it", async () => {
    const [deadToken, token] = [await provider.registerPhone(), await provider.registerPhone()];
    await provider.unregisterPhone(deadToken);

    await provider.sender.send([buildMessage(deadToken), buildMessage(token)]);

    expect(await provider.listReceived(token)).toHaveLength(1);
  });

  test("a full batch is accepted", async () => {
    const token = await provider.registerPhone();

    await provider.sender.send(range(MAX_PUSH_BATCH_SIZE).map(() => buildMessage(token)));

    expect(await provider.listReceived(token)).toHaveLength(MAX_PUSH_BATCH_SIZE);
  });

  test("a payload over 4 KB is refused", async () => {
    const message = buildMessage(await provider.registerPhone(), { body: "a".repeat(5000) });

    await expect(provider.sender.send([message])).rejects.toThrow();
  });
}
