import { AppError } from "@tarang/domain/common";
import { BYTES_PER_MB, PDF_MIME } from "@tarang/domain/files";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import type { FilePicker } from "./FileServices";

/** Reads the URIs that the pickers and the image manipulator return. */
export interface UriReader {
  getSize(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
}

export function createFilePicker(reader: UriReader): FilePicker {
  return {
    async requestPermission(source) {
      const { granted } = await (source === "camera"
        ? ImagePicker.requestCameraPermissionsAsync()
        : ImagePicker.requestMediaLibraryPermissionsAsync());
      return granted;
    },

    async pickImages(source, maxCount) {
      const { assets } = await (source === "camera"
        ? ImagePicker.launchCameraAsync({ mediaTypes: "images" })
        : ImagePicker.launchImageLibraryAsync({
            mediaTypes: "images",
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          }));
      return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? "photo.jpg" }));
    },

    async pickPdfs(isMultiple) {
      // Only a browser would also encode the whole file as base64.
      const options = { type: PDF_MIME, multiple: isMultiple, base64: false };
      const { assets } = await getDocumentAsync(options);
      return Promise.all(
        (assets ?? []).map(async ({ uri, name }) => ({
          uri,
          name,
          mime: PDF_MIME,
          sizeBytes: await reader.getSize(uri),
        })),
      );
    },

    async pickDataFile({ mimes, maxBytes }) {
      const asset = (await getDocumentAsync({ type: mimes, base64: false })).assets?.[0];
      if (!asset) return null;
      if ((await reader.getSize(asset.uri)) > maxBytes) {
        throw new AppError("fileTooLarge", { limitMb: Math.round(maxBytes / BYTES_PER_MB) });
      }
      return { name: asset.name, bytes: await reader.readBytes(asset.uri) };
    },
  };
}
