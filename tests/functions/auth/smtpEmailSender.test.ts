import { once } from "node:events";
import { createServer } from "node:net";
import { createSmtpEmailSender } from "../../../functions/src/services/smtpEmailSender";

const EMAIL = { to: "student@example.com", subject: "Code", text: "123456" };
const stalledServer = createServer((socket) => socket.resume().write("220 Ready\r\n"));

beforeAll(() => once(stalledServer.listen(0, "127.0.0.1"), "listening"));
afterAll(() => once(stalledServer.close(), "close"));

test("a server that stops replying fails the send with a timeout", async () => {
  const url = `smtp://127.0.0.1:${stalledServer.address().port}`;
  const sender = createSmtpEmailSender({ url, from: "tarang@example.com", timeoutMs: 200 });

  await expect(sender.send(EMAIL)).rejects.toMatchObject({ code: "ETIMEDOUT" });
});
