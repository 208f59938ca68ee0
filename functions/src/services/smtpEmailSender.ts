import { createTransport } from "nodemailer";
import type { EmailSender } from "./EmailSender";

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
}

export function createSmtpEmailSender({ url, from }: SmtpSettings): EmailSender {
  const transport = createTransport(url, { from });
  return {
    async send(email) {
      await transport.sendMail(email);
    },
  };
}
