import { AppError } from "@tarang/domain/common";
import {
  completeUploadContract,
  getFileUrlContract,
  removeFileContract,
  startUploadContract,
} from "@tarang/domain/files";
import { noop } from "es-toolkit/function/noop";
import { omit } from "es-toolkit/object/omit";
import { Store } from "../../lib/store";
import type { CallFunction } from "../backend/Backend";
import type { FileCache, MediaStore } from "./FileServices";

/** An earlier request delivered the bytes, although its response was lost. */
const HTTP_CONFLICT = 409;

/** A transfer that fails without a known reason was cut off, and is worth a retry. */
function rethrowTransferError(error: unknown): never {
  throw error instanceof AppError ? error : new AppError("unreachable", {}, { cause: error });
}

/** Moves files between `fileCache` and the signed URLs that the functions hand out. */
export function createMediaStore(callFunction: CallFunction, fileCache: FileCache): MediaStore {
  const downloadProgress = new Store<Record<string, number>>({});
  const runningLoads = new Map<string, Promise<string>>();

  async function urlFor(fileKey: string): Promise<string> {
    return (await callFunction(getFileUrlContract, { fileKey })).url;
  }

  async function findOrDownload(fileKey: string): Promise<string> {
    const cachedUri = await fileCache.find(fileKey);
    if (cachedUri) return cachedUri;
    const setProgress = (fraction: number) =>
      downloadProgress.set({ ...downloadProgress.get(), [fileKey]: fraction });
    try {
      setProgress(0);
      const url = await urlFor(fileKey);
      await fileCache.download(fileKey, url, setProgress).catch(rethrowTransferError);
    } finally {
      downloadProgress.set(omit(downloadProgress.get(), [fileKey]));
    }
    const uri = await fileCache.find(fileKey);
    if (!uri) throw new AppError("fileMissing");
    return uri;
  }

  return {
    async upload(file, kind, onProgress = noop) {
      const { fileKey, mime, sizeBytes } = file;
      const request = { fileKey, kind, mime, sizeBytes };
      const { uploadUrl } = await callFunction(startUploadContract, request);
      if (uploadUrl) {
        const status = await fileCache
          .send(file, uploadUrl, onProgress)
          .catch(rethrowTransferError);
        if (status >= 300 && status !== HTTP_CONFLICT) {
          throw new AppError(status >= 429 ? "unreachable" : "uploadIncomplete", { status });
        }
      }
      await callFunction(completeUploadContract, { fileKey });
      return fileKey;
    },
    urlFor,
    remove: (fileKey) => callFunction(removeFileContract, { fileKey }),
    load(fileKey) {
      const load =
        runningLoads.get(fileKey) ??
        findOrDownload(fileKey).finally(() => runningLoads.delete(fileKey));
      runningLoads.set(fileKey, load);
      return load;
    },
    downloadProgress,
  };
}
