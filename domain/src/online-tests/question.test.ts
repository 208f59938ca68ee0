import { createQuestion, questionListSchema, questionSchema, toggleOption } from "./question";

const QUESTION = createQuestion({ id: "q1", text: "Which?", answer: "B" });

test("a figure with blank options is a complete question", () => {
  expect(questionSchema.safeParse({ ...QUESTION, text: "", imageKey: "figure" }).success).toBe(
    true,
  );
});

test.each([
  ["neither text nor figure", { text: " " }, "questionEmpty"],
  ["one option", { options: ["Only"], answer: "A" }, "optionsInvalid"],
  ["no key", { answer: "" }, "answerKeyInvalid"],
  ["a key beyond its options", { answer: "E" }, "answerKeyInvalid"],
  ["two keys for a single-correct question", { answer: "AB" }, "answerKeyInvalid"],
  ["an invalid alternative", { alternativeAnswers: ["7"] }, "answerKeyInvalid"],
  [
    "a reversed range",
    { type: "numeric", options: null, answer: "3", rangeEnd: "2" },
    "answerRangeInvalid",
  ],
])("a question with %s is refused", (_description, fields, code) => {
  const { error } = questionSchema.safeParse({ ...QUESTION, ...fields });

  expect(error.issues.map(({ message }) => message)).toEqual([code]);
});

test("a paper with a repeated question id is refused", () => {
  expect(questionListSchema.safeParse([QUESTION, QUESTION]).success).toBe(false);
});

test.each([
  ["B", "A", false, "A"],
  ["B", "B", false, ""],
  ["BD", "A", true, "ABD"],
  ["ABD", "B", true, "AD"],
])(
  "in the answer %s, toggling %s (multiple-correct: %s) gives %j",
  (value, letter, isMultiple, expected) => {
    expect(toggleOption(value, letter, isMultiple)).toBe(expected);
  },
);
