import type { PushMessage, PushSender } from "../functions/src/services/PushSender";

export class FakePush implements PushSender {
  readonly sent: (PushMessage & { sentAt: Date })[] = [];

  send(messages: PushMessage[]): Promise<{ deadTokens: string[] }> {
    this.sent.push(...messages.map((message) => ({ ...message, sentAt: new Date() })));
    return Promise.resolve({ deadTokens: [] });
  }
}
