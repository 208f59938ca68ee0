import { AppError } from "../common";
import { parseNumericAnswer, type Question } from "../online-tests";
import { applyKeyText } from "./answerKey";
import { changeQuestionKind } from "./draft";

export const MAX_KEY_LIST_LENGTH = 5000;

/** `1-`, `1. `, `1)`, `Q1:` or `1 B`, but not the `1.` of `1.5`. */
const QUESTION_NUMBER = /(?:^|[\s,;|])Q?(\d{1,3})(?:\s?[-–:=)]|\.(?!\d)|(?=\s*(?:[a-j]+\b|\()))/i;

/** Whether the options of `question` exist only in its picture, so that a key may decide its kind. */
function isPictureQuestion({ imageKey, options }: Question): boolean {
  return imageKey !== null && (options ?? []).every((option) => option === "");
}

function splitNumberedKeys(text: string, questionCount: number): Map<number, string> {
  const [, ...parts] = text.split(QUESTION_NUMBER);
  const keys = new Map<number, string>();
  for (let index = 0; index < parts.length; index += 2) {
    const number = Number(parts[index]);
    if (number < 1 || number > questionCount) throw new AppError("keyNumberUnknown", { number });
    if (keys.has(number - 1)) throw new AppError("keyNumberRepeated", { number });
    keys.set(number - 1, (parts[index + 1] ?? "").replace(/[\s,;|]+$/, "").trim());
  }
  return keys;
}

/** The keys go to all questions if they match that count, and otherwise to those without a key. */
function splitSequentialKeys(text: string, questions: Question[], areDigitsOptions: boolean) {
  const words = text.split(/[\s,;|]+/).filter(Boolean);
  const letterPattern = areDigitsOptions ? /^[a-j1-9]+$/i : /^[a-j]+$/i;
  const letters = words.flatMap((word) => (letterPattern.test(word) ? [...word] : [word]));
  const allIndexes = questions.map((_, index) => index);
  const keylessIndexes = allIndexes.filter((index) => questions[index]?.answer === "");
  const indexLists = [allIndexes, keylessIndexes];
  // `BCAD` is four keys, but the `AD` of `B C AD` is one.
  for (const keys of words.length > 1 ? [words, letters] : [letters, words]) {
    const indexes = indexLists.find(({ length }) => length === keys.length);
    if (indexes) return new Map(indexes.map((index, position) => [index, keys[position] ?? ""]));
  }
  const questionCount = keylessIndexes.length || questions.length;
  throw new AppError("keyCountMismatch", { keyCount: letters.length, questionCount });
}

function applyKey(question: Question, key: string, areDigitsOptions: boolean): Question | null {
  if (!isPictureQuestion(question)) return applyKeyText(question, key, areDigitsOptions);
  const isOptionLabel = areDigitsOptions && /^\(?[1-4]\)?$/.test(key);
  const isNumeric =
    !isOptionLabel && parseNumericAnswer(key.replace(/[()]/g, "").split(/[\s±]/)[0] ?? "") !== null;
  const isKindKept = isNumeric === (question.type === "numeric");
  const target = isKindKept
    ? question
    : changeQuestionKind(question, isNumeric ? "numeric" : "singleCorrect");
  return applyKeyText(target, key, areDigitsOptions);
}

/**
 * Applies a pasted key: `BCAD…`, `B, C, 45, AD` or `1-B 2-C`. With `areDigitsOptions`, 1 means A.
 * Throws an `AppError` that names the first problem, and then applies nothing.
 */
export function applyKeyList(
  questions: Question[],
  text: string,
  areDigitsOptions: boolean,
): Question[] {
  const keyText = text.trim().replace(/\s+/g, " ");
  const keys =
    keyText.search(QUESTION_NUMBER) === 0
      ? splitNumberedKeys(keyText, questions.length)
      : splitSequentialKeys(keyText, questions, areDigitsOptions);
  return questions.map((question, index) => {
    const key = keys.get(index);
    const keyed = key === undefined ? question : applyKey(question, key, areDigitsOptions);
    if (keyed === null) throw new AppError("keyUnreadable", { number: index + 1, key: key ?? "" });
    return keyed;
  });
}
