import type { Sms, SmsSender } from "../functions/src/services/SmsSender";

export class FakeSmsSender implements SmsSender {
  readonly sent: (Sms & { sentAt: Date })[] = [];

  send(sms: Sms): Promise<void> {
    if (!/^\+\d{8,15}$/.test(sms.to)) return Promise.reject(new Error("sms.to is not in E.164"));
    this.sent.push({ ...sms, sentAt: new Date() });
    return Promise.resolve();
  }
}
