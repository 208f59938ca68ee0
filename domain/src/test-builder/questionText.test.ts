import fc from "fast-check";
import { parseQuestionText } from "..";
import { readQuestionText } from "./questionText";

const PAPER = "1. Unit of force?\n(A) joule\n(B) newton\nAnswer: B\n\n2. Find g.\nAnswer: 9.8";

const parseFirst = (text: string) => parseQuestionText(text).questions[0];
const listErrors = (text: string) =>
  parseQuestionText(text).errors.map(({ line, code }) => [line, code]);

test("numbered questions are read with their options and keys", () => {
  expect(parseQuestionText(PAPER)).toMatchObject({
    questions: [
      { type: "mcq", text: "Unit of force?", options: ["joule", "newton"], answer: "B", marks: 4 },
      { type: "numeric", text: "Find g.", answer: "9.8" },
    ],
    errors: [],
  });
});

test.each([
  ["Windows line ends", PAPER.replaceAll("\n", "\r\n")],
  ["old Mac line ends", PAPER.replaceAll("\n", "\r")],
  ["a byte order mark", `\uFEFF${PAPER}`],
  ["a title", `Unit test 1\nTime: 1 hour\n\n${PAPER}`],
  ["blank lines everywhere", PAPER.replaceAll("\n", "\n\n")],
  ["no blank lines", PAPER.replaceAll("\n\n", "\n")],
  ["Q before each number", PAPER.replace(/^(\d)\./gm, "Q$1.")],
  ["a key label on each question", PAPER.replaceAll("Answer", "Answer key")],
  ["no-break spaces", PAPER.replaceAll(" ", "\u00A0")],
  ["a word processor's line breaks", PAPER.replaceAll("\n", "\u2028")],
  ["invisible marks", PAPER.replaceAll("\n", "\u200B\n\u200E")],
  ["Markdown's bold", PAPER.replace(/^(\d\..*|Answer:)/gm, "**$1**")],
  ["WhatsApp's bold", PAPER.replace(/^Answer.*/gm, "*$&*")],
  ["no colon before each key", PAPER.replaceAll("Answer:", "Ans")],
  ["a code fence", ["```text", PAPER, "```"].join("\n")],
  ["Hindi labels", PAPER.replaceAll("Answer", "उत्तर")],
  ["its options on one line", PAPER.replace("joule\n", "joule ")],
  ["its keys at the end", `${PAPER.replace(/Answer.*/g, "")}\nAnswer key\n1-B 2-9.8`],
])("a paper with %s reads alike", (_description, text) => {
  expect(parseQuestionText(text)).toEqual(parseQuestionText(PAPER));
});

test.each([
  ["[A]", "[B]", "Answer: B"],
  ["A.", "B.", "ANSWER: b"],
  ["a)", "b)", "Ans. (b)"],
  ["(1)", "(2)", "Answer: 2"],
  ["1)", "2)", "Ans: (2)"],
  ["(A)", "(B)", "Correct answer - (B) newton"],
])("options %s %s are read with %s", (first, second, answerLine) => {
  expect(parseFirst(`1. Unit?\n${first} joule\n${second} newton\n${answerLine}`)).toMatchObject({
    options: ["joule", "newton"],
    answer: "B",
  });
});

test.each([
  ["-2.5", { answer: "-2.5" }],
  ["45.8 ± 0.2", { answer: "45.8", tolerance: 0.2 }],
  ["2.3 to 2.4", { answer: "2.3", rangeEnd: "2.4" }],
  ["2 or 3", { answer: "2", alternativeAnswers: ["3"] }],
  ["$3 \\times 10^{8}$", { answer: "300000000" }],
])("the numeric key %s is read", (key, expected) => {
  expect(parseFirst(`1. Find x.\nAnswer: ${key}`)).toMatchObject(expected);
});

test("cells that were copied from a spreadsheet are read as a table", () => {
  const cells = "Question\tA\tB\tAnswer\nUnit of force?\tjoule\tnewton\tB\nFind g.\t\t\t9.8";

  expect(parseQuestionText(cells)).toEqual(parseQuestionText(PAPER));
});

test("an instruction that starts with “Answer” stays in the wording", () => {
  expect(parseFirst("1. Find g.\nAnswer in m/s²\nAnswer: 9.8").text).toBe(
    "Find g.\nAnswer in m/s²",
  );
});

