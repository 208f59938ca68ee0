import fc from "fast-check";
import { applyMarkingPreset } from "./marking";
import { createQuestion } from "./question";
import { gradeAnswers, scoreAnswer } from "./scoring";

const SINGLE = createQuestion({ id: "single", answer: "B", chapter: "Waves" });
const MULTIPLE = createQuestion({ id: "multiple", isMultipleCorrect: true, answer: "ACD" });
const NUMERIC = createQuestion({ id: "numeric", type: "numeric", answer: "45.8", tolerance: 0.2 });

test.each([
  ["B", 4],
  ["A", -1],
  ["", 0],
  ["AB", 0],
  ["Z", 0],
  ["BZ", 0],
])("the single-correct answer %j scores %d", (value, marks) => {
  expect(scoreAnswer(SINGLE, value, 0.25).marks).toBe(marks);
});

test.each([
  ["46", "correct"],
  ["45.6", "correct"],
  ["46.01", "wrong"],
  ["4.58e1", "correct"],
  ["45,8", "skipped"],
])("against 45.8 ± 0.2, %s is %s", (value, outcome) => {
  expect(scoreAnswer(NUMERIC, value, 0.25).outcome).toBe(outcome);
});

test.each([
  ["2.3", "correct"],
  ["2.4", "correct"],
  ["2.41", "wrong"],
  ["2.29", "wrong"],
  ["-7", "correct"],
])("against 2.3 to 2.4 or −7, %s is %s", (value, outcome) => {
  const question = {
    ...NUMERIC,
    answer: "2.3",
    rangeEnd: "2.4",
    tolerance: null,
    alternativeAnswers: ["-7"],
  };

  expect(scoreAnswer(question, value, 0.25).outcome).toBe(outcome);
});

test.each([
  [SINGLE, "B", 3],
  [SINGLE, "A", -1],
  [NUMERIC, "46", 4],
  [NUMERIC, "1", 0],
  [MULTIPLE, "ACD", 4],
  [MULTIPLE, "AD", 2],
  [MULTIPLE, "C", 1],
  [MULTIPLE, "AB", -2],
  [MULTIPLE, "ABCD", -2],
])("JEE Advanced marking, case %#", (question, value, marks) => {
  expect(scoreAnswer(applyMarkingPreset(question, "jeeAdvanced"), value, 0.25).marks).toBe(marks);
});

test.each(["jeeMain", "neet"] as const)("%s marking gives +4 and −1", (preset) => {
  const question = applyMarkingPreset({ ...SINGLE, marks: 2 }, preset);

  expect(["B", "A"].map((value) => scoreAnswer(question, value, 0).marks)).toEqual([4, -1]);
});

test("a key without a tolerance accepts only its exact value", () => {
  expect(scoreAnswer({ ...NUMERIC, tolerance: null }, "45.800001", 0).outcome).toBe("wrong");
});

test("partial marks never exceed the question's marks", () => {
  expect(scoreAnswer({ ...MULTIPLE, partialMarks: 3 }, "AC", 0).marks).toBe(4);
});

test("a penalty keeps its fraction of a mark", () => {
  expect(scoreAnswer({ ...SINGLE, marks: 1 }, "A", 0.25).marks).toBe(-0.25);
});

test("a correct subset is wrong without partial marks", () => {
  expect(scoreAnswer(MULTIPLE, "AC", 0.25).marks).toBe(-1);
});

test("a dropped question gives full marks to a blank answer", () => {
  expect(scoreAnswer({ ...SINGLE, isDropped: true }, "", 0.25).marks).toBe(4);
});

test("a negativeMark of one third deducts exactly 1 of 3 marks", () => {
  expect(scoreAnswer({ ...SINGLE, marks: 3 }, "A", 1 / 3).marks).toBe(-1);
});

test("fractional marks add up exactly", () => {
  const questions = [0.1, 0.2].map((marks, index) => ({ ...SINGLE, id: `q${index}`, marks }));
  const answers = questions.map(({ id }) => ({ questionId: id, value: "B" }));

  expect(gradeAnswers(questions, answers, 0).score).toBe(0.3);
});

test("chapter scores leave out questions without a chapter", () => {
  const { chapterScores } = gradeAnswers(
    [SINGLE, NUMERIC],
    [{ questionId: "single", value: "B" }],
    0,
  );

  expect(chapterScores).toEqual([
    { chapter: "Waves", score: 4, maxScore: 4, questionCount: 1, correctCount: 1 },
  ]);
});

test("a chapter's score adds up its correct and wrong answers", () => {
  const questions = [SINGLE, { ...SINGLE, id: "second" }];
  const answers = [
    { questionId: "single", value: "B" },
    { questionId: "second", value: "A" },
  ];

  expect(gradeAnswers(questions, answers, 0.25).chapterScores).toEqual([
    { chapter: "Waves", score: 3, maxScore: 8, questionCount: 2, correctCount: 1 },
  ]);
});

test("chapter scores leave out dropped questions", () => {
  expect(gradeAnswers([{ ...SINGLE, isDropped: true }], [], 0).chapterScores).toEqual([]);
});

test("the score is 4 per correct answer less 1 per wrong one, for any answers", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom("A", "B", "C", "")), (values) => {
      const questions = values.map((_value, index) => ({ ...SINGLE, id: `q${index}` }));
      const answers = values.map((value, index) => ({ questionId: `q${index}`, value }));
      const { score, counts } = gradeAnswers(questions, answers, 0.25);
      expect(score).toBe(4 * counts.correct - counts.wrong);
    }),
    { seed: 20270110 },
  );
});
