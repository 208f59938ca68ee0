import { File, Paths } from "expo-file-system";
import { phoneFileCache } from "./phoneFileCache";

const mockUris = new Set();

jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return [...mockUris].some((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    create() {}
    delete() {
      for (const uri of mockUris) if (`${uri}/`.startsWith(`${this.uri}/`)) mockUris.delete(uri);
    }
    moveSync(target) {
      mockUris.delete(this.uri);
      mockUris.add(target.uri);
    }
  }
  Entry.downloadFileAsync = jest.fn(async (_url, file) => void mockUris.add(file.uri));
  return { File: Entry, Directory: Entry, Paths: { document: "documents", cache: "cache" } };
});

const downloadFile = (fileKey) => phoneFileCache.download(fileKey, "https://files.test", () => {});

function interruptNextDownload() {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    mockUris.add(file.uri);
    throw new Error("Interrupted");
  });
}

beforeEach(() => {
  mockUris.clear();
  Paths.availableDiskSpace = 1e9;
});

test("an interrupted download leaves no file", async () => {
  interruptNextDownload();

  await expect(downloadFile("file1")).rejects.toThrow("Interrupted");

  expect([...mockUris]).toEqual([]);
});

test("a download that fails on a full phone says so", async () => {
  Paths.availableDiskSpace = 0;
  interruptNextDownload();

  await expect(downloadFile("file1")).rejects.toThrow("phoneStorageFull");
});

test("a pinned file leaves the directory that the system evicts", async () => {
  await downloadFile("file1");

  await phoneFileCache.setPinned("file1", true);

  expect(await phoneFileCache.find("file1")).toBe("documents/files/file1");
});

test("an absent file cannot be pinned", async () => {
  await expect(phoneFileCache.setPinned("file1", true)).rejects.toThrow("fileMissing");
});

test("clearing removes pinned files too", async () => {
  await downloadFile("file1");
  await downloadFile("file2");
  await phoneFileCache.setPinned("file1", true);

  await phoneFileCache.clear();

  expect([...mockUris]).toEqual([]);
});

test("clearing removes picked and shared copies, and not the app's assets", async () => {
  const assetUri = "cache/ExponentAsset-font.ttf";
  for (const uri of ["cache/ImagePicker/a.jpg", "cache/shared/fees.csv", assetUri])
    mockUris.add(uri);

  await phoneFileCache.clear();

  expect([...mockUris]).toEqual([assetUri]);
});
