import { range } from "es-toolkit";
import { createQuestion } from "../online-tests";
import { changeQuestionKind, findQuestionProblems } from "./draft";
import { assertPaperFits, moveQuestion, removeOption } from "./questionList";

const QUESTION = createQuestion({
  id: "q1",
  text: "Vectors?",
  options: ["v", "m", "F"],
  isMultipleCorrect: true,
  answer: "AC",
});

test("removing an option keeps the key on the same options", () => {
  expect(removeOption(QUESTION, 1)).toMatchObject({ options: ["v", "F"], answer: "AB" });
});

test("removing a correct option removes it from the key", () => {
  expect(removeOption(QUESTION, 0).answer).toBe("B");
});

test("a key of two letters is cleared when the question becomes single-correct", () => {
  expect(changeQuestionKind(QUESTION, "singleCorrect")).toMatchObject({
    options: QUESTION.options,
    answer: "",
  });
});

test("an empty option is a problem", () => {
  expect(findQuestionProblems({ ...QUESTION, options: ["v", "", "F"] })).toEqual({
    options: "optionEmpty",
  });
});

test("options may be empty when the figure shows them", () => {
  expect(
    findQuestionProblems(createQuestion({ id: "q1", imageKey: "file1", answer: "A" })),
  ).toEqual({});
});

test("a question moves to the given index", () => {
  const questions = ["a", "b", "c"].map((id) => createQuestion({ id }));

  expect(moveQuestion(questions, questions[0], 2).map(({ id }) => id)).toEqual(["b", "c", "a"]);
});

test("a 201st question does not fit", () => {
  expect(() => assertPaperFits(range(201).map(() => QUESTION))).toThrow("tooManyQuestions");
});
