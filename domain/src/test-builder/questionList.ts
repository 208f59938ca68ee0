import { AppError } from "../common";
import {
  isWithinPaperSize,
  MAX_QUESTION_COUNT,
  OPTION_LETTERS,
  type Question,
} from "../online-tests";

/** Throws unless `questions` fit in one test. */
export function assertPaperFits(questions: Question[]): void {
  if (questions.length > MAX_QUESTION_COUNT) {
    throw new AppError("tooManyQuestions", { limit: MAX_QUESTION_COUNT });
  }
  if (!isWithinPaperSize(questions)) throw new AppError("paperTooLarge");
}

export function insertQuestion(questions: Question[], index: number, question: Question) {
  return [...questions.slice(0, index), question, ...questions.slice(index)];
}

export function removeQuestion(questions: Question[], questionId: string): Question[] {
  return questions.filter(({ id }) => id !== questionId);
}

export function moveQuestion(questions: Question[], question: Question, toIndex: number) {
  return insertQuestion(removeQuestion(questions, question.id), toIndex, question);
}

/** Replaces the question with the same id, or appends `question`. */
export function upsertQuestion(questions: Question[], question: Question): Question[] {
  if (!questions.some(({ id }) => id === question.id)) return [...questions, question];
  return questions.map((current) => (current.id === question.id ? question : current));
}

/** Removes an option, and reletters the keys so that they name the same options as before. */
export function removeOption(question: Question, optionIndex: number): Question {
  const remainingLetters: string[] = OPTION_LETTERS.filter((_, index) => index !== optionIndex);
  const remapLetters = (key: string) =>
    [...key].map((letter) => OPTION_LETTERS[remainingLetters.indexOf(letter)] ?? "").join("");
  return {
    ...question,
    options: question.options?.filter((_, index) => index !== optionIndex) ?? null,
    answer: remapLetters(question.answer),
    alternativeAnswers: question.alternativeAnswers.map(remapLetters).filter((key) => key !== ""),
  };
}
