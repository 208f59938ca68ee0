export interface SentMessage {
  channel: "SMS" | "E-mail" | "Push";
  to: string;
  text: string;
  sentAtMs: number;
}
