import type * as en from "../en/files";

export const files: typeof en.files = {};

export const filesErrors: typeof en.filesErrors = {};
