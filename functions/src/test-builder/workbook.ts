import { AppError } from "@tarang/domain/common";
import type { Worksheet } from "@tarang/domain/test-builder";
import readXlsxFile from "read-excel-file/node";
import type { CallerContext } from "../core";

/** The digits that Excel shows. More would expose binary rounding, as in 0.30000000000000004. */
const SIGNIFICANT_DIGITS = 15;
const MAX_ROW_COUNT = 5000;
const MAX_COLUMN_COUNT = 100;

function formatCell(cell: unknown): string {
  if (typeof cell === "number") return String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)));
  if (typeof cell === "boolean") return cell ? "True" : "False";
  if (cell instanceof Date) return cell.toISOString().slice(0, "yyyy-MM-dd".length);
  return typeof cell === "string" ? cell : "";
}

export async function readWorkbook(
  _context: CallerContext,
  { bytes }: { bytes: Uint8Array },
): Promise<Worksheet[]> {
  const sheets = await readXlsxFile(Buffer.from(bytes)).catch((cause: unknown) => {
    throw new AppError("spreadsheetUnreadable", {}, { cause });
  });
  if (
    sheets.some(
      ({ data }) => data.length > MAX_ROW_COUNT || (data[0]?.length ?? 0) > MAX_COLUMN_COUNT,
    )
  ) {
    throw new AppError("spreadsheetUnreadable");
  }
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(formatCell)),
  }));
}
