import { once } from "node:events";
import { createServer } from "node:net";
import { startSmtpInbox } from "../../../dev/fake-providers/smtpInbox";
import { FakeEmailSender } from "../../../dev/FakeEmailSender";
import { createSmtpEmailSender } from "../../../functions/src/services/smtpEmailSender";
import { describeEmailSenderContract } from "../../contracts/emailSender";

const EMAIL = { to: "student@example.com", subject: "Code", text: "123456" };
const ANY_FREE_PORT = 0;

function createSender(server, timeoutMs = undefined) {
  const url = `smtp://127.0.0.1:${server.address().port}`;
  return createSmtpEmailSender({ url, from: "tarang@example.com", timeoutMs });
}

describe("with a working server", () => {
  let inbox;
  let server;

  beforeEach(() => {
    inbox = new FakeEmailSender();
    server = startSmtpInbox(inbox, ANY_FREE_PORT);
    return once(server, "listening");
  });
  afterEach(() => once(server.close(), "close"));

  describeEmailSenderContract(() => ({
    sender: createSender(server),
    listDelivered: async () => inbox.sent,
  }));
});

describe("with a server that stops replying", () => {
  const server = createServer((socket) => socket.resume().write("220 Ready\r\n"));

  beforeAll(() => once(server.listen(ANY_FREE_PORT, "127.0.0.1"), "listening"));
  afterAll(() => once(server.close(), "close"));

  test("the send fails with a timeout", async () => {
    await expect(createSender(server, 200).send(EMAIL)).rejects.toMatchObject({
      code: "ETIMEDOUT",
    });
  });
});
