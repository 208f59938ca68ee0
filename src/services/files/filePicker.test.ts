import { BYTES_PER_MB } from "@tarang/domain/files";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { createFilePicker } from "./filePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const picker = createFilePicker({
  getSize: async () => 2 * BYTES_PER_MB,
  readBytes: async () => BYTES,
});

function pickDataFile(limitMb) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///a", name: "questions.csv" }] });
  return picker.pickDataFile({ mimes: ["text/csv"], maxBytes: limitMb * BYTES_PER_MB });
}

test("a cancelled gallery gives no files", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickImages("gallery", 3)).toEqual([]);
});

test("a data file comes with its name and bytes", async () => {
  expect(await pickDataFile(2)).toEqual({ name: "questions.csv", bytes: BYTES });
});

test("a data file over the limit is refused", async () => {
  await expect(pickDataFile(1)).rejects.toMatchObject({ code: "fileTooLarge" });
});