test.each(["*Take c = 3*10^8", "*Take c = 3 * 10^8", "*Use m*(v + u)"])(
  "the footnote %s keeps its multiplication sign",
  (footnote) => {
    expect(parseFirst(`1. Find x.\n${footnote}\nAnswer: 2`).text).toBe(`Find x.\n${footnote}`);
  },
);

test("a key of several letters makes a multiple-correct question", () => {
  expect(parseFirst("1. Vectors?\n(A) v\n(B) m\n(C) F\nAnswer: C, A")).toMatchObject({
    isMultipleCorrect: true,
    answer: "AC",
  });
});

test("the wording makes a multiple-correct question although its key is one letter", () => {
  expect(parseFirst("1. Which is(are) true?\n(A) x\n(B) y\nAnswer: A").isMultipleCorrect).toBe(
    true,
  );
});

test.each(["(1) mass\n(2) time", "1. mass\n2. time", "(a) mass\n(b) time"])(
  "the list %j before the options stays in the wording",
  (list) => {
    expect(parseFirst(`1. Match:\n${list}\n(A) x\n(B) y\nAnswer: A`).text).toBe(`Match:\n${list}`);
  },
);

test("an option that names other options is not split", () => {
  expect(parseFirst("1. Pick\n(A) not (B) or (C)\n(B) y\n(C) z\nAnswer: A").options[0]).toBe(
    "not (B) or (C)",
  );
});

test("a solution with numbered steps stays with its question", () => {
  const text =
    "1. Find v.\nAnswer: 2\nChapter: Waves\nSolution: Steps\n1. Add\n2. Divide\n\n2. Find g.\nAnswer: 9.8";

  expect(parseQuestionText(text).questions).toMatchObject([
    { chapter: "Waves", solution: "Steps\n1. Add\n2. Divide" },
    { answer: "9.8" },
  ]);
});

test("Aiken questions need no numbers", () => {
  const text = "A.C. means\nA) x\nB) y\nANSWER: A\n\nD.C. means\nA)x\nB)y\nANSWER: B";

  expect(parseQuestionText(text).questions.map(({ answer }) => answer)).toEqual(["A", "B"]);
});

test.each([
  ["one option", "1. Unit?\n(A) joule\nAnswer: A", [3, "tooFewOptions"]],
  ["a skipped option", "1. Unit?\n(A) x\n(B) y\n(D) z\nAnswer: A", [4, "optionsOutOfOrder"]],
  ["a key past the options", "1. Unit?\n(A) x\n(B) y\nAnswer: C", [4, "unreadableAnswer"]],
  ["an ambiguous number", "1. Find x.\nAnswer: 1,5", [2, "unreadableAnswer"]],
  [
    "a key that is a label and another option's text",
    "1. x?\n(1) 2\n(2) 4\nAnswer: 2",
    [4, "unreadableAnswer"],
  ],
  ["no key", `1. Unit?\n(A) x\n(B) y\n\n2. Find g.\nAnswer: 9.8`, [5, "missingAnswer"]],
  ["an option without a question", "A) joule", [1, "optionWithoutQuestion"]],
  ["a second key", `${PAPER}\nAnswer: 10`, [8, "answerWithoutQuestion"]],
  ["text between questions", PAPER.replace("\n\n", "\nSection B\n"), [5, "strayText"]],
  ["a question that is too long", `1. ${"x".repeat(5001)}\nAnswer: 1`, [1, "overLimit"]],
])("%s is reported with its line", (_description, text, expected) => {
  expect(listErrors(text)).toEqual([expected]);
});

test("a question without a key is kept for the review, with no guessed answer", () => {
  expect(readQuestionText("1. Unit?\n(A) x\n(B) y").questions).toMatchObject([{ answer: "" }]);
});

test("any text that is not blank gives a question or an error", () => {
  const fragments = [
    "1. ",
    "2. ",
    "(A) ",
    "(B) ",
    "a) ",
    "(1) ",
    "Answer: ",
    "Answers",
    "Solution: ",
    "Chapter: ",
    "B",
    "7",
    "x ",
    "\n",
    "\n\n",
  ];
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...fragments), maxLength: 30, size: "max" }),
      (text) => {
        fc.pre(text.trim() !== "");
        const { questions, errors } = parseQuestionText(text);

        expect(questions.length + errors.length).toBeGreaterThan(0);
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});
