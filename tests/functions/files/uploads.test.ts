import { addDuration } from "@tarang/domain/common";
import {
  BYTES_PER_MB,
  completeUploadContract,
  fileRecords,
  getFileUrlContract,
  PDF_MIME,
  removeFileContract,
  startUploadContract,
} from "@tarang/domain/files";
import { materials } from "@tarang/domain/material";
import { requireOwnedFiles } from "../../../functions/src/files";
import { pendingUploads } from "../../../functions/src/files/uploads";
import { getRejectionCode, setUpBackend } from "../../support/backend";
import { STUDENT, TEACHER } from "../../support/factories";
import { buildMaterial } from "../../support/material/factories";

const backend = setUpBackend();
const PDF_BYTES = Buffer.from("%PDF-1.7 notes");
const TEXT_BYTES = Buffer.from("Plain text");
const KEY = { fileKey: "file1" };

function startUpload(fields = {}, caller = TEACHER) {
  const file = { ...KEY, kind: "material", mime: PDF_MIME, sizeBytes: PDF_BYTES.length };
  return backend.call(startUploadContract, caller, { ...file, ...fields });
}

function putBytes(url, body, mime = PDF_MIME) {
  const query = Object.fromEntries(new URL(url).searchParams);
  const headers = { "content-type": mime };
  return backend.services.fileStorage.handleRequest({ method: "PUT", query, headers, body });
}

/** Resolves to the upload URL that it used. */
async function sendBytes(body = PDF_BYTES, mime = PDF_MIME) {
  const { uploadUrl } = await startUpload({ mime, sizeBytes: body.length });
  await putBytes(uploadUrl, body, mime);
  return uploadUrl;
}

const completeUpload = () => backend.call(completeUploadContract, TEACHER, KEY);
const isStored = async () => (await backend.services.fileStorage.readMetadata("file1")) !== null;

async function uploadFile() {
  await sendBytes();
  await completeUpload();
  return backend.get(fileRecords, "file1");
}

function runJobAfter(duration, name) {
  backend.now = addDuration(backend.now, duration);
  return backend.runJob(name);
}

describe("uploading", () => {
  test("a completed upload has a record of its owner, type and size", async () => {
    expect(await uploadFile()).toMatchObject({
      ownerId: TEACHER.id,
      mime: PDF_MIME,
      sizeBytes: PDF_BYTES.length,
    });
  });

  test.each([
    ["an 11 MB image", { mime: "image/jpeg", sizeBytes: 11 * BYTES_PER_MB }, "imageTooLarge"],
    ["a 26 MB PDF", { sizeBytes: 26 * BYTES_PER_MB }, "pdfTooLarge"],
    ["an empty file", { sizeBytes: 0 }, "fileEmpty"],
    ["a PDF in a chat", { kind: "chat" }, "fileTypeUnsupported"],
  ])("%s is refused", async (_description, fields, code) => {
    expect(await getRejectionCode(startUpload(fields))).toBe(code);
  });

  test.each([
    [PDF_MIME, "notAPdf"],
    ["image/jpeg", "imageUnreadable"],
  ])("text that is declared as %s is refused and not kept", async (mime, code) => {
    await sendBytes(TEXT_BYTES, mime);

    expect(await getRejectionCode(completeUpload())).toBe(code);
    expect(await isStored()).toBe(false);
  });

  test("the URL of a refused upload does not work again", async () => {
    const uploadUrl = await sendBytes(TEXT_BYTES);
    await getRejectionCode(completeUpload());

    await putBytes(uploadUrl, TEXT_BYTES);

    expect(await isStored()).toBe(false);
  });

  test("a retry of a refused upload is refused for the same reason", async () => {
    await sendBytes(TEXT_BYTES);
    await getRejectionCode(completeUpload());

    await sendBytes(TEXT_BYTES);

    expect(await getRejectionCode(completeUpload())).toBe("notAPdf");
  });

  test("a stored file of another size than declared is refused and not kept", async () => {
    await startUpload({ sizeBytes: PDF_BYTES.length + 1 });
    const file = { ...KEY, mime: PDF_MIME, sizeBytes: PDF_BYTES.length };
    await putBytes(await backend.services.fileStorage.createUploadUrl(file), PDF_BYTES);

    expect(await getRejectionCode(completeUpload())).toBe("uploadIncomplete");
    expect(await isStored()).toBe(false);
  });

  test("an upload without its bytes cannot be completed", async () => {
    await startUpload();

    expect(await getRejectionCode(completeUpload())).toBe("uploadIncomplete");
  });

  test("an unverified upload has no URL, even for its owner", async () => {
    await sendBytes();

    expect(await getRejectionCode(backend.call(getFileUrlContract, TEACHER, KEY))).toBe("notFound");
  });

  test("a retry is not asked for bytes that have arrived", async () => {
    await sendBytes();

    expect(await startUpload()).toEqual({ uploadUrl: null });
  });

  test("repeating a completed upload changes nothing", async () => {
    const record = await uploadFile();

    await startUpload();
    await completeUpload();

    expect(await backend.list(fileRecords)).toEqual([record]);
  });

  test("another user cannot claim a key in use", async () => {
    await uploadFile();

    expect(await getRejectionCode(startUpload({ kind: "submission" }, STUDENT))).toBe("forbidden");
  });

  test.each([
    ["another user's file", STUDENT, "file1", "material"],
    ["a file of another kind", TEACHER, "file1", "submission"],
    ["an unknown key", TEACHER, "absent", "material"],
  ])("requireOwnedFiles refuses %s", async (_description, caller, fileKey, kind) => {
    await uploadFile();

    const check = requireOwnedFiles({ ...backend.context, caller }, [fileKey], kind);

    expect(await getRejectionCode(check)).toBe("forbidden");
  });
});

