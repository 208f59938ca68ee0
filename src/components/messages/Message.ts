import type { ErrorCode } from "@tarang/domain/common";
import type { ButtonProps } from "../ui";

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGE_IMAGE_COUNT = 3;

/** What a doubt reply and a chat message have in common. */
export interface Message {
  id: string;
  authorId: string;
  /** Shown above the other side's messages. */
  authorName?: string;
  text: string | null;
  imageKeys: string[];
  createdAt: Date;
}

export interface ListedMessage extends Message {
  /** Present while the message is in the outbox. `errorCode` is set if the server refused it. */
  unsent?: { errorCode: ErrorCode | null };
}

/** A button to show under one of a message's images, if any. */
export type GetImageAction = (fileKey: string, message: Message) => ButtonProps | null;
