import type { Target } from "@tarang/domain/common";

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: { inboxItemId: string; target: Target };
}

export interface PushSender {
  /** Resolves to the tokens that the provider reports as no longer registered. */
  send(messages: PushMessage[]): Promise<{ deadTokens: string[] }>;
}
