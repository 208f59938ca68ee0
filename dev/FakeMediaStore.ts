import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { link, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { FILE_HEADER_LENGTH } from "../functions/src/services/FileStorage";
import {
  SignedUrlFileStorage,
  type BlobStore,
} from "../functions/src/services/SignedUrlFileStorage";
import type { FakeSettings } from "./FakeSettings";
import { SIGNING_SECRET } from "./settings";

function createDirectoryBlobStore(directory: string): BlobStore {
  async function read(fileKey: string): Promise<Buffer | null> {
    const path = join(directory, fileKey);
    return existsSync(path) ? readFile(path) : null;
  }
  return {
    async create(fileKey, bytes) {
      const partialPath = join(directory, `${randomUUID()}.partial`);
      await mkdir(directory, { recursive: true });
      await writeFile(partialPath, bytes);
      try {
        // Unlike a rename, a link fails if the target exists.
        await link(partialPath, join(directory, fileKey));
        return true;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "EEXIST") return false;
        throw error;
      } finally {
        await rm(partialPath);
      }
    },
    read,
    readHeader: async (fileKey) => (await read(fileKey))?.subarray(0, FILE_HEADER_LENGTH) ?? null,
    remove: (fileKey) => rm(join(directory, fileKey), { force: true }),
  };
}

/** Keeps files in a local directory, behind signed URLs that dev/fake-providers serves. */
export class FakeMediaStore extends SignedUrlFileStorage {
  constructor({ dataDirectory, providersUrl }: FakeSettings, getNow?: () => Date) {
    super(createDirectoryBlobStore(join(dataDirectory, "files")), {
      endpointUrl: `${providersUrl}/fileStorage`,
      signingSecret: SIGNING_SECRET,
      getNow,
    });
  }
}
