import { isCorrectionOnly } from "./editing";
import type { TestContent } from "./onlineTest";
import { createQuestion } from "./question";

const QUESTION = createQuestion({ id: "q1", text: "Which?", answer: "B" });
const PUBLISHED: TestContent = {
  title: "Weekly test",
  instructions: "",
  opensAt: new Date(1000),
  closesAt: new Date(2000),
  durationMin: 30,
  negativeMark: 0.25,
  keyRelease: "onClose",
  questions: [QUESTION],
};

function editQuestion(fields: object): TestContent {
  return { ...PUBLISHED, questions: [{ ...QUESTION, ...fields }] };
}

test.each([{ answer: "C" }, { text: "Which one?" }, { solution: "By symmetry." }])(
  "changing a question's %j is a correction",
  (fields) => {
    expect(isCorrectionOnly(PUBLISHED, editQuestion(fields))).toBe(true);
  },
);

test.each([
  { marks: 3 },
  { penaltyMarks: 2 },
  { partialMarks: 1 },
  { isMultipleCorrect: true },
  { options: ["x", "y"] },
])("changing a question's %j is no correction", (fields) => {
  expect(isCorrectionOnly(PUBLISHED, editQuestion(fields))).toBe(false);
});

test.each([{ negativeMark: 0 }, { durationMin: 60 }, { closesAt: new Date(3000) }])(
  "changing the test's %j is no correction",
  (fields) => {
    expect(isCorrectionOnly(PUBLISHED, { ...PUBLISHED, ...fields })).toBe(false);
  },
);
