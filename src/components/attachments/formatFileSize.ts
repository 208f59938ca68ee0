import { BYTES_PER_MB } from "@tarang/domain/files";
import { round } from "es-toolkit/math/round";
import { i18n } from "../../i18n";

/** `320 KB` or `2.4 MB`. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? i18n.t("files:sizeKb", { size: Math.ceil(sizeBytes / 1024) })
    : i18n.t("files:sizeMb", { size: round(sizeBytes / BYTES_PER_MB, 1) });
}
