import { Store } from "../../../../src/lib/store";

const getUri = (fileKey) => `file:///files/${fileKey}`;

/** Each picker gives one file, and every transfer succeeds. */
export function createMockFileServices() {
  return {
    mediaStore: {
      upload: jest.fn(async (file) => file.fileKey),
      urlFor: jest.fn(async (fileKey) => `https://files.test/${fileKey}`),
      remove: jest.fn(async () => {}),
      load: jest.fn(async (fileKey) => getUri(fileKey)),
      downloadProgress: new Store({}),
    },
    fileCache: {
      find: jest.fn(async (fileKey) => getUri(fileKey)),
      add: jest.fn(async () => {}),
      download: jest.fn(async () => {}),
      send: jest.fn(async () => 201),
      readBytes: jest.fn(async (_fileKey, _offset, length) => new Uint8Array(length)),
      setPinned: jest.fn(async () => {}),
      remove: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
    },
    filePicker: {
      requestPermission: jest.fn(async () => true),
      pickImages: jest.fn(async () => [{ uri: "file:///picked/photo.jpg", name: "photo.jpg" }]),
      pickPdfs: jest.fn(async () => [
        {
          uri: "file:///picked/notes.pdf",
          name: "notes.pdf",
          mime: "application/pdf",
          sizeBytes: 2000,
        },
      ]),
      pickDataFile: jest.fn(async () => null),
    },
    compressImage: jest.fn(async ({ uri }) => ({ uri, mime: "image/jpeg", sizeBytes: 1000 })),
    PdfFrame: jest.fn(() => null),
  };
}
