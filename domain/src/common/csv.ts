import Papa from "papaparse";

const BYTE_ORDER_MARK = "\uFEFF";

/**
 * Serializes `rows` for a spreadsheet. A string that would start a formula is escaped, and the
 * byte order mark makes Excel read the file as UTF-8.
 */
export function serializeCsv(rows: (string | number | null)[][]): string {
  // The library's default pattern misses a formula that contains a line break.
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ });
}
