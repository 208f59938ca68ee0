import { Decimal } from "decimal.js";
import { z } from "zod";

export const CURRENCY = "INR";
const PAISE_PER_RUPEE = 100;
const MAX_AMOUNT_MINOR = 10_00_000 * PAISE_PER_RUPEE;

/** An amount in integer paise, up to ₹10,00,000. */
export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR, "amountTooLarge");

/** Reads rupees as typed (`2000`, `₹1,20,000`, `499.50`) and outputs paise. */
export const rupeesTextSchema = z
  .string()
  .transform((text) => text.replace(/[₹\s]/g, ""))
  .pipe(z.string().regex(/^(\d{1,12}|\d{1,3}(,\d{2,3}){0,3},\d{3})(\.\d{1,2})?$/, "invalidAmount"))
  .transform((text) => new Decimal(text.replaceAll(",", "")).times(PAISE_PER_RUPEE).toNumber())
  .pipe(amountMinorSchema);

/** Rupees without symbol or grouping, for a text field, a CSV cell or a UPI link. */
export function toRupeesText(amountMinor: number): string {
  const fractionDigits = amountMinor % PAISE_PER_RUPEE === 0 ? 0 : 2;
  return new Decimal(amountMinor).dividedBy(PAISE_PER_RUPEE).toFixed(fractionDigits);
}

/** `₹1,20,000`, with paise only where there are some. */
export function formatMoney(amountMinor: number): string {
  const minimumFractionDigits = amountMinor % PAISE_PER_RUPEE === 0 ? 0 : 2;
  return `₹${(amountMinor / PAISE_PER_RUPEE).toLocaleString("en-IN", { minimumFractionDigits })}`;
}
