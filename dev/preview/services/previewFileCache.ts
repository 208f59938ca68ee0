import { AppError } from "@tarang/domain/common";
import type { FileCache, ProgressListener } from "../../../src/services/files/FileServices";

const CACHE_NAME = "files";

/** The blobs that this page has read from the browser's cache, which outlasts a reload. */
const openFiles = new Map<string, { blob: Blob; uri: string }>();

async function openFile(fileKey: string) {
  if (!openFiles.has(fileKey)) {
    const blob = await (await (await caches.open(CACHE_NAME)).match(`/${fileKey}`))?.blob();
    if (blob) openFiles.set(fileKey, { blob, uri: URL.createObjectURL(blob) });
  }
  return openFiles.get(fileKey);
}

async function requireBlob(fileKey: string): Promise<Blob> {
  const file = await openFile(fileKey);
  if (!file) throw new AppError("fileMissing");
  return file.blob;
}

async function storeBlob(fileKey: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(`/${fileKey}`, new Response(blob));
}

/** A PUT of `body`, or a GET without one. Unlike `fetch`, it reports progress. */
function transferFile(url: string, body: Blob | null, onProgress: ProgressListener) {
  return new Promise<XMLHttpRequest>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? "PUT" : "GET", url);
    request.responseType = "blob";
    (body ? request.upload : request).onprogress = ({ loaded, total }) =>
      onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error("The transfer was cut off"));
    request.send(body);
  });
}

export const previewFileCache: FileCache = {
  find: async (fileKey) => (await openFile(fileKey))?.uri ?? null,
  add: async (fileKey, sourceUri) => storeBlob(fileKey, await (await fetch(sourceUri)).blob()),
  async download(fileKey, url, onProgress) {
    const request = await transferFile(url, null, onProgress);
    if (request.status !== 200) throw new Error(`The download has status ${request.status}`);
    await storeBlob(fileKey, request.response as Blob);
  },
  async send({ fileKey, mime }, url, onProgress) {
    const body = new Blob([await requireBlob(fileKey)], { type: mime });
    return (await transferFile(url, body, onProgress)).status;
  },
  async readBytes(fileKey, offset, length) {
    const blob = await requireBlob(fileKey);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  // The preview evicts nothing.
  setPinned: () => Promise.resolve(),
  async remove(fileKey) {
    openFiles.delete(fileKey);
    await (await caches.open(CACHE_NAME)).delete(`/${fileKey}`);
  },
  async clear() {
    openFiles.clear();
    await caches.delete(CACHE_NAME);
  },
};
