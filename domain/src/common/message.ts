export interface MessageBody {
  text: string | null;
  imageKeys: string[];
}

/** A deleted chat message or doubt reply stays in its thread, with this body. */
export const DELETED_BODY: MessageBody = { text: null, imageKeys: [] };

export function isMessageDeleted({ text, imageKeys }: MessageBody): boolean {
  return text === null && imageKeys.length === 0;
}
