import { File } from "expo-file-system";
import type { Backend } from "../backend/Backend";
import { createFilePicker, type UriReader } from "./filePicker";
import type { FileServices } from "./FileServices";
import { createImageCompressor } from "./imageCompressor";
import { createMediaStore } from "./mediaStore";
import { phoneFileCache } from "./phoneFileCache";
import { PhonePdfFrame } from "./PhonePdfFrame";

const uriReader: UriReader = {
  getSize: (uri) => Promise.resolve(new File(uri).size),
  readBytes: (uri) => new File(uri).bytes(),
};

export function createPhoneFileServices({ callFunction }: Backend): FileServices {
  return {
    mediaStore: createMediaStore(callFunction, phoneFileCache),
    fileCache: phoneFileCache,
    filePicker: createFilePicker(uriReader),
    compressImage: createImageCompressor(uriReader),
    PdfFrame: PhonePdfFrame,
  };
}
