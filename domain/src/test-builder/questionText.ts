import { attempt } from "es-toolkit/util/attempt";
import { addError, addQuestion, normalizeText, type ImportResult } from "./importResult";
import { applyKeyList } from "./keyList";
import { findDelimiter, readQuestionCsv } from "./questionTable";
import { splitBlocks, type Block } from "./textBlocks";
import { joinLines, parseLines, type Line } from "./textLines";
import { parseQuestionBody } from "./textOptions";

const KEY_SECTION_PATTERN = /^(?:answers|answer\s?key|उत्तरमाला)\s?(?::|$)/i;

/** A label that occurs several times, or before any question, starts no closing section. */
function findKeyHeading(lines: Line[]): Line | undefined {
  const headings = lines.slice(1).filter(({ text }) => KEY_SECTION_PATTERN.test(text));
  return headings.length === 1 ? headings[0] : undefined;
}

function isPlainText(block?: Block): boolean {
  return block?.number === null && !block.hasOptions && !block.answer;
}

/** A missing key is reported where the next block starts, or at the end of the text. */
function addBlock(result: ImportResult, block: Block, endLineNumber: number): void {
  const { firstLine, answer } = block;
  const { text, options, areDigitsOptions, misplacedLine } = parseQuestionBody(block.body);
  if (text === "" || (block.number === null && firstLine.option && options.length === 0)) {
    if (block.hasOptions)
      addError(result, "optionWithoutQuestion", firstLine.number, firstLine.text);
    else if (!answer) addError(result, "strayText", firstLine.number, firstLine.text);
    if (answer) addError(result, "answerWithoutQuestion", answer.number, answer.text);
  } else if (isPlainText(block)) {
    addError(result, "strayText", firstLine.number, text);
  } else if (misplacedLine) {
    addError(result, "optionsOutOfOrder", misplacedLine.number, misplacedLine.text);
  } else {
    addQuestion(result, {
      line: firstLine.number,
      fields: { text, solution: joinLines(block.solution ?? []), chapter: block.chapter },
      options,
      areDigitsOptions,
      answerText: answer?.text ?? "",
      answerLine: answer?.number ?? endLineNumber,
    });
  }
}

/** Applies a closing "Answer key" section, unless a question was left out and the numbers shifted. */
function applyKeySection(
  result: ImportResult,
  heading: Line,
  lines: Line[],
  blocks: Block[],
): void {
  const text = joinLines(lines).replace(/^[^:\n]*:?/, "");
  const areDigitsOptions = blocks.some((block) => parseQuestionBody(block.body).areDigitsOptions);
  const numbers = blocks.flatMap(({ number }) => number ?? []);
  const isAligned =
    numbers.length === result.questions.length &&
    numbers.every((number, index) => number === index + 1);
  const [, questions] = attempt(() => applyKeyList(result.questions, text, areDigitsOptions));
  if (!questions || !isAligned) return addError(result, "unreadableAnswer", heading.number, text);
  const keyedIds = new Set<string | null>(
    questions.filter(({ answer }) => answer !== "").map(({ id }) => id),
  );
  result.questions = questions;
  result.errors = result.errors.filter(({ questionId }) => !keyedIds.has(questionId));
}

function readQuestionLines(text: string): ImportResult {
  const lines = parseLines(text);
  const keyHeading = findKeyHeading(lines);
  const questionLines = keyHeading ? lines.slice(0, lines.indexOf(keyHeading)) : lines;
  const blocks = splitBlocks(questionLines);
  const headingBlock = blocks.length > 1 && isPlainText(blocks[0]) ? blocks.shift() : undefined;
  const result: ImportResult = {
    heading: joinLines(headingBlock?.body ?? []),
    questions: [],
    errors: [],
    hasOwnMarks: false,
  };
  blocks.forEach((block, index) => {
    const endLine = blocks[index + 1]?.firstLine ?? questionLines.at(-1) ?? block.firstLine;
    addBlock(result, block, endLine.number);
  });
  if (keyHeading) applyKeySection(result, keyHeading, lines.slice(questionLines.length), blocks);
  return result;
}

/**
 * Reads numbered or Aiken questions, including those that still need a key. Cells that were copied
 * from a spreadsheet, or saved by it as text, are read as a table.
 */
export function readQuestionText(text: string): ImportResult {
  const result = readQuestionLines(text);
  const hasKeys = result.questions.some(({ answer }) => answer !== "");
  return !hasKeys && findDelimiter(normalizeText(text)) ? readQuestionCsv(text) : result;
}

/** Returns the questions of `text` that are complete, and an error with its line for each other one. */
export function parseQuestionText(text: string): Pick<ImportResult, "questions" | "errors"> {
  const { questions, errors } = readQuestionText(text);
  return { questions: questions.filter(({ answer }) => answer !== ""), errors };
}
