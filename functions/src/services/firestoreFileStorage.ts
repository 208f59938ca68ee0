import { randomUUID } from "node:crypto";
import { chunk, range } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { runTransaction } from "../core/transaction";
import type { Context } from "../core";
import { FILE_HEADER_LENGTH, type FileStorage } from "./FileStorage";
import { SignedUrlFileStorage, type BlobStore } from "./SignedUrlFileStorage";

/** A document holds at most 1 MiB, and a commit at most 10 MiB. */
const CHUNK_BYTES = 900_000;
const CHUNKS_PER_COMMIT = 4;

/** Written after the last chunk, so a file without one is partial. The id is the `fileKey`. */
interface Manifest {
  /** Chunk ids are unique to one request, so parallel uploads cannot mix their bytes. */
  chunkIds: string[];
  header: Buffer;
}

function createFirestoreBlobStore(firestore: Firestore): BlobStore {
  const manifests = firestore.collection("fileManifests");
  const chunks = firestore.collection("fileChunks");

  async function getManifest(fileKey: string): Promise<Manifest | undefined> {
    return (await manifests.doc(fileKey).get()).data() as Manifest | undefined;
  }

  async function writeChunks(fileKey: string, bytes: Buffer): Promise<string[]> {
    const parts = range(0, bytes.length, CHUNK_BYTES).map((offset) => ({
      id: randomUUID(),
      bytes: bytes.subarray(offset, offset + CHUNK_BYTES),
    }));
    for (const group of chunk(parts, CHUNKS_PER_COMMIT)) {
      const batch = firestore.batch();
      for (const part of group) batch.create(chunks.doc(part.id), { fileKey, bytes: part.bytes });
      await batch.commit();
    }
    return parts.map(({ id }) => id);
  }

  /** Removes the chunks of `fileKey` that are not in `keptIds`. */
  async function removeChunks(fileKey: string, keptIds: string[] = []): Promise<void> {
    const { docs } = await chunks.where("fileKey", "==", fileKey).select().get();
    const unused = docs.filter(({ id }) => !keptIds.includes(id));
    await Promise.all(unused.map(({ ref }) => ref.delete()));
  }

  return {
    async create(fileKey, bytes) {
      if (await getManifest(fileKey)) return false;
      const manifest: Manifest = {
        chunkIds: await writeChunks(fileKey, bytes),
        header: bytes.subarray(0, FILE_HEADER_LENGTH),
      };
      const stored = await runTransaction({ firestore }, async (transaction) => {
        const existing = await transaction.get(manifests.doc(fileKey));
        if (!existing.exists) transaction.create(existing.ref, manifest);
        return (existing.data() as Manifest | undefined) ?? manifest;
      });
      // An interrupted or a parallel request may have left chunks of its own.
      await removeChunks(fileKey, stored.chunkIds);
      return stored === manifest;
    },

    async read(fileKey) {
      const manifest = await getManifest(fileKey);
      if (!manifest) return null;
      const snapshots = await firestore.getAll(...manifest.chunkIds.map((id) => chunks.doc(id)));
      if (snapshots.some((snapshot) => !snapshot.exists)) return null;
      return Buffer.concat(snapshots.map((snapshot) => snapshot.get("bytes") as Buffer));
    },

    readHeader: async (fileKey) => (await getManifest(fileKey))?.header ?? null,

    async remove(fileKey) {
      await manifests.doc(fileKey).delete();
      await removeChunks(fileKey);
    },
  };
}

type Settings = Pick<Context, "firestore" | "functionsUrl" | "signingSecret"> &
  Partial<Pick<Context, "getNow">>;

/** Keeps files in server-only Firestore documents, behind the `transferFile` function. */
export function createFirestoreFileStorage(settings: Settings): Required<FileStorage> {
  const { firestore, functionsUrl, ...signing } = settings;
  return new SignedUrlFileStorage(createFirestoreBlobStore(firestore), {
    ...signing,
    endpointUrl: `${functionsUrl}/transferFile`,
  });
}
