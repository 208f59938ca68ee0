// The app and the PDF page exchange these messages as JSON text.

/** The page reads a PDF in parts of at most this size, and only the parts that it shows. */
export const MAX_PART_BYTES = 256 * 1024;

export type PdfFailure = "password" | "damaged";

export type AppMessage =
  | { type: "open"; sizeBytes: number; pageNumber: number }
  | { type: "part"; requestId: number; base64: string }
  | { type: "goToPage"; pageNumber: number };

export type PageMessage =
  | { type: "ready" }
  | { type: "readPart"; requestId: number; offset: number; length: number }
  | { type: "position"; pageNumber: number; pageCount: number }
  | { type: "rendered" }
  | { type: "failed"; reason: PdfFailure };
