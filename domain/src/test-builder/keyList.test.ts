import { createQuestion } from "../online-tests";
import { applyKeyList } from "./keyList";

const PICTURES = ["q1", "q2", "q3"].map((id) => createQuestion({ id, imageKey: id }));

const listAnswers = (text: string, areDigitsOptions = false, questions = PICTURES) =>
  applyKeyList(questions, text, areDigitsOptions).map(({ answer }) => answer);

test.each([
  "BCA",
  "b c a",
  "B, C, A",
  "BC A",
  "1-B 2-C 3-A",
  "1. B\n2. C\n3. A",
  "1B 2C 3A",
  "Q3: a, Q1: b, Q2: c",
  "1 (b) 2 (c) 3 (a)",
])("%j fills three questions", (text) => {
  expect(listAnswers(text)).toEqual(["B", "C", "A"]);
});

test("a key decides the kind of a picture question", () => {
  expect(applyKeyList(PICTURES, "1-AD 2--2.5 3-B", false)).toMatchObject([
    { isMultipleCorrect: true, answer: "AD" },
    { type: "numeric", answer: "-2.5" },
    { type: "mcq", isMultipleCorrect: false },
  ]);
});

test.each(["231", "1-2 2-3 3-1", "1.(2) 2.(3) 3.(1)"])(
  "%j names options when digits are options",
  (text) => {
    expect(listAnswers(text, true)).toEqual(["B", "C", "A"]);
  },
);

test("a shorter key fills the questions that have none", () => {
  const questions = PICTURES.with(0, { ...PICTURES[0], answer: "D" });

  expect(listAnswers("CA", false, questions)).toEqual(["D", "C", "A"]);
});

test.each([
  ["BC", "keyCountMismatch"],
  ["4-B", "keyNumberUnknown"],
  ["1-B 1-C", "keyNumberRepeated"],
  ["BCE", "keyUnreadable"],
])("%j is refused with %s", (text, code) => {
  expect(() => listAnswers(text)).toThrow(code);
});
