import type { NoticeText } from "@tarang/domain/notifications";

export function describeNewMessage(authorName: string, text: string | null): NoticeText {
  return {
    en: { title: `Message from ${authorName}`, body: text ?? "Sent a photo" },
    hi: { title: `${authorName} का संदेश`, body: text ?? "फ़ोटो भेजी" },
  };
}
