import { z } from "zod";

export const LINK_CODE_LENGTH = 6;
/** Without 0/O, 1/I/L, 2/Z, 5/S, 8/B, and the G and U that resemble 6 and V. */
export const LINK_CODE_ALPHABET = "ACDEFHJKMNPQRTVWXY34679";

export const MAX_PARENT_COUNT = 4;
export const MAX_WARD_COUNT = 10;

export function normalizeLinkCode(text: string): string {
  return text.replace(/\s/g, "").toUpperCase();
}

export const linkCodeSchema = z
  .string()
  .transform(normalizeLinkCode)
  .pipe(z.string().regex(new RegExp(`^[A-Z0-9]{${LINK_CODE_LENGTH}}$`), "invalidLinkCodeFormat"));
