import { z } from "zod";

/** A document id from a client. The pattern excludes `/`, which would address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const MAX_TITLE_LENGTH = 120;
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

/** A calendar date, `yyyy-MM-dd`, in the batch's time zone. */
export const calendarDateSchema = z.iso.date();
