import type { NoticeText } from "@tarang/domain/notifications";

export function describeNewMessage(authorName: string, text: string | null): NoticeText {
  return {
    en: { title: `Message from ${authorName}`, body: text ?? "Sent a photo" },
    hi: { title: `${authorName} का संदेश`, body: text ?? "फ़ोटो भेजी" },
  };
}

export function describeDeletedMessage(authorName: string): NoticeText {
  const { en, hi } = describeNewMessage(authorName, null);
  return {
    en: { ...en, body: "This message was deleted" },
    hi: { ...hi, body: "यह संदेश मिटा दिया गया" },
  };
}
