import { createQuestion, type Question } from "@tarang/domain/online-tests";

export type SeedQuestion = Partial<Question>;

export function defineChoice(text: string, options: string[], answer: string, solution: string) {
  const isMultipleCorrect = answer.length > 1;
  const marking = isMultipleCorrect ? { penaltyMarks: 2, partialMarks: 1 } : {};
  return { text, options, answer, solution, isMultipleCorrect, ...marking } satisfies SeedQuestion;
}

export function defineNumeric(text: string, answer: string, solution: string): SeedQuestion {
  return { type: "numeric", text, answer, solution, tolerance: 0.05, penaltyMarks: 0 };
}

export function createChapter(chapter: string, questions: SeedQuestion[]): Question[] {
  const idPrefix = chapter.replace(/\W/g, "");
  return questions.map((question, index) =>
    createQuestion({ ...question, chapter, id: `${idPrefix}${index + 1}` }),
  );
}
