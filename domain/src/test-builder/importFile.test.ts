import { createImportTemplate, readQuestionFile } from "./importFile";
import { readQuestionCsv, readQuestionWorkbook } from "./questionTable";

const SHEET = "Question,Option A,Option B,Answer\nUnit of force?,joule,newton,B\nFind g.,,,9.8";

const listErrors = (text: string) =>
  readQuestionCsv(text).errors.map(({ line, code }) => [line, code]);
const readFile = (name: string, bytes: Uint8Array) => readQuestionFile({ name, bytes }, jest.fn());

test("the template imports as one question of each kind", async () => {
  expect(await readFile("paper.CSV", Buffer.from(createImportTemplate()))).toMatchObject({
    questions: [
      { answer: "B", chapter: "Laws of motion", penaltyMarks: 1 },
      { answer: "AC", isMultipleCorrect: true },
      { type: "numeric", answer: "19.6", tolerance: 0.1 },
    ],
    errors: [],
  });
});

test.each([
  ["Windows line ends", SHEET.replaceAll("\n", "\r\n")],
  ["a byte order mark", `\uFEFF${SHEET}`],
  ["semicolons", SHEET.replaceAll(",", ";")],
  ["tabs", SHEET.replaceAll(",", "\t")],
  ["other header names", SHEET.replace(/.*/, "QUESTION,choice_1,Choice 2,Correct answer")],
  ["empty rows", SHEET.replaceAll("\n", "\n,,,\n\n")],
  ["a total row", `${SHEET}\nTotal,,,`],
  ["a title row", `Mechanics, unit test\n\n${SHEET.replaceAll(",", ";")}`],
  ["an option's text as the key", SHEET.replace(",B\n", ",newton\n")],
])("a sheet with %s reads alike", (_description, text) => {
  expect(readQuestionCsv(text)).toMatchObject({
    questions: readQuestionCsv(SHEET).questions,
    errors: [],
  });
});

test.each([
  ["no header", "Unit of force?,joule,newton,B", [1, "missingHeader"]],
  ["no answer column", "Question,A,B\nUnit?,x,y", [2, "missingAnswer"]],
  ["an unknown column", "Question,Answer,Level\nFind g.,9.8,easy", [1, "unusedColumn"]],
  ["two answer columns", "Question,Answer,Key\nFind g.,9.8,10", [1, "repeatedColumn"]],
  ["an unquoted comma", "Question,Answer\nFind g, in SI.,9.8", [2, "extraCells"]],
  ["an unclosed quote", `${SHEET}\n"Find x,,,1\nFind y,,,2`, [4, "unclosedQuote"]],
  ["a decimal comma", "Question;Answer;Marks\nFind g.;9.8;1,5", [2, "unreadableNumber"]],
  ["a figure's file name", "Question,Answer,Image\nFind g.,9.8,a.png", [2, "figureNotImported"]],
])("a sheet with %s is reported with its row", (_description, text, expected) => {
  expect(listErrors(text)).toEqual([expected]);
});

test("a workbook's other sheets are reported", () => {
  const rows = SHEET.split("\n").map((line) => line.split(","));

  expect(
    readQuestionWorkbook([
      { name: "Notes", rows: [["Hello"]] },
      { name: "Paper", rows },
    ]),
  ).toMatchObject({
    questions: [{ answer: "B" }, { answer: "9.8" }],
    errors: [{ code: "unreadSheet", excerpt: "Notes" }],
  });
});

test("a file in another encoding is refused with that cause", async () => {
  await expect(readFile("paper.txt", Buffer.from("1. 30° is", "latin1"))).rejects.toMatchObject({
    code: "importNotUtf8",
  });
});

test("a Word file is refused", async () => {
  await expect(readFile("paper.docx", Buffer.from("PK"))).rejects.toMatchObject({
    code: "importTypeUnsupported",
  });
});
