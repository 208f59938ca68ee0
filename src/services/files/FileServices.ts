import type { Attachment, FileKind } from "@tarang/domain/files";
import type { ComponentType, Ref } from "react";
import type { Store } from "../../lib/store";

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Files on the phone, by `fileKey`. The system may evict one that is not pinned. */
export interface FileCache {
  /** The local URI of a complete file, or null. */
  find(fileKey: string): Promise<string | null>;
  add(fileKey: string, sourceUri: string): Promise<void>;
  /** An interrupted download leaves nothing that `find` returns. */
  download(fileKey: string, url: string, onProgress: ProgressListener): Promise<void>;
  /** Resolves to the HTTP status of a PUT of the file to `url`. */
  send(file: Attachment, url: string, onProgress: ProgressListener): Promise<number>;
  readBytes(fileKey: string, offset: number, length: number): Promise<Uint8Array>;
  setPinned(fileKey: string, isPinned: boolean): Promise<void>;
  remove(fileKey: string): Promise<void>;
  clear(): Promise<void>;
}

export interface MediaStore {
  /** Uploads a file of the `FileCache`, and resolves to its key. A repeated call sends nothing. */
  upload(file: Attachment, kind: FileKind, onProgress?: ProgressListener): Promise<string>;
  /** A short-lived URL, if the user may read the file. */
  urlFor(fileKey: string): Promise<string>;
  /** Removes the user's own file, unless a document still refers to it. */
  remove(fileKey: string): Promise<void>;
  /** Resolves to the file's local URI, after downloading it if the `FileCache` lacks it. */
  load(fileKey: string): Promise<string>;
  /** The fraction received of each running download, by `fileKey`. */
  downloadProgress: Store<Record<string, number>>;
}

export type ImageSource = "camera" | "gallery";

export interface PickedFile {
  uri: string;
  name: string;
}

export interface LocalFile {
  uri: string;
  mime: string;
  sizeBytes: number;
}

/** The system's pickers. A cancelled picker gives no files. */
export interface FilePicker {
  requestPermission(source: ImageSource): Promise<boolean>;
  pickImages(source: ImageSource, maxCount: number): Promise<PickedFile[]>;
  pickPdfs(isMultiple: boolean): Promise<(PickedFile & LocalFile)[]>;
  /** Reads a small text or spreadsheet file. One over `maxBytes` throws `fileTooLarge`. */
  pickDataFile(options: {
    mimes: string[];
    maxBytes: number;
  }): Promise<{ name: string; bytes: Uint8Array } | null>;
}

/** Edges as fractions of the image's width and height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `rotate` turns the image a quarter clockwise. */
export type ImageEdit = { type: "rotate" } | { type: "crop"; area: CropArea };

export interface PdfFrameProps {
  label: string;
  ref: Ref<{ postMessage(text: string): void }>;
  onMessage: (text: string) => void;
  /** The page could not be loaded or started, or the system ended its process. */
  onFailure: () => void;
}

export interface FileServices {
  mediaStore: MediaStore;
  fileCache: FileCache;
  filePicker: FilePicker;
  /** Applies `edits`, and re-encodes the image upright, small and without metadata. */
  compressImage: (image: PickedFile, edits: ImageEdit[]) => Promise<LocalFile>;
  /** Hosts the bundled PDF page, and relays the messages of pdfMessages.ts. */
  PdfFrame: ComponentType<PdfFrameProps>;
}
