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

/** Measured from the stored bytes, not taken from what the uploader declared. */
export interface FileMetadata {
  /** The first `FILE_HEADER_LENGTH` bytes. */
  header: Uint8Array;
  sizeBytes: number;
}

/** Holds the bytes of files. tests/contracts/fileStorage.js states what an adapter must do. */
export interface FileStorage {
  /** The URL accepts one PUT with exactly this type and size. */
  createUploadUrl(file: FileDescriptor): Promise<string>;
  createDownloadUrl(file: FileDescriptor): Promise<string>;
  /** Resolves to null unless the whole file is stored. */
  readMetadata(fileKey: string): Promise<FileMetadata | null>;
  /**
   * Removes a complete or partial file, and revokes the upload URLs issued for it so far. An absent
   * file is not an error.
   */
  remove(fileKey: string): Promise<void>;
  /** Serves the URLs of an adapter that has no host of its own. */
  handleRequest?(request: EndpointRequest): Promise<EndpointResponse>;
}
