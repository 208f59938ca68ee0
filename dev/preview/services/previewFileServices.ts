import type { Backend } from "../../../src/services/backend/Backend";
import { createFilePicker, type UriReader } from "../../../src/services/files/filePicker";
import type { FileServices } from "../../../src/services/files/FileServices";
import { createImageCompressor } from "../../../src/services/files/imageCompressor";
import { createMediaStore } from "../../../src/services/files/mediaStore";
import { previewFileCache } from "./previewFileCache";
import { PreviewPdfFrame } from "./PreviewPdfFrame";

const uriReader: UriReader = {
  getSize: async (uri) => (await (await fetch(uri)).blob()).size,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};

export function createPreviewFileServices({ callFunction }: Backend): FileServices {
  return {
    mediaStore: createMediaStore(callFunction, previewFileCache),
    fileCache: previewFileCache,
    filePicker: createFilePicker(uriReader),
    compressImage: createImageCompressor(uriReader),
    PdfFrame: PreviewPdfFrame,
  };
}
