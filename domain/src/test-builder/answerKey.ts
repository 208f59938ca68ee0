import { uniq } from "es-toolkit/array/uniq";
import {
  MAX_ALTERNATIVE_COUNT,
  OPTION_LETTERS,
  parseNumericAnswer,
  questionSchema,
  type Question,
} from "../online-tests";

const ALTERNATIVE_SEPARATOR = /\s(?:or|या)\s/i;
const MAX_KEY_TEXT_LENGTH = 1100;

function parseLetters(labels: string[], optionCount: number): string | null {
  const letters = labels.map((label) => OPTION_LETTERS[Number(label) - 1] ?? label.toUpperCase());
  const validLetters = OPTION_LETTERS.slice(0, optionCount).filter((letter) =>
    letters.includes(letter),
  );
  return letters.length > 0 && validLetters.length === letters.length
    ? validLetters.join("")
    : null;
}

/** Reads `B`, `(b)`, `ACD`, `A, C and D`, and with `areDigitsOptions` also `2` or `(1), (3)`. */
function parseOptionLabels(text: string, optionCount: number, areDigitsOptions: boolean) {
  const labels = text
    .replace(/\.$/, "")
    .split(/[\s,;&()[\]]+/)
    .filter((word) => !/^(|and|और|options?|choice)$/i.test(word));
  if (labels.every((label) => /^[a-j]+$/i.test(label))) {
    return parseLetters([...labels.join("")], optionCount);
  }
  const isDigitList = areDigitsOptions && labels.every((label) => /^[1-9]$/.test(label));
  return isDigitList ? parseLetters(labels, optionCount) : null;
}

/** A key is an option's label, its text, or both. Null if these name different options. */
function parseOptionKey(text: string, options: string[], areDigitsOptions: boolean): string | null {
  const lettersByText = OPTION_LETTERS.filter((_, index) => options[index] === text);
  const byLabel = parseOptionLabels(text, options.length, areDigitsOptions);
  // A single letter is always a label: options such as "A", "B" and "C" name points of a figure.
  if (byLabel !== null && /^(?:[a-j]|[([].*)$/i.test(text)) return byLabel;
  const [, label = "", labelledText] = /^[([]?(\w)[).\]]\s*(.+)$/.exec(text) ?? [];
  const byBoth = OPTION_LETTERS.filter(
    (letter, index) =>
      labelledText !== undefined &&
      options[index] === labelledText &&
      letter === parseOptionLabels(label, options.length, areDigitsOptions),
  );
  const [key = null, ...otherKeys] = uniq([
    ...(byLabel ? [byLabel] : []),
    ...lettersByText,
    ...byBoth,
  ]);
  return otherKeys.length === 0 ? key : null;
}

function parseKeyNumber(text: string): string | null {
  const bareText = text.trim().replace(/^\((.*)\)$|\.$/, "$1");
  return parseNumericAnswer(bareText.replace("\\times", "×"));
}

/** Reads `45.8`, `45.8 ± 0.2` or `45.6 to 46`. */
function parseNumericKey(text: string): Partial<Question> | null {
  const [value = "", operator, operand = "", ...rest] = text.split(/(±|\+\/?-|\\pm|\sto\s|\sसे\s)/i);
  const [answer, second] = [parseKeyNumber(value), parseKeyNumber(operand)];
  if (answer === null || rest.length > 0) return null;
  if (operator === undefined) return { answer };
  if (second === null) return null;
  return /^\s/.test(operator)
    ? { answer, rangeEnd: second }
    : { answer, tolerance: Number(second) };
}

function parseKeyFields(question: Question, text: string, areDigitsOptions: boolean) {
  const { options } = question;
  const isOptionText = options?.includes(text) ?? false;
  const [first = "", ...others] = isOptionText ? [text] : text.split(ALTERNATIVE_SEPARATOR);
  if (others.length > MAX_ALTERNATIVE_COUNT) return null;
  if (options === null) {
    const key = parseNumericKey(first.replaceAll("$", ""));
    return (
      key && { ...key, alternativeAnswers: others.map((other) => parseKeyNumber(other) ?? "") }
    );
  }
  const [answer = "", ...alternativeAnswers] = [first, ...others].map(
    (key) => parseOptionKey(key.trim(), options, areDigitsOptions) ?? "",
  );
  const isMultipleCorrect = question.isMultipleCorrect || answer.length > 1;
  return { answer, alternativeAnswers, isMultipleCorrect };
}

/** Returns `question` with the key that `text` states, or null if that is unreadable or ambiguous. */
export function applyKeyText(
  question: Question,
  text: string,
  areDigitsOptions: boolean,
): Question | null {
  if (text.trim() === "" || text.length > MAX_KEY_TEXT_LENGTH) return null;
  const fields = parseKeyFields(question, text.trim(), areDigitsOptions);
  if (fields === null) return null;
  const keyed = { ...question, rangeEnd: null, ...fields };
  // The placeholder text leaves only the key to be checked.
  return questionSchema.safeParse({ ...keyed, text: "?" }).success ? keyed : null;
}
