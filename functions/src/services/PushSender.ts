import type { PushData } from "@tarang/domain/notifications";

export const MAX_PUSH_BATCH_SIZE = 500;

export interface PushMessage {
  /** The phone's own FCM or APNs token. */
  token: string;
  title: string;
  body: string;
  data: Required<PushData>;
}

export interface PushSender {
  /**
   * Takes at most `MAX_PUSH_BATCH_SIZE` messages. Resolves to the tokens that the provider reports
   * as no longer registered; a dead token does not keep the other messages from being sent.
   */
  send(messages: PushMessage[]): Promise<{ deadTokens: string[] }>;
}
