export interface Email {
  to: string;
  subject: string;
  /** Plain text, so that users' text cannot become markup. */
  text: string;
}

export interface EmailSender {
  /** Rejects if the provider does not accept the message. */
  send(email: Email): Promise<void>;
}
