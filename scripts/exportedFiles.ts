import { readdirSync } from "node:fs";
import { join } from "node:path";

export function listExportedFiles(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}
