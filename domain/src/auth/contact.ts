import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";

export type ContactKind = "phone" | "email";

const MAX_CONTACT_LENGTH = 254;
const INDIAN_MOBILE_NUMBER = /^\+91[6-9]\d{9}$/;

/** Returns the E.164 form of an Indian mobile number, or null. */
function normalizePhone(text: string): string | null {
  const number = parsePhoneNumberFromString(text.trim(), { defaultCountry: "IN", extract: false });
  return number && INDIAN_MOBILE_NUMBER.test(number.number) ? number.number : null;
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
