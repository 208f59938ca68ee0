/**
 * What every `SmsSender` must do. `createHarness` returns `{ sender, listDelivered }`, where
 * `listDelivered` resolves to the `{ to, text }` messages that the provider has accepted.
 */
export function describeSmsSenderContract(createHarness) {
  test("an SMS arrives with its Hindi text intact", async () => {
    const { sender, listDelivered } = createHarness();
    const sms = { to: "+919876543210", text: "123456 आपका Tarang कोड है।" };

    await sender.send(sms);

    expect(await listDelivered()).toMatchObject([sms]);
  });

  test("a number that the provider refuses rejects the promise", async () => {
    await expect(createHarness().sender.send({ to: "12", text: "Hello" })).rejects.toThrow();
  });
}
