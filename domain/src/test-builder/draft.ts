import { omit } from "es-toolkit/object/omit";
import { pick } from "es-toolkit/object/pick";
import { DateTime } from "luxon";
import { z } from "zod";
import { defineCollection, type ErrorCode } from "../common";
import {
  applyMarkingPreset,
  createQuestion,
  getQuestionKind,
  listImageKeys,
  questionFieldsSchema,
  questionSchema,
  testSettingsSchema,
  type MarkingPresetName,
  type OnlineTest,
  type Question,
  type QuestionKind,
  type TestSettings,
} from "../online-tests";

/** The settings of an unpublished test. Only the owning teacher reads and writes it. */
export interface TestDraft extends TestSettings {
  id: string;
  batchId: string;
  teacherId: string;
  /** The marking of added questions. Null gives 4 marks and the test's `negativeMark`. */
  markingPreset: MarkingPresetName | null;
  questionCount: number;
  /** The figures of the questions, which keeps their files from being removed. */
  imageKeys: string[];
  updatedAt: Date;
}

export const testDrafts = defineCollection<TestDraft>("testDrafts");

/** A draft's questions, under the draft's id. They are separate so that a list of drafts is small. */
export interface TestDraftPaper {
  id: string;
  teacherId: string;
  /** A `Question[]` as JSON, because rules can bound a string but not the items of a list. */
  questionsJson: string;
}

export const testDraftPapers = defineCollection<TestDraftPaper>("testDraftPapers");

/** A test as the editor holds it. Its title, window and questions may be unfinished. */
export interface DraftContent extends Omit<TestDraft, "questionCount" | "imageKeys" | "updatedAt"> {
  questions: Question[];
}

const DEFAULT_OPENING_HOUR = 18;

export function createDraftContent(
  owner: Pick<TestDraft, "id" | "batchId" | "teacherId">,
  now: Date,
): DraftContent {
  const opensAt = DateTime.fromJSDate(now).plus({ days: 1 }).set({ hour: DEFAULT_OPENING_HOUR });
  return {
    ...owner,
    title: "",
    instructions: "",
    opensAt: opensAt.startOf("hour").toJSDate(),
    closesAt: opensAt.startOf("hour").plus({ hours: 3 }).toJSDate(),
    durationMin: 60,
    negativeMark: 0.25,
    keyRelease: "onClose",
    markingPreset: null,
    questions: [],
  };
}

export function toDraftDocuments(content: DraftContent, updatedAt: Date) {
  const { id, teacherId, questions } = content;
  const draft: TestDraft = {
    ...omit(content, ["questions"]),
    questionCount: questions.length,
    imageKeys: listImageKeys(questions),
    updatedAt,
  };
  const paper: TestDraftPaper = { id, teacherId, questionsJson: JSON.stringify(questions) };
  return { draft, paper };
}

export function fromDraftDocuments(draft: TestDraft, paper: TestDraftPaper): DraftContent {
  return {
    ...omit(draft, ["questionCount", "imageKeys", "updatedAt"]),
    questions: z.array(questionFieldsSchema).parse(JSON.parse(paper.questionsJson)),
  };
}

export function fromPublishedTest(test: OnlineTest, questions: Question[]): DraftContent {
  return {
    ...pick(test, ["id", "batchId", "teacherId", ...testSettingsSchema.keyof().options]),
    markingPreset: null,
    questions,
  };
}

/** Gives `question` the marking of `preset`, if the test has one. */
export function applyDraftMarking(question: Question, preset: MarkingPresetName | null): Question {
  return preset === null ? question : applyMarkingPreset(question, preset);
}

/** Gives the marking of `preset` to each of `edited` whose kind differs from its kind in `previous`. */
export function applyMarkingToChangedKinds(
  previous: Question[],
  edited: Question[],
  preset: MarkingPresetName | null,
): Question[] {
  const previousKinds = new Map(
    previous.map((question) => [question.id, getQuestionKind(question)]),
  );
  return edited.map((question) =>
    getQuestionKind(question) === previousKinds.get(question.id)
      ? question
      : applyDraftMarking(question, preset),
  );
}

/** The questions for a copy of a test, in which a dropped question counts again. */
export function copyQuestions(questions: Question[]): Question[] {
  return questions.map((question) => ({ ...question, isDropped: false }));
}

/** Keeps the wording. The key is cleared unless it is also valid for `kind`. */
export function changeQuestionKind(question: Question, kind: QuestionKind): Question {
  const type = kind === "numeric" ? "numeric" : "mcq";
  const isKeyKept =
    type === question.type && (kind !== "singleCorrect" || question.answer.length < 2);
  return createQuestion({
    ...pick(question, ["id", "text", "imageKey", "chapter", "solution", "marks", "penaltyMarks"]),
    ...(type === question.type && { options: question.options }),
    type,
    isMultipleCorrect: kind === "multipleCorrect",
    answer: isKeyKept ? question.answer : "",
  });
}

export type QuestionProblems = Partial<Record<keyof Question, ErrorCode>>;

/** What keeps `question` from being published, by field. */
export function findQuestionProblems(question: Question): QuestionProblems {
  const issues = questionSchema.safeParse(question).error?.issues ?? [];
  const hasEmptyOption =
    question.imageKey === null && question.options?.some((text) => !text.trim());
  return {
    ...(hasEmptyOption && { options: "optionEmpty" }),
    ...Object.fromEntries(
      issues.map(({ path, code, message }) => [
        String(path[0]),
        code === "custom" ? message : "invalidInput",
      ]),
    ),
  };
}

export function isQuestionComplete(question: Question): boolean {
  return Object.keys(findQuestionProblems(question)).length === 0;
}

/** What keeps `settings` from being published. With a null `now`, a past window is accepted. */
export function findSettingsProblems({ title, opensAt, closesAt }: TestSettings, now: Date | null) {
  const problems: Partial<Record<"title" | "closesAt", ErrorCode>> = {};
  if (title.trim() === "") problems.title = "testTitleEmpty";
  if (now !== null && closesAt <= now) problems.closesAt = "closingTimePassed";
  if (closesAt <= opensAt) problems.closesAt = "closesBeforeOpening";
  return problems;
}
