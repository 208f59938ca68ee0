import { z } from "zod";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_DELAY_SEC = 30;

export const codeSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "invalidCodeFormat"));
