import type { Server } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { FakeEmailSender } from "../FakeEmailSender";
import { LOOPBACK_HOST, PORTS } from "../settings";

/** Accepts the real SMTP adapter's mail, and records it in `inbox`. */
export function startSmtpInbox(inbox: FakeEmailSender, port = PORTS.smtp): Server {
  return new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0]?.address ?? "";
      simpleParser(stream)
        .then(({ subject = "", text = "" }) => inbox.send({ to, subject, text }))
        .then(() => done(), done);
    },
  }).listen(port, LOOPBACK_HOST);
}
