import { createTransport } from "nodemailer";
import type { EmailSender } from "./EmailSender";

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
  /** Applies to connecting, to the greeting and to each later reply. */
  timeoutMs?: number;
}

/** Nodemailer's defaults, of up to 10 minutes, outlast a callable's 60 seconds. */
const DEFAULT_TIMEOUT_MS = 10_000;

export function createSmtpEmailSender({
  url,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpSettings): EmailSender {
  const transport = createTransport(
    { url, connectionTimeout: timeoutMs, greetingTimeout: timeoutMs, socketTimeout: timeoutMs },
    { from },
  );
  return {
    async send(email) {
      await transport.sendMail(email);
    },
  };
}
