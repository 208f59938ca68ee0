import type { User } from "@tarang/domain/auth";
import type { Batch } from "@tarang/domain/courses";
import { materials, type Material } from "@tarang/domain/material";
import type { BackendDriver } from "../../../dev/BackendDriver";
import { uploadSeedFile, type SeedFile } from "../../../dev/seed/files";
import { buildMaterial } from "./factories";

/** Uploads `file` and adds it to `batch`. With `fields.id`, it replaces that material's file. */
export async function publishMaterial(
  backend: BackendDriver,
  { teacher, batch }: { teacher: User; batch: Batch },
  file: SeedFile,
  fields: Partial<Material> = {},
): Promise<Material> {
  const { name: _name, ...stored } = await uploadSeedFile(backend, teacher, "material", file);
  const material = buildMaterial({ ...stored, uploadId: stored.fileKey, ...fields }, batch);
  return backend.save(materials, material);
}
