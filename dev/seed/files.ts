import type { User } from "@tarang/domain/auth";
import { PDF_MIME, type Attachment, type FileKind } from "@tarang/domain/files";
import { escape } from "es-toolkit";
import { PDFDocument, rgb, StandardFonts } from "pdf-lib";
import sharp from "sharp";
import { completeUpload, startUpload } from "../../functions/src/files/uploads";
import type { BackendDriver } from "../BackendDriver";

export interface SeedFile {
  name: string;
  mime: string;
  bytes: Buffer;
}

/** Uploads through the real handlers, at the real time: a backdated upload would count as stale. */
export async function uploadSeedFile(
  driver: BackendDriver,
  owner: User,
  kind: FileKind,
  { name, mime, bytes }: SeedFile,
): Promise<Attachment> {
  const context = { ...driver.context, caller: owner, getNow: () => new Date() };
  const file = { fileKey: driver.createId(), mime, sizeBytes: bytes.length };
  const { uploadUrl } = await startUpload(context, { ...file, kind });
  await driver.services.fileStorage.handleRequest?.({
    method: "PUT",
    query: Object.fromEntries(new URL(uploadUrl ?? "").searchParams),
    headers: { "content-type": mime },
    body: bytes,
  });
  await completeUpload(context, file);
  return { ...file, name };
}

/** Renders `svg` as a JPEG on white. */
export async function createImageFromSvg(svg: string, name = "photo.jpg"): Promise<SeedFile> {
  const bytes = await sharp(Buffer.from(svg)).flatten({ background: "white" }).jpeg().toBuffer();
  return { name, mime: "image/jpeg", bytes };
}

/** A 900×1200 photo of a ruled notebook page with `lines` in blue ink. */
export function createNotebookPhoto(lines: string[], name?: string): Promise<SeedFile> {
  const writing = lines.map(
    (line, index) => `<text x="130" y="${170 + index * 120}">${escape(line)}</text>`,
  );
  return createImageFromSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
      <pattern id="rule" width="900" height="60" patternUnits="userSpaceOnUse">
        <path d="M0 59h900" stroke="#b9c8e4" stroke-width="2"/>
      </pattern>
      <rect width="900" height="1200" fill="#fdfbf3"/>
      <rect width="900" height="1200" fill="url(#rule)"/>
      <path d="M100 0v1200" stroke="#e8a0a0" stroke-width="2"/>
      <g font-family="serif" font-style="italic" font-size="40" fill="#1c2f8a">${writing.join("")}</g>
    </svg>`,
    name,
  );
}

export interface PdfPage {
  heading: string;
  /** In the Latin-1 characters of a standard PDF font. */
  paragraphs: string[];
}

/** An A4 PDF of typed notes. */
export async function createPdf(name: string, pages: PdfPage[]): Promise<SeedFile> {
  const document = await PDFDocument.create();
  const headingFont = await document.embedFont(StandardFonts.HelveticaBold);
  const bodyFont = await document.embedFont(StandardFonts.Helvetica);
  const navy = rgb(0.08, 0.13, 0.48);
  for (const { heading, paragraphs } of pages) {
    const page = document.addPage();
    page.drawText(heading, { x: 56, y: 760, size: 26, font: headingFont, color: navy });
    page.drawRectangle({ x: 56, y: 742, width: 483, height: 2, color: navy });
    const layout = { x: 56, y: 700, size: 18, lineHeight: 28, maxWidth: 483 };
    page.drawText(paragraphs.join("\n \n"), { ...layout, font: bodyFont });
  }
  return { name, mime: PDF_MIME, bytes: Buffer.from(await document.save()) };
}
