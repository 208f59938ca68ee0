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
  const chunks = context.firestore.collection("fileChunks");
  const saveOrphanChunk = () => chunks.add({ fileKey: "file1", bytes: Buffer.from("partial") });

  describeFileStorageContract((getNow) => createFirestoreFileStorage({ ...context, getNow }));

  test("removal deletes the chunks of an interrupted write", async () => {
    await saveOrphanChunk();

    await createFirestoreFileStorage(context).remove("file1");

    expect((await chunks.get()).size).toBe(0);
  });

  test("a retried upload deletes the chunks of an interrupted write", async () => {
    await saveOrphanChunk();
    const storage = createFirestoreFileStorage(context);
    const url = await storage.createUploadUrl({
      fileKey: "file1",
      mime: "image/png",
      sizeBytes: 5,
    });

    await storage.handleRequest({
      method: "PUT",
      query: Object.fromEntries(new URL(url).searchParams),
      headers: { "content-type": "image/png" },
      body: Buffer.from("whole"),
    });

    expect((await chunks.get()).docs.map((chunk) => String(chunk.get("bytes")))).toEqual(["whole"]);
  });
});
