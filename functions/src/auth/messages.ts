import { CODE_LIFETIME_MIN, getContactKind } from "@tarang/domain/auth";
import { AppError, type Language } from "@tarang/domain/common";
import type { Context } from "../core";

interface Message {
  subject: string;
  text: string;
}

export function createCodeMessage(code: string): Record<Language, Message> {
  return {
    en: {
      subject: `${code} is your Tarang code`,
      text: `${code} is your Tarang code. It works for ${CODE_LIFETIME_MIN} minutes. Don't share it with anyone.`,
    },
    hi: {
      subject: `${code} आपका Tarang कोड है`,
      text: `${code} आपका Tarang कोड है। यह ${CODE_LIFETIME_MIN} मिनट तक चलेगा। इसे किसी को न बताएँ।`,
    },
  };
}

export function createInvitationMessage(inviterName: string): Record<Language, Message> {
  return {
    en: {
      subject: "You're invited to teach on Tarang",
      text: `${inviterName} invited you to teach on Tarang. Install Tarang Physics and sign in with this number or address.`,
    },
    hi: {
      subject: "Tarang पर पढ़ाने का आमंत्रण",
      text: `${inviterName} ने आपको Tarang पर पढ़ाने के लिए आमंत्रित किया है। Tarang Physics इंस्टॉल करें और इसी नंबर या पते से साइन इन करें।`,
    },
  };
}

export function assertContactReachable({ services }: Context, contact: string): void {
  if (getContactKind(contact) === "phone" && !services.smsSender) {
    throw new AppError("smsUnavailable");
  }
}

/** Resolves to false if the provider fails. Its error is not logged, as it quotes the contact. */
export async function trySendMessage({ services }: Context, to: string, message: Message) {
  try {
    if (getContactKind(to) === "email") await services.emailSender.send({ to, ...message });
    else await services.smsSender?.send({ to, text: message.text });
    return true;
  } catch (error) {
    const { code } = error as { code?: string };
    console.error(`Sending to a ${getContactKind(to)} contact failed, code=${code ?? "none"}`);
    return false;
  }
}
