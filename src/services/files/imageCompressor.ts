import { AppError } from "@tarang/domain/common";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { UriReader } from "./filePicker";
import type { FileServices, ImageEdit, LocalFile } from "./FileServices";

const TARGET_BYTES = 500_000;

/** 3 megapixels give an A4 page about 180 dpi, at which handwriting is clear. */
const JPEG_ENCODINGS = [
  { format: SaveFormat.JPEG, maxPixelCount: 3_000_000, quality: 0.7 },
  { format: SaveFormat.JPEG, maxPixelCount: 3_000_000, quality: 0.5 },
  { format: SaveFormat.JPEG, maxPixelCount: 2_000_000, quality: 0.45 },
  { format: SaveFormat.JPEG, maxPixelCount: 1_200_000, quality: 0.4 },
];
/** A small PNG is a figure or a screenshot. As a JPEG, its transparent areas would turn black. */
const PNG_ENCODING = { format: SaveFormat.PNG, maxPixelCount: 3_000_000, quality: 1 };

type Context = ReturnType<typeof ImageManipulator.manipulate>;

async function renderImage(source: string | ImageRef, transform?: (context: Context) => void) {
  const context = ImageManipulator.manipulate(source);
  try {
    transform?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function applyEdit(image: ImageRef, edit: ImageEdit): Promise<ImageRef> {
  if (edit.type === "rotate") return renderImage(image, (context) => context.rotate(90));
  const { left, top, right, bottom } = edit.area;
  const rectangle = {
    originX: Math.floor(left * image.width),
    originY: Math.floor(top * image.height),
    width: Math.max(1, Math.floor((right - left) * image.width)),
    height: Math.max(1, Math.floor((bottom - top) * image.height)),
  };
  return renderImage(image, (context) => context.crop(rectangle));
}

async function encodeImage(image: ImageRef, encoding: typeof PNG_ENCODING): Promise<string> {
  const scale = Math.sqrt(encoding.maxPixelCount / (image.width * image.height));
  const resized = await renderImage(image, (context) => {
    if (scale < 1) context.resize({ width: Math.round(image.width * scale) });
  });
  try {
    return (await resized.saveAsync({ format: encoding.format, compress: encoding.quality })).uri;
  } finally {
    resized.release();
  }
}

/** Decoding applies the EXIF orientation, and encoding writes no EXIF, so no location is kept. */
export function createImageCompressor(reader: UriReader): FileServices["compressImage"] {
  async function encodeWithinTarget(image: ImageRef, isPng: boolean): Promise<LocalFile> {
    let file: LocalFile | undefined;
    for (const encoding of isPng ? [PNG_ENCODING, ...JPEG_ENCODINGS] : JPEG_ENCODINGS) {
      const uri = await encodeImage(image, encoding);
      file = { uri, mime: `image/${encoding.format}`, sizeBytes: await reader.getSize(uri) };
      if (file.sizeBytes <= TARGET_BYTES) break;
    }
    return file as LocalFile;
  }

  return async ({ uri, name }, edits) => {
    let image = await renderImage(uri).catch((error: unknown) => {
      throw new AppError("imageUnreadable", {}, { cause: error });
    });
    // A decoded photo holds about 50 MB of native memory, so each one is released at once.
    try {
      for (const edit of edits) {
        const edited = await applyEdit(image, edit);
        image.release();
        image = edited;
      }
      return await encodeWithinTarget(image, /\.png$/i.test(name));
    } finally {
      image.release();
    }
  };
}
