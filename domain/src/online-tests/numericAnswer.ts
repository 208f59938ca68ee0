import { Decimal } from "decimal.js";

const MAX_TEXT_LENGTH = 200;
const MAX_EXPONENT = 99;
const DEVANAGARI_DIGITS = "०१२३४५६७८९";
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** Indian (`1,00,000`) or international (`100,000`) grouping. `1,5` is neither. */
const GROUPED_DIGITS = String.raw`[1-9]\d?(?:,\d{2})*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+`;
const NUMBER = String.raw`(?:${GROUPED_DIGITS}|\d+)(?:\.\d*)?|\.\d+`;
const EXPONENT = String.raw`[+-]?\d{1,3}`;

const FRACTION_PATTERN = new RegExp(`^([+-]?(?:${NUMBER}))/([+-]?(?:${NUMBER}))$`);
const SCIENTIFIC_PATTERN = new RegExp(`^([+-]?(?:${NUMBER}))(?:e(${EXPONENT}))?$`);

/** Rewrites every accepted notation in ASCII, with `e` for a power of ten. */
function normalizeNotation(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/[⁺⁻]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+$/, (power) => `^${power}`)
    .replace(/[⁰¹²³⁴⁵⁶⁷⁸⁹]/g, (digit) => String(SUPERSCRIPT_DIGITS.indexOf(digit)))
    .replace(/[−–—⁻]/g, "-")
    .replace("⁺", "+")
    .replace(/\s*([-+/^ex×*])\s*/g, "$1")
    .replace(/\^(?:\((.*)\)|\{(.*)\})$/, "^$1$2")
    .replace(/^([+-]?)10\^/, (_match, sign: string) => `${sign}1e`)
    .replace(/[x×*]10\^/, "e");
}

function toDecimal(number: string): Decimal {
  return new Decimal(number.replaceAll(",", ""));
}

function evaluateNotation(notation: string): Decimal | null {
  const [, numerator, denominator] = FRACTION_PATTERN.exec(notation) ?? [];
  if (numerator && denominator) return toDecimal(numerator).dividedBy(toDecimal(denominator));
  const [, mantissa, exponent = "0"] = SCIENTIFIC_PATTERN.exec(notation) ?? [];
  return mantissa ? toDecimal(`${mantissa}e${exponent}`) : null;
}

/**
 * Reads a number as typed (`−2.5`, `.5`, `1/2`, `3e8`, `3×10^8`, `1,00,000`, `४२`). Returns it as
 * a decimal string without an exponent, or null if `text` is unreadable or ambiguous.
 */
export function parseNumericAnswer(text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const value = evaluateNotation(normalizeNotation(text));
  // After a division by zero the exponent is NaN, which also fails the comparison.
  return value && Math.abs(value.e) <= MAX_EXPONENT ? value.toFixed() : null;
}

const MAX_DISPLAY_DIGITS = 10;
const MAX_PLAIN_EXPONENT = 6;

/** Formats a decimal string for display: `0.5`, `−2.5` or `1.6 × 10⁻¹⁹`. */
export function formatNumericAnswer(decimal: string): string {
  const value = new Decimal(decimal).toSignificantDigits(MAX_DISPLAY_DIGITS);
  if (Math.abs(value.e) <= MAX_PLAIN_EXPONENT) return value.toFixed().replace("-", "−");
  const [mantissa = ""] = value.toExponential().split("e");
  const power = String(value.e)
    .replace("-", "⁻")
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return `${mantissa.replace("-", "−")} × 10${power}`;
}

/** Formats a typed key for display: `1/2` as `0.5`. Text that is not a number is unchanged. */
export function formatNumericKey(text: string): string {
  const decimal = parseNumericAnswer(text);
  return decimal === null ? text : formatNumericAnswer(decimal);
}
