import type { FilesErrorCode } from "@tarang/domain/files";

export const files = {};

export const filesErrors: Record<FilesErrorCode, string> = {};
