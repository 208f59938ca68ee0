import { z } from "zod";

export type ContactKind = "phone" | "email";

const MAX_CONTACT_LENGTH = 254;
/** The country code, the trunk prefix and the ten digits. */
const INDIAN_MOBILE_NUMBER = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;
/** Such as `ext. 12`, `#12` or `,12`, which an address book can append. */
const EXTENSION = /(?:(?:ext[a-z]*|[x#,;~])[\s.:=,]*\d{1,9}#?|[ -]\d{1,6}#)$/i;
const SEPARATORS = /[^\p{L}\p{N}+]/gu;
/** Arabic-Indic, Urdu and Devanagari digits, each from zero to nine. */
const LOCAL_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९";

function convertToAsciiDigits(text: string): string {
  // NFKC converts the full-width forms.
  return text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹०-९]/g, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10));
}

/** Returns the E.164 form of an Indian mobile number, or null. */
function normalizePhone(text: string): string | null {
  const number = convertToAsciiDigits(text.trim()).replace(EXTENSION, "").replace(SEPARATORS, "");
  const nationalNumber = INDIAN_MOBILE_NUMBER.exec(number)?.[1];
  return nationalNumber ? `+91${nationalNumber}` : null;
}

function normalizeEmail(text: string): string | null {
  return z.email().safeParse(text.trim().toLowerCase()).data ?? null;
}

export function getContactKind(contact: string): ContactKind {
  return contact.includes("@") ? "email" : "phone";
}

/** Returns the one spelling that identifies an account, or null if `text` is no contact. */
export function normalizeContact(text: string): string | null {
  return getContactKind(text) === "email" ? normalizeEmail(text) : normalizePhone(text);
}

function createContactSchema(normalize: (text: string) => string | null, errorCode: string) {
  return z.string().max(MAX_CONTACT_LENGTH).transform(normalize).pipe(z.string(errorCode));
}

export const contactSchema = createContactSchema(normalizeContact, "invalidContact");
export const contactSchemasByKind = {
  phone: createContactSchema(normalizePhone, "invalidPhone"),
  email: createContactSchema(normalizeEmail, "invalidEmail"),
};

/** Formats a normalized contact for display: `+91 98765 43210`. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+91(\d{5})(\d{5})$/, "+91 $1 $2");
}