describe("cleanup", () => {
  test("an abandoned upload is removed with its bytes", async () => {
    await sendBytes();
    const pending = await backend.get(pendingUploads, "file1");

    await runJobAfter({ hours: 2 }, "removePartialUploads");
    await backend.runTriggers(pendingUploads, pending, null);

    expect(await isStored()).toBe(false);
  });

  test("an upload in progress is left alone", async () => {
    await startUpload();

    await runJobAfter({ minutes: 30 }, "removePartialUploads");

    expect(await backend.list(pendingUploads)).toHaveLength(1);
  });

  test("the end of a pending upload keeps the bytes of a completed file", async () => {
    const record = await uploadFile();

    await backend.runTriggers(pendingUploads, record, null);

    expect(await isStored()).toBe(true);
  });

  test("deleting a file record removes the bytes, however often the trigger runs", async () => {
    const record = await uploadFile();
    await backend.call(removeFileContract, TEACHER, KEY);

    await backend.runTriggers(fileRecords, record, null);
    await backend.runTriggers(fileRecords, record, null);

    expect(await isStored()).toBe(false);
  });

  test("a file stays for a day after it is found unreferenced", async () => {
    await uploadFile();

    await runJobAfter({ days: 1 }, "removeUnreferencedFiles");
    await runJobAfter({ hours: 23 }, "removeUnreferencedFiles");

    expect(await backend.list(fileRecords)).toHaveLength(1);
  });

  test("a file that is still unreferenced a day later is removed", async () => {
    await uploadFile();

    await runJobAfter({ days: 1 }, "removeUnreferencedFiles");
    await runJobAfter({ days: 1 }, "removeUnreferencedFiles");

    expect(await backend.list(fileRecords)).toHaveLength(0);
  });

  test("a reference made during the grace period saves the file", async () => {
    await uploadFile();
    await runJobAfter({ days: 1 }, "removeUnreferencedFiles");

    await backend.save(materials, buildMaterial());
    await runJobAfter({ days: 1 }, "removeUnreferencedFiles");

    expect(await backend.get(fileRecords, "file1")).toMatchObject({ isUnreferenced: false });
  });

  test("the owner cannot remove a file that is still referenced", async () => {
    await uploadFile();
    await backend.save(materials, buildMaterial());

    await backend.call(removeFileContract, TEACHER, KEY);

    expect(await backend.list(fileRecords)).toHaveLength(1);
  });
});
