export interface Sms {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Rejects if the provider does not accept the message. */
  send(sms: Sms): Promise<void>;
}
