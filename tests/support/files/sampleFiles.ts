import { PDF_MIME } from "@tarang/domain/files";
import { range } from "es-toolkit";
import { PDFDocument, PDFHexString } from "pdf-lib";
import sharp from "sharp";
import { createNotebookPhoto, createPdf, type SeedFile } from "../../../dev/seed/files";

export function createNotesPdf(pageCount: number, name = "notes.pdf"): Promise<SeedFile> {
  const pages = range(1, pageCount + 1).map((number) => ({
    heading: `Section ${number}`,
    paragraphs: ["A wheel rolls without slipping when its point of contact is at rest."],
  }));
  return createPdf(name, pages);
}

/** Its encryption dictionary matches no empty password, so a reader has to ask for one. */
export async function createLockedPdf(): Promise<SeedFile> {
  const document = await PDFDocument.create();
  document.addPage();
  const { context } = document;
  const hash = PDFHexString.of("ab".repeat(32));
  const encryption = context.obj({ Filter: "Standard", V: 1, R: 2, O: hash, U: hash, P: -4 });
  context.trailerInfo.Encrypt = context.register(encryption);
  context.trailerInfo.ID = context.obj([hash, hash]);
  const bytes = Buffer.from(await document.save({ useObjectStreams: false }));
  return { name: "locked.pdf", mime: PDF_MIME, bytes };
}

export function createDamagedPdf(): SeedFile {
  return { name: "damaged.pdf", mime: PDF_MIME, bytes: Buffer.from("%PDF-1.7\nno objects follow") };
}

interface PhotoOptions {
  width: number;
  height: number;
  quality: number;
  /** The strength of the sensor noise, which decides the file's size. */
  noiseSigma: number;
}

async function createNoisyPage({ width, height, quality, noiseSigma }: PhotoOptions) {
  const lines = ["A disc rolls down a 30° incline.", "mg sin θ − f = ma", "fR = Iα", "a = g/3"];
  const noise = { type: "gaussian", mean: 128, sigma: noiseSigma } as const;
  const input = { create: { width, height, channels: 3, background: "gray", noise } } as const;
  return sharp((await createNotebookPhoto(lines)).bytes)
    .resize(width, height, { fit: "fill" })
    .composite([{ input, blend: "hard-light" }])
    .jpeg({ quality, chromaSubsampling: "4:4:4" })
    .toBuffer();
}

/** A portrait page at 12 megapixels and over 12 MB, stored sideways with EXIF rotation and GPS. */
export async function createCameraPhoto(): Promise<SeedFile> {
  const page = await createNoisyPage({ width: 3000, height: 4000, quality: 100, noiseSigma: 6 });
  const bytes = await sharp(page)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "19/1 4/1 0/1" } })
    .jpeg({ quality: 99, chromaSubsampling: "4:4:4" })
    .toBuffer();
  return { name: "IMG_0001.jpg", mime: "image/jpeg", bytes };
}

/** A PDF of scanned pages, each with its own image, just under `maxBytes`. */
export async function createScannedPdf(maxBytes: number): Promise<SeedFile> {
  const scan = await createNoisyPage({ width: 1240, height: 1754, quality: 75, noiseSigma: 5 });
  const document = await PDFDocument.create();
  const overheadBytes = 1000;
  const pageCount = Math.floor(maxBytes / (scan.length + overheadBytes));
  for (let index = 0; index < pageCount; index += 1) {
    const page = document.addPage();
    page.drawImage(await document.embedJpg(new Uint8Array(scan)), page.getSize());
  }
  return { name: "scan.pdf", mime: PDF_MIME, bytes: Buffer.from(await document.save()) };
}
