import { AppError } from "@tarang/domain/common";
import { MAX_PDF_BYTES } from "@tarang/domain/files";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileCache } from "./FileServices";

/** Where the pickers, the image compressor and `phoneSharing` leave copies, in the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ["ImagePicker", "DocumentPicker", "ImageManipulator", "shared"];

function getDirectory(isPinned: boolean): Directory {
  return new Directory(isPinned ? Paths.document : Paths.cache, "files");
}

/** Creates the directory, since neither a download nor a move does. */
function prepareFile(isPinned: boolean, name: string): File {
  const directory = getDirectory(isPinned);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, name);
}

function findFile(fileKey: string): File | undefined {
  return [true, false]
    .map((isPinned) => new File(getDirectory(isPinned), fileKey))
    .find((file) => file.exists);
}

function requireFile(fileKey: string): File {
  const file = findFile(fileKey);
  if (!file) throw new AppError("fileMissing");
  return file;
}

/** Runs a synchronous file operation, and reports its failure as a rejection. */
function runAsync<T>(operation: () => T): Promise<T> {
  return Promise.resolve().then(operation);
}

/** The file gets its final name only after `write` has completed it. */
async function writeAtomically(fileKey: string, write: (file: File) => Promise<unknown>) {
  const partialFile = prepareFile(false, `${fileKey}.partial`);
  try {
    await write(partialFile);
  } catch (error) {
    const isStorageFull = Paths.availableDiskSpace < MAX_PDF_BYTES;
    if (partialFile.exists) partialFile.delete();
    throw isStorageFull ? new AppError("phoneStorageFull", {}, { cause: error }) : error;
  }
  partialFile.moveSync(prepareFile(false, fileKey), { overwrite: true });
}

export const phoneFileCache: FileCache = {
  find: (fileKey) => runAsync(() => findFile(fileKey)?.uri ?? null),

  add: (fileKey, sourceUri) =>
    writeAtomically(fileKey, (file) => new File(sourceUri).copy(file, { overwrite: true })),

  download: (fileKey, url, onProgress) =>
    writeAtomically(fileKey, (file) =>
      File.downloadFileAsync(url, file, {
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      }),
    ),

  async send({ fileKey, mime, sizeBytes }, url, onProgress) {
    const { status } = await requireFile(fileKey).upload(url, {
      httpMethod: "PUT",
      headers: { "Content-Type": mime },
      // A background session would wait silently for a lost connection instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent }) => onProgress(bytesSent / sizeBytes),
    });
    return status;
  },

  readBytes: (fileKey, offset, length) =>
    runAsync(() => {
      const handle = requireFile(fileKey).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    }),

  setPinned: (fileKey, isPinned) =>
    runAsync(() => {
      const target = prepareFile(isPinned, fileKey);
      if (target.exists) return;
      const file = isPinned ? requireFile(fileKey) : findFile(fileKey);
      file?.moveSync(target);
    }),

  remove: (fileKey) => runAsync(() => findFile(fileKey)?.delete()),

  clear: () =>
    runAsync(() => {
      const temporary = TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
      for (const directory of [getDirectory(true), getDirectory(false), ...temporary]) {
        if (directory.exists) directory.delete();
      }
    }),
};
