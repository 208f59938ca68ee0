import { dropRightWhile } from "es-toolkit/array/dropRightWhile";
import Papa from "papaparse";
import { parseNumericAnswer, type Question } from "../online-tests";
import type { Worksheet } from "./contracts";
import { addError, addQuestion, normalizeText, type ImportResult } from "./importResult";
import { findHeader, MAX_HEADER_ROW_COUNT, type ColumnName, type Header } from "./tableColumns";

const DELIMITERS = [",", ";", "\t", "|"];
const NUMBER_COLUMNS = ["marks", "penaltyMarks", "tolerance"] as const;
const TOTAL_PATTERN = /^(?:total(?: marks)?|कुल(?: अंक)?):?$/i;

const joinCells = (cells: string[]) => cells.filter(Boolean).join(" ");

function addRow(result: ImportResult, header: Header, cells: string[], line: number): void {
  const getCell = (name: ColumnName) => cells[header.columnIndexes[name] ?? -1] ?? "";
  const text = getCell("question");
  const options = dropRightWhile(
    header.optionIndexes.map((index) => cells[index] ?? ""),
    (option) => option === "",
  );
  const extraText = joinCells(cells.slice(header.cells.length));
  if (extraText) return addError(result, "extraCells", line, extraText);
  if (text === "")
    return addError(
      result,
      options.length > 0 ? "optionWithoutQuestion" : "strayText",
      line,
      joinCells(cells),
    );
  const isTotalRow = TOTAL_PATTERN.test(text) && getCell("answer") === "";
  if (isTotalRow || joinCells(cells) === joinCells(header.cells)) return;

  const fields: Partial<Question> = {
    chapter: getCell("chapter") || null,
    solution: getCell("solution"),
  };
  if (/multi(?!ple.?choice)|msq/i.test(getCell("kind"))) fields.isMultipleCorrect = true;
  for (const name of NUMBER_COLUMNS.filter((column) => getCell(column) !== "")) {
    const value = parseNumericAnswer(getCell(name));
    if (value === null) return addError(result, "unreadableNumber", line, getCell(name));
    // Sheets state a penalty as either 1 or −1.
    fields[name] = name === "penaltyMarks" ? Math.abs(Number(value)) : Number(value);
    result.hasOwnMarks ||= name !== "tolerance";
  }
  const questionId = addQuestion(result, {
    line,
    fields: { ...fields, text },
    options,
    areDigitsOptions: header.areDigitsOptions,
    answerText: getCell("answer"),
    answerLine: line,
  });
  if (questionId && getCell("figure"))
    addError(result, "figureNotImported", line, getCell("figure"), questionId);
}

function readQuestionRows(rawRows: string[][]): ImportResult {
  const rows = rawRows.map((cells) => cells.map((cell) => normalizeText(cell).trim()));
  const result: ImportResult = { heading: "", questions: [], errors: [], hasOwnMarks: false };
  const header = findHeader(rows);
  if (!header) {
    addError(result, "missingHeader", 1, joinCells(rows[0] ?? []));
    return result;
  }
  const headerLine = header.rowIndex + 1;
  const dataRows = rows.slice(headerLine);
  const [repeatedIndex] = header.repeatedIndexes;
  if (repeatedIndex !== undefined) {
    addError(result, "repeatedColumn", headerLine, header.cells[repeatedIndex] ?? "");
    return result;
  }
  result.heading = joinCells(rows.slice(0, header.rowIndex).flat());
  for (const index of header.unusedIndexes) {
    const firstValue = dataRows.find((cells) => cells[index])?.[index];
    if (firstValue) addError(result, "unusedColumn", headerLine, header.cells[index] || firstValue);
  }
  dataRows.forEach((cells, index) => {
    if (cells.some(Boolean)) addRow(result, header, cells, headerLine + index + 1);
  });
  return result;
}

/** The delimiter that gives `text` a header. A title row misleads the library's own guess. */
export function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    findHeader(Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_COUNT }).data),
  );
}

export function readQuestionCsv(source: string): ImportResult {
  const text = normalizeText(source);
  const delimiter = findDelimiter(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: delimiter ?? "," });
  // A misplaced quote joins rows, so nothing from it onwards can be trusted.
  const brokenRowIndex = delimiter ? errors.find(({ type }) => type === "Quotes")?.row : undefined;
  const result = readQuestionRows(data.slice(0, brokenRowIndex));
  if (brokenRowIndex !== undefined) {
    addError(result, "unclosedQuote", brokenRowIndex + 1, joinCells(data[brokenRowIndex] ?? []));
  }
  return result;
}

/** Reads the first sheet that has a header, and reports each other sheet that has content. */
export function readQuestionWorkbook(sheets: Worksheet[]): ImportResult {
  const sheet = sheets.find(({ rows }) => findHeader(rows)) ?? sheets[0];
  const result = readQuestionRows(sheet?.rows ?? []);
  for (const other of sheets) {
    if (other !== sheet && other.rows.length > 0) addError(result, "unreadSheet", 1, other.name);
  }
  return result;
}
