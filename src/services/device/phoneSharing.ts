import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "../Services";

/** `fileName` may contain a user's text, such as a batch name with a slash. */
function getCacheFile(fileName: string): File {
  return new File(Paths.cache, "shared", fileName.replace(/[/\\:*?"<>|#%^`{}[\]]/g, "-"));
}

export const phoneSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareTextFile({ fileName, mime, text }) {
    const file = getCacheFile(fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: mime });
  },
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html });
    const file = getCacheFile(fileName);
    file.parentDirectory.create({ idempotent: true });
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
