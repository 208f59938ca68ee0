import { randomBytes } from "node:crypto";
import { addDuration } from "@tarang/domain/common";
import { BYTES_PER_MB, MAX_PDF_BYTES, PDF_MIME } from "@tarang/domain/files";
import {
  DOWNLOAD_URL_LIFETIME_MIN,
  FILE_HEADER_LENGTH,
  UPLOAD_URL_LIFETIME_MIN,
} from "../../functions/src/services/FileStorage";
import { getRejectionCode } from "../support/backend";

const BYTES = randomBytes(2_000_000);
const FILE = { fileKey: "file1", mime: PDF_MIME, sizeBytes: BYTES.length };

/** What every `FileStorage` must do. `createStorage(getNow)` returns an empty one. */
export function describeFileStorageContract(createStorage) {
  let storage;
  let now;

  beforeEach(() => {
    now = new Date();
    storage = createStorage(() => now);
  });

  /** An adapter with a host of its own is reached over HTTP. */
  async function sendRequest(method, url, body, mime = PDF_MIME) {
    const headers = { "content-type": mime };
    if (storage.handleRequest) {
      const query = Object.fromEntries(new URL(url).searchParams);
      const response = await storage.handleRequest({ method, query, headers, body });
      return { isOk: response.status < 300, body: response.body };
    }
    const response = await fetch(url, { method, headers, body });
    return { isOk: response.ok, body: Buffer.from(await response.arrayBuffer()) };
  }

  async function uploadFile(bytes = BYTES, file = FILE) {
    return sendRequest("PUT", await storage.createUploadUrl(file), bytes);
  }

  async function downloadFile(file = FILE) {
    return sendRequest("GET", await storage.createDownloadUrl(file));
  }

  test("a 25 MB file is read back byte for byte", async () => {
    const bytes = randomBytes(MAX_PDF_BYTES);
    const file = { ...FILE, sizeBytes: bytes.length };

    await uploadFile(bytes, file);

    expect(bytes.equals((await downloadFile(file)).body)).toBe(true);
  });

  test("the header is the start of the stored file", async () => {
    await uploadFile();

    const { header } = await storage.readMetadata(FILE.fileKey);

    expect(BYTES.subarray(0, FILE_HEADER_LENGTH).equals(header)).toBe(true);
  });

  test("the size is that of the stored file", async () => {
    await uploadFile();

    expect((await storage.readMetadata(FILE.fileKey)).sizeBytes).toBe(BYTES.length);
  });

  test.each([
    ["an 11 MB image", "image/jpeg", 11, "imageTooLarge"],
    ["a 26 MB PDF", PDF_MIME, 26, "pdfTooLarge"],
    ["a web page", "text/html", 1, "fileTypeUnsupported"],
  ])("%s gets no upload URL", async (_description, mime, sizeMb, code) => {
    const file = { ...FILE, mime, sizeBytes: sizeMb * BYTES_PER_MB };

    expect(await getRejectionCode(storage.createUploadUrl(file))).toBe(code);
  });

  test("an upload URL refuses another type", async () => {
    const url = await storage.createUploadUrl(FILE);

    expect((await sendRequest("PUT", url, BYTES, "image/png")).isOk).toBe(false);
  });

  test("an upload URL refuses more bytes than declared", async () => {
    expect((await uploadFile(Buffer.concat([BYTES, BYTES]))).isOk).toBe(false);
  });

  test("an upload URL works once", async () => {
    const url = await storage.createUploadUrl(FILE);
    await sendRequest("PUT", url, BYTES);

    const second = await sendRequest("PUT", url, randomBytes(BYTES.length));

    expect(second.isOk).toBe(false);
    expect(BYTES.equals((await downloadFile()).body)).toBe(true);
  });

  test("a used upload URL stores nothing after its file is removed", async () => {
    const url = await storage.createUploadUrl(FILE);
    await sendRequest("PUT", url, BYTES);
    await storage.remove(FILE.fileKey);

    const second = await sendRequest("PUT", url, BYTES);

    expect(second.isOk).toBe(false);
    expect(await storage.readMetadata(FILE.fileKey)).toBeNull();
  });

  test("a removal revokes an unused upload URL", async () => {
    const url = await storage.createUploadUrl(FILE);

    await storage.remove(FILE.fileKey);

    expect((await sendRequest("PUT", url, BYTES)).isOk).toBe(false);
  });

  test("a removed file can be uploaded again with a new URL", async () => {
    await uploadFile();
    await storage.remove(FILE.fileKey);

    expect((await uploadFile()).isOk).toBe(true);
  });

  test("a second removal revokes an upload URL issued after the first", async () => {
    await storage.remove(FILE.fileKey);
    const url = await storage.createUploadUrl(FILE);

    await storage.remove(FILE.fileKey);

    expect((await sendRequest("PUT", url, BYTES)).isOk).toBe(false);
  });

  test("of two parallel uploads, exactly one is stored, whole", async () => {
    const bodies = [BYTES, randomBytes(BYTES.length)];

    const responses = await Promise.all(bodies.map((body) => uploadFile(body)));

    const accepted = bodies.filter((_body, index) => responses[index].isOk);
    expect(accepted.length).toBe(1);
    expect(accepted[0].equals((await downloadFile()).body)).toBe(true);
  });

  test("an upload that was cut off is not readable", async () => {
    await uploadFile(BYTES.subarray(0, BYTES.length / 2));

    expect(await storage.readMetadata(FILE.fileKey)).toBeNull();
    expect((await downloadFile()).isOk).toBe(false);
  });

  test("an upload that was cut off can be retried", async () => {
    await uploadFile(BYTES.subarray(0, BYTES.length / 2));

    expect((await uploadFile()).isOk).toBe(true);
  });

  test("an upload URL expires", async () => {
    const url = await storage.createUploadUrl(FILE);

    now = addDuration(now, { minutes: UPLOAD_URL_LIFETIME_MIN });

    expect((await sendRequest("PUT", url, BYTES)).isOk).toBe(false);
  });

  test("a download URL expires", async () => {
    await uploadFile();
    const url = await storage.createDownloadUrl(FILE);

    now = addDuration(now, { minutes: DOWNLOAD_URL_LIFETIME_MIN });

    expect((await sendRequest("GET", url)).isOk).toBe(false);
  });

  test("a download URL accepts no upload", async () => {
    const url = await storage.createDownloadUrl(FILE);

    expect((await sendRequest("PUT", url, BYTES)).isOk).toBe(false);
  });

  test("an altered URL is refused", async () => {
    await uploadFile();
    const url = await storage.createDownloadUrl(FILE);

    expect((await sendRequest("GET", `${url}0`)).isOk).toBe(false);
  });

  test("a removed file is not readable", async () => {
    await uploadFile();

    await storage.remove(FILE.fileKey);

    expect((await downloadFile()).isOk).toBe(false);
  });

  test("removing an absent file succeeds", async () => {
    await expect(storage.remove("absent")).resolves.toBeUndefined();
  });
}
