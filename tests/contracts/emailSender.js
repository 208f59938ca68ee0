/**
 * What every `EmailSender` must do. `createHarness` returns `{ sender, listDelivered }`, where
 * `listDelivered` resolves to the `{ to, subject, text }` messages that the provider has accepted.
 */
export function describeEmailSenderContract(createHarness) {
  test("an e-mail arrives with its Hindi subject and text intact", async () => {
    const { sender, listDelivered } = createHarness();
    const email = { to: "diya@example.com", subject: "आपका Tarang कोड", text: "कोड: 123456\n" };

    await sender.send(email);

    expect(await listDelivered()).toMatchObject([email]);
  });

  test("an address that the provider refuses rejects the promise", async () => {
    const email = { to: "nobody", subject: "Code", text: "123456" };

    await expect(createHarness().sender.send(email)).rejects.toThrow();
  });
}
