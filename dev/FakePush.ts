import {
  MAX_PUSH_BATCH_SIZE,
  type PushMessage,
  type PushSender,
} from "../functions/src/services/PushSender";

const MAX_PAYLOAD_BYTES = 4096;

function validateMessages(messages: PushMessage[]): void {
  if (messages.length > MAX_PUSH_BATCH_SIZE) {
    throw new Error(`messages has ${messages.length} entries; the limit is ${MAX_PUSH_BATCH_SIZE}`);
  }
  if (messages.some((message) => Buffer.byteLength(JSON.stringify(message)) > MAX_PAYLOAD_BYTES)) {
    throw new Error(`A message exceeds ${MAX_PAYLOAD_BYTES} bytes`);
  }
}

/** Records pushes, and holds each for its phone until the phone fetches it. */
export class FakePush implements PushSender {
  readonly sent: (PushMessage & { sentAt: Date })[] = [];
  private readonly revokedTokens = new Set<string>();
  private readonly queuesByToken = new Map<string, PushMessage[]>();

  async send(messages: PushMessage[]): Promise<{ deadTokens: string[] }> {
    validateMessages(messages);
    for (const message of messages.filter(({ token }) => !this.revokedTokens.has(token))) {
      this.sent.push({ ...message, sentAt: new Date() });
      this.queuesByToken.set(message.token, [...this.takeQueuedMessages(message.token), message]);
    }
    const tokens = messages.map(({ token }) => token);
    return Promise.resolve({ deadTokens: tokens.filter((token) => this.revokedTokens.has(token)) });
  }

  takeQueuedMessages(token: string): PushMessage[] {
    const messages = this.queuesByToken.get(token) ?? [];
    this.queuesByToken.delete(token);
    return messages;
  }

  /** As when the phone unregisters or the app is uninstalled. */
  revokeToken(token: string): void {
    this.revokedTokens.add(token);
    this.queuesByToken.delete(token);
  }
}
