import { ImageManipulator } from "expo-image-manipulator";
import { createImageCompressor } from "./imageCompressor";

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PHOTO = { uri: "file:///IMG_1.HEIC", name: "IMG_1.HEIC" };

/** A 4000×3000 source. A saved image's URI states its size and quality. */
function createContext(source) {
  let { width, height } = typeof source === "string" ? { width: 4000, height: 3000 } : source;
  const saveAsync = async ({ compress }) => ({ uri: `${width}x${height}@${compress}` });
  return {
    rotate: () => ([width, height] = [height, width]),
    crop: (rectangle) => ({ width, height } = rectangle),
    resize: (size) => ([width, height] = [size.width, (height * size.width) / width]),
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  };
}

function compressImage(image, edits = [], getSize = async () => 1000) {
  return createImageCompressor({ getSize })(image, edits);
}

beforeEach(() => ImageManipulator.manipulate.mockImplementation(createContext));

test("a 12-megapixel HEIC photo becomes a 3-megapixel JPEG", async () => {
  expect(await compressImage(PHOTO)).toMatchObject({ uri: "2000x1500@0.7", mime: "image/jpeg" });
});

test("the quality drops until the photo fits 500 KB", async () => {
  const getSize = async (uri) => (uri.endsWith("@0.7") ? 500_001 : 500_000);

  expect((await compressImage(PHOTO, [], getSize)).uri).toBe("2000x1500@0.5");
});

test("a crop applies to the rotated photo at its full resolution", async () => {
  const area = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

  const { uri } = await compressImage(PHOTO, [{ type: "rotate" }, { type: "crop", area }]);

  expect(uri).toBe("1500x1000@0.7");
});

test("a small PNG stays a PNG", async () => {
  expect((await compressImage({ uri: "file:///a.png", name: "a.png" })).mime).toBe("image/png");
});

test("a picture that cannot be decoded is refused with the reason", async () => {
  const renderAsync = () => Promise.reject(new Error("Unsupported format"));
  ImageManipulator.manipulate.mockReturnValueOnce({ renderAsync, release() {} });

  await expect(compressImage(PHOTO)).rejects.toMatchObject({ code: "imageUnreadable" });
});
