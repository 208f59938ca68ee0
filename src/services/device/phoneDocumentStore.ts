import { Directory, File, Paths } from "expo-file-system";
import type { DocumentStore } from "../Services";

function getDirectory(): Directory {
  return new Directory(Paths.document, "documents");
}

function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const phoneDocumentStore: DocumentStore = {
  async read(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? file.text() : null;
  },
  async write(name, text) {
    const partialFile = new File(getDirectory(), `${name}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(text);
    await partialFile.move(new File(getDirectory(), name), { overwrite: true });
  },
  remove: (name) => deleteIfPresent(new File(getDirectory(), name)),
  clear: () => deleteIfPresent(getDirectory()),
};
