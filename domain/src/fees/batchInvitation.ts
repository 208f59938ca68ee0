import { uniq } from "es-toolkit/array/uniq";
import { normalizeContact } from "../auth";
import { defineCollection } from "../common";

export const MAX_CONTACTS_PER_LIST = 200;
export const MAX_CONTACT_LIST_LENGTH = 20_000;

/** A contact that joins the batch once a student's account has it. */
export interface BatchInvitation {
  id: string;
  batchId: string;
  teacherId: string;
  contact: string;
  isPaid: boolean;
  expiresAt: Date;
}

export const batchInvitations = defineCollection<BatchInvitation>("batchInvitations");

const EMAIL_PATTERN = /[^\s,;<>()"':@]+@[^\s,;<>()"':@]+/g;
/** Ten digits, whole or grouped as 5-5, 3-3-4 or 4-3-3. A foreign number is matched to be refused. */
const PHONE_PATTERN =
  /(?<![\d+])(?:\+\d{1,3}[ -]?|91[ -]?|0)?(?:\d{5}[ -]?\d{5}|\d{3}[ -]\d{3}[ -]\d{4}|\d{4}[ -]\d{3}[ -]\d{3})(?!\d)/g;

function findContacts(line: string): string[] {
  const emails = line.match(EMAIL_PATTERN) ?? [];
  const phones = line.replace(EMAIL_PATTERN, ",").match(PHONE_PATTERN) ?? [];
  return [...emails, ...phones].flatMap((text) => normalizeContact(text) ?? []);
}

/** Finds the contacts in text pasted from a spreadsheet or a chat, where names may surround them. */
export function parseContactList(text: string): { contacts: string[]; unparsedLines: string[] } {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  return {
    contacts: uniq(lines.flatMap(findContacts)),
    unparsedLines: lines.filter((line) => findContacts(line).length === 0),
  };
}
