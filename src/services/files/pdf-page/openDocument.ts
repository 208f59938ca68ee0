import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { MAX_PART_BYTES } from "../pdfMessages";
import { decodeBase64, sendToApp, subscribeToApp } from "./bridge";

/** scripts/buildPdfViewer.ts embeds each file in an inert script element, with its name as id. */
function readEmbeddedFile(name: string): string {
  const text = document.getElementById(name)?.textContent;
  if (!text) throw new Error(`The page embeds no file named ${name}`);
  return text;
}

/** Gives pdf.js its fonts and image decoders, which it would otherwise fetch. */
class EmbeddedFileFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return Promise.resolve(decodeBase64(readEmbeddedFile(filename)));
  }
}

/** Reads the ranges that pdf.js asks for from the app, a bounded part at a time. */
class AppRangeTransport extends PDFDataRangeTransport {
  private readonly resolvers = new Map<number, (bytes: Uint8Array) => void>();
  private nextRequestId = 0;

  constructor(sizeBytes: number) {
    super(sizeBytes, null);
    subscribeToApp((message) => {
      if (message.type !== "part") return;
      this.resolvers.get(message.requestId)?.(decodeBase64(message.base64));
      this.resolvers.delete(message.requestId);
    });
  }

  override requestDataRange(begin: number, end: number): void {
    void this.readRange(begin, end).then((bytes) => this.onDataRange(begin, bytes));
  }

  private async readRange(begin: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_PART_BYTES) {
      const part = await this.readPart(offset, Math.min(MAX_PART_BYTES, end - offset));
      bytes.set(part, offset - begin);
    }
    return bytes;
  }

  private readPart(offset: number, length: number): Promise<Uint8Array> {
    const requestId = this.nextRequestId++;
    return new Promise((resolve) => {
      this.resolvers.set(requestId, resolve);
      sendToApp({ type: "readPart", requestId, offset, length });
    });
  }
}

/** Resolves on the worker's first message, which pdf.js sends once its script has run. */
export function startWorker(): Promise<unknown> {
  const source = new Blob([readEmbeddedFile("pdf.worker.js")], { type: "text/javascript" });
  const worker = new Worker(URL.createObjectURL(source));
  GlobalWorkerOptions.workerPort = worker;
  return new Promise((resolve) => worker.addEventListener("message", resolve, { once: true }));
}

/** Scripts in a PDF run only in pdf.js's sandbox, which is not bundled. */
export function openDocument(sizeBytes: number): Promise<PDFDocumentProxy> {
  return getDocument({
    range: new AppRangeTransport(sizeBytes),
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useWorkerFetch: false,
    useSystemFonts: false,
    StandardFontDataFactory: EmbeddedFileFactory,
    WasmFactory: EmbeddedFileFactory,
  }).promise;
}
