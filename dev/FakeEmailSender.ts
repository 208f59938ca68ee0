import type { Email, EmailSender } from "../functions/src/services/EmailSender";

/** Records e-mail: in-process for tests, and behind the local SMTP inbox for the dev stack. */
export class FakeEmailSender implements EmailSender {
  readonly sent: (Email & { sentAt: Date })[] = [];

  send(email: Email): Promise<void> {
    this.sent.push({ ...email, sentAt: new Date() });
    return Promise.resolve();
  }
}
