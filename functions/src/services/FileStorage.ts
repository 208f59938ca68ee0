import type { EndpointRequest, EndpointResponse } from "../core";

export const UPLOAD_URL_LIFETIME_MIN = 30;
export const DOWNLOAD_URL_LIFETIME_MIN = 5;
/** Enough bytes to recognise a file's type. */
export const FILE_HEADER_LENGTH = 1024;

export interface FileDescriptor {
  fileKey: string;
  mime: string;
  sizeBytes: number;
}

/** Holds the bytes of files. tests/contracts/fileStorage.js states what an adapter must do. */
export interface FileStorage {
  /** The URL accepts one PUT with exactly this type and size. */
  createUploadUrl(file: FileDescriptor): Promise<string>;
  createDownloadUrl(file: FileDescriptor): Promise<string>;
  /** The first `FILE_HEADER_LENGTH` bytes, or null unless the whole file is stored. */
  readHeader(fileKey: string): Promise<Uint8Array | null>;
  /** Removes a complete or partial file. An absent one is not an error. */
  remove(fileKey: string): Promise<void>;
  /** Serves the URLs of an adapter that has no host of its own. */
  handleRequest?(request: EndpointRequest): Promise<EndpointResponse>;
}
