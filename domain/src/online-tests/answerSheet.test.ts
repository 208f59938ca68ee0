import {
  countChangedAnswers,
  getPaletteState,
  listAnswers,
  mergeEntries,
  parseSheetEntries,
} from "./answerSheet";
import { createQuestion } from "./question";

function buildEntry(value: string, revision: number, isFlagged = false) {
  return { questionId: "q1", value, revision, isFlagged };
}

test("the later revision wins from either side", () => {
  const [earlier, later] = [buildEntry("A", 1), buildEntry("B", 2)];

  expect([mergeEntries([earlier], [later]), mergeEntries([later], [earlier])]).toEqual([
    [later],
    [later],
  ]);
});

test("the stored answer wins against one of the same revision", () => {
  expect(mergeEntries([buildEntry("A", 1)], [buildEntry("B", 1)])).toMatchObject([{ value: "A" }]);
});

test("an outdated answer is not a changed answer", () => {
  expect(countChangedAnswers([buildEntry("A", 2)], [buildEntry("B", 1)])).toBe(0);
});

test("a cleared answer is not listed", () => {
  expect(listAnswers([createQuestion({ id: "q1" })], [buildEntry("", 2)])).toEqual([]);
});

test("a sheet whose JSON is not a list of entries counts as blank", () => {
  expect(parseSheetEntries({ entriesJson: '[{"questionId":"q1","value":7}]' })).toEqual([]);
});

test("a visit or a flag is not a changed answer", () => {
  expect(countChangedAnswers([], [buildEntry("", 2, true)])).toBe(0);
});

test("a cleared answer is a changed answer", () => {
  expect(countChangedAnswers([buildEntry("A", 1)], [buildEntry("", 2)])).toBe(1);
});

test.each([
  [undefined, "notVisited"],
  [buildEntry("", 0), "notAnswered"],
  [buildEntry("1,5", 1), "notAnswered"],
  [buildEntry("1.5", 1), "answered"],
  [buildEntry("", 1, true), "flagged"],
  [buildEntry("1.5", 1, true), "answeredAndFlagged"],
])("the palette shows %j as %s", (entry, state) => {
  expect(getPaletteState(createQuestion({ id: "q1", type: "numeric" }), entry)).toBe(state);
});
