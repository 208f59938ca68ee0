import { pick } from "es-toolkit/object/pick";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type { TestContent } from "./onlineTest";

function getLockedFields(content: TestContent) {
  return {
    ...pick(content, ["opensAt", "closesAt", "durationMin", "negativeMark", "keyRelease"]),
    questions: content.questions.map((question) => ({
      ...pick(question, [
        "id",
        "type",
        "isMultipleCorrect",
        "marks",
        "penaltyMarks",
        "partialMarks",
      ]),
      optionCount: question.options?.length,
    })),
  };
}

/**
 * Whether `edited` differs from `published` only in keys, solutions and wording, which is all that
 * may change once an attempt exists. The window then moves only through `extendTestContract`.
 */
export function isCorrectionOnly(published: TestContent, edited: TestContent): boolean {
  return isEqual(getLockedFields(published), getLockedFields(edited));
}
