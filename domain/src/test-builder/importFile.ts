import { AppError, serializeCsv } from "../common";
import type { Worksheet } from "./contracts";
import type { ImportResult } from "./importResult";
import { readQuestionCsv, readQuestionWorkbook } from "./questionTable";
import { readQuestionText } from "./questionText";

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError("importNotUtf8", {}, { cause });
  }
}

/** Reads a .txt, .csv, .tsv or .xlsx file. `readWorkbook` unpacks the last of these. */
export async function readQuestionFile(
  { name, bytes }: { name: string; bytes: Uint8Array },
  readWorkbook: (bytes: Uint8Array) => Promise<Worksheet[]>,
): Promise<ImportResult> {
  if (/\.txt$/i.test(name)) return readQuestionText(decodeText(bytes));
  if (/\.[ct]sv$/i.test(name)) return readQuestionCsv(decodeText(bytes));
  if (/\.xlsx$/i.test(name)) return readQuestionWorkbook(await readWorkbook(bytes));
  throw new AppError("importTypeUnsupported");
}

/** A sheet with one question of each kind. */
export function createImportTemplate(): string {
  const optionTitles = ["Option A", "Option B", "Option C", "Option D"];
  return serializeCsv([
    [
      "Question",
      ...optionTitles,
      "Answer",
      "Tolerance",
      "Marks",
      "Negative marks",
      "Chapter",
      "Solution",
    ],
    [
      "What is the SI unit of force?",
      "joule",
      "newton",
      "watt",
      "pascal",
      "B",
      null,
      4,
      1,
      "Laws of motion",
      "From $F = ma$.",
    ],
    [
      "Which of these are vectors?",
      "velocity",
      "speed",
      "torque",
      "work",
      "AC",
      null,
      4,
      2,
      "Motion in a plane",
      null,
    ],
    [
      "A stone falls from rest for 2 s. Find its speed in m/s.",
      null,
      null,
      null,
      null,
      19.6,
      0.1,
      4,
      0,
      "Motion in a straight line",
      "$v = gt$",
    ],
  ]);
}
