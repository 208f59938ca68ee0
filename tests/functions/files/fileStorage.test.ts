import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { FakeMediaStore } from "../../../dev/FakeMediaStore";
import { createFirestoreFileStorage } from "../../../functions/src/services/firestoreFileStorage";
import { describeFileStorageContract } from "../../contracts/fileStorage";
import { setUpBackend } from "../../support/backend";

describe("FakeMediaStore", () => {
  const rootDirectory = mkdtempSync(join(tmpdir(), "tarang-files-"));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  describeFileStorageContract((getNow) => {
    const dataDirectory = mkdtempSync(join(rootDirectory, "store-"));
    return new FakeMediaStore({ dataDirectory, providersUrl: "https://providers.test" }, getNow);
  });
});

describe("the Firestore adapter", () => {
  const { context } = setUpBackend();
  const storage = createFirestoreFileStorage(context);
  const chunks = context.firestore.collection("fileChunks");
  const BYTES = Buffer.from("whole");
  const FILE = { fileKey: "file1", mime: "image/png", sizeBytes: BYTES.length };

  const saveOrphanChunk = () => chunks.add({ fileKey: "file1", bytes: Buffer.from("partial") });
  const listChunks = async () => (await chunks.get()).docs.map((chunk) => chunk.get("bytes"));

  function sendRequest(method, url, body) {
    const query = Object.fromEntries(new URL(url).searchParams);
    return storage.handleRequest({ method, query, headers: { "content-type": FILE.mime }, body });
  }

  describeFileStorageContract((getNow) => createFirestoreFileStorage({ ...context, getNow }));

  test("removal deletes the chunks of an interrupted write", async () => {
    await saveOrphanChunk();

    await storage.remove("file1");

    expect(await listChunks()).toEqual([]);
  });

  test("a retried upload deletes the chunks of an interrupted write", async () => {
    await saveOrphanChunk();

    await sendRequest("PUT", await storage.createUploadUrl(FILE), BYTES);

    expect(await listChunks()).toEqual([BYTES]);
  });

  test("an upload stays whole when its committed transaction is run again", async () => {
    const runTransaction = context.firestore.runTransaction.bind(context.firestore);
    // The SDK runs a transaction again when the response to its commit is lost.
    jest.spyOn(context.firestore, "runTransaction").mockImplementationOnce(async (update) => {
      await runTransaction(update);
      return runTransaction(update);
    });

    await sendRequest("PUT", await storage.createUploadUrl(FILE), BYTES);

    const response = await sendRequest("GET", await storage.createDownloadUrl(FILE));
    expect(response.body).toEqual(BYTES);
  });

  test("an upload to a revoked URL leaves no chunks", async () => {
    const url = await storage.createUploadUrl(FILE);
    await storage.remove("file1");

    await sendRequest("PUT", url, BYTES);

    expect(await listChunks()).toEqual([]);
  });

  test("a tombstone expires an hour after the removal", async () => {
    const getNow = () => new Date("2030-01-01T10:00:00Z");

    await createFirestoreFileStorage({ ...context, getNow }).remove("file1");

    const tombstone = await context.firestore.doc("fileTombstones/file1").get();
    expect(tombstone.get("expiresAt").toDate()).toEqual(new Date("2030-01-01T11:00:00Z"));
  });

  test("a file in the format of version 1.0 is downloaded whole", async () => {
    await chunks.doc("chunk1").set({ fileKey: "file1", bytes: BYTES });
    await context.firestore.doc("fileManifests/file1").set({ chunkIds: ["chunk1"], header: BYTES });

    const response = await sendRequest("GET", await storage.createDownloadUrl(FILE));

    expect(response.body).toEqual(BYTES);
  });
});
