import { createMockFileServices } from "../../../tests/support/app/services/mockFileServices";
import { buildAttachment } from "../../../tests/support/files/factories";
import { createMediaStore } from "./mediaStore";

function setUpStore(uploadUrl = "https://files.test/upload") {
  const { fileCache } = createMockFileServices();
  const callFunction = jest.fn(async () => ({ uploadUrl, url: "https://files.test/download" }));
  const listCalls = () => callFunction.mock.calls.map(([contract]) => contract.name);
  return { fileCache, listCalls, store: createMediaStore(callFunction, fileCache) };
}

test("bytes that have already arrived are not sent again", async () => {
  const { store, fileCache } = setUpStore(null);

  await store.upload(buildAttachment(), "doubt");

  expect(fileCache.send).not.toHaveBeenCalled();
});

test("an upload whose earlier response was lost is completed", async () => {
  const { store, fileCache, listCalls } = setUpStore();
  fileCache.send.mockResolvedValue(409);

  await store.upload(buildAttachment(), "doubt");

  expect(listCalls()).toEqual(["startUpload", "completeUpload"]);
});

test("an upload that is cut off fails as a connection error", async () => {
  const { store, fileCache } = setUpStore();
  fileCache.send.mockRejectedValue(new Error("Connection reset"));

  await expect(store.upload(buildAttachment(), "doubt")).rejects.toMatchObject({
    code: "unreachable",
  });
});

test("a file on the phone loads without a request", async () => {
  const { store, listCalls } = setUpStore();

  await store.load("file1");

  expect(listCalls()).toEqual([]);
});

test("parallel loads of one file share a download", async () => {
  const { store, fileCache } = setUpStore();
  fileCache.find.mockResolvedValueOnce(null);

  await Promise.all([store.load("file1"), store.load("file1")]);

  expect(fileCache.download).toHaveBeenCalledTimes(1);
});

test("a failed download leaves no progress behind", async () => {
  const { store, fileCache } = setUpStore();
  fileCache.find.mockResolvedValue(null);
  fileCache.download.mockRejectedValue(new Error("Connection reset"));

  await expect(store.load("file1")).rejects.toThrow("unreachable");

  expect(store.downloadProgress.get()).toEqual({});
});
