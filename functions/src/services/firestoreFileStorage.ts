import { randomUUID } from "node:crypto";
import { chunk, difference, isEqual, range } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { runTransaction, type Context } from "../core";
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
  // A TTL policy on `expiresAt` deletes them.
  const tombstones = firestore.collection("fileTombstones");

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

  async function listChunkIds(fileKey: string): Promise<string[]> {
    const { docs } = await chunks.where("fileKey", "==", fileKey).select().get();
    return docs.map(({ id }) => id);
  }

  async function deleteChunks(chunkIds: string[]): Promise<void> {
    await Promise.all(chunkIds.map((id) => chunks.doc(id).delete()));
  }

  async function readChunks(chunkIds: string[]): Promise<Buffer | null> {
    const snapshots = await firestore.getAll(...chunkIds.map((id) => chunks.doc(id)));
    if (snapshots.some((snapshot) => !snapshot.exists)) return null;
    return Buffer.concat(snapshots.map((snapshot) => snapshot.get("bytes") as Buffer));
  }

  function createManifest(fileKey: string, manifest: Manifest, removalId: string | undefined) {
    return runTransaction({ firestore }, async (transaction) => {
      const existing = await transaction.get(manifests.doc(fileKey));
      // After a lost response the SDK runs this again, and it finds its own manifest.
      if (existing.exists) return isEqual(existing.get("chunkIds"), manifest.chunkIds);
      const tombstone = await transaction.get(tombstones.doc(fileKey));
      if (tombstone.exists && tombstone.get("removalId") !== removalId) return false;
      transaction.create(existing.ref, manifest);
      return true;
    });
  }

  return {
    async create(fileKey, bytes, removalId) {
      if (await getManifest(fileKey)) return false;
      const chunkIds = await writeChunks(fileKey, bytes);
      const header = bytes.subarray(0, FILE_HEADER_LENGTH);
      const isCreated = await createManifest(fileKey, { chunkIds, header }, removalId);
      // An interrupted request may have left chunks of its own.
      await deleteChunks(isCreated ? difference(await listChunkIds(fileKey), chunkIds) : chunkIds);
      return isCreated;
    },

    async read(fileKey) {
      const manifest = await getManifest(fileKey);
      return manifest ? readChunks(manifest.chunkIds) : null;
    },

    async readMetadata(fileKey) {
      const manifest = await getManifest(fileKey);
      if (!manifest) return null;
      const { chunkIds, header } = manifest;
      const lastChunk = await readChunks(chunkIds.slice(-1));
      if (!lastChunk) return null;
      return { header, sizeBytes: (chunkIds.length - 1) * CHUNK_BYTES + lastChunk.length };
    },

    async remove(fileKey, tombstone) {
      await firestore
        .batch()
        .set(tombstones.doc(fileKey), tombstone)
        .delete(manifests.doc(fileKey))
        .commit();
      await deleteChunks(await listChunkIds(fileKey));
    },

    getRemovalId: async (fileKey) =>
      (await tombstones.doc(fileKey).get()).get("removalId") as string | undefined,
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
