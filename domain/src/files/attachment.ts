import { z } from "zod";
import { AppError, idSchema } from "../common";

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MB;
export const MAX_PDF_BYTES = 25 * BYTES_PER_MB;
export const MAX_FILE_NAME_LENGTH = 120;

export const PDF_MIME = "application/pdf";
const FILE_MIMES = ["image/jpeg", "image/png", PDF_MIME];

/** How a document refers to a file. */
export const attachmentSchema = z.object({
  fileKey: idSchema,
  name: z.string().min(1).max(MAX_FILE_NAME_LENGTH),
  mime: z.string().refine((mime) => FILE_MIMES.includes(mime), "fileTypeUnsupported"),
  sizeBytes: z.int().min(1).max(MAX_PDF_BYTES),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export function isPdf(file: { mime: string }): boolean {
  return file.mime === PDF_MIME;
}

/** Throws the reason if the declared type or size is outside the upload limits. */
export function assertUploadAllowed(file: Pick<Attachment, "mime" | "sizeBytes">): void {
  if (!FILE_MIMES.includes(file.mime)) throw new AppError("fileTypeUnsupported");
  if (file.sizeBytes === 0) throw new AppError("fileEmpty");
  if (isPdf(file) && file.sizeBytes > MAX_PDF_BYTES) throw new AppError("pdfTooLarge");
  if (!isPdf(file) && file.sizeBytes > MAX_IMAGE_BYTES) throw new AppError("imageTooLarge");
}
