import { existsSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { FILE_HEADER_LENGTH } from "../functions/src/services/FileStorage";
import {
  SignedUrlFileStorage,
  type BlobStore,
} from "../functions/src/services/SignedUrlFileStorage";
import type { FakeSettings } from "./FakeSettings";
import { SIGNING_SECRET } from "./settings";

/** Writes synchronously, so that no other request runs between a check and its write. */
function createDirectoryBlobStore(directory: string): BlobStore {
  /** The tombstones, by `fileKey`. They end with the process. */
  const removalIds = new Map<string, string>();
  const getPath = (fileKey: string) => join(directory, fileKey);

  async function read(fileKey: string): Promise<Buffer | null> {
    return existsSync(getPath(fileKey)) ? readFile(getPath(fileKey)) : null;
  }

  return {
    create(fileKey, bytes, removalId) {
      const isRevoked = removalIds.has(fileKey) && removalIds.get(fileKey) !== removalId;
      if (existsSync(getPath(fileKey)) || isRevoked) return Promise.resolve(false);
      mkdirSync(directory, { recursive: true });
      writeFileSync(getPath(fileKey), bytes);
      return Promise.resolve(true);
    },
    read,
    async readMetadata(fileKey) {
      const bytes = await read(fileKey);
      return bytes && { header: bytes.subarray(0, FILE_HEADER_LENGTH), sizeBytes: bytes.length };
    },
    remove(fileKey, { removalId }) {
      removalIds.set(fileKey, removalId);
      rmSync(getPath(fileKey), { force: true });
      return Promise.resolve();
    },
    getRemovalId: (fileKey) => Promise.resolve(removalIds.get(fileKey)),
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
