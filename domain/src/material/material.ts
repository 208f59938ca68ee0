import { z } from "zod";
import {
  chapterSchema,
  defineCollection,
  defineContract,
  idSchema,
  MAX_TITLE_LENGTH,
  SYLLABUS_CHAPTERS,
  titleSchema,
} from "../common";

export const MAX_MATERIAL_COUNT = 300;
export const MAX_FILES_PER_UPLOAD = 10;
export const MAX_VIEWED_FILE_COUNT = 2 * MAX_MATERIAL_COUNT;

/** One file of one batch. The id is `{batchId}_{fileKey}`, with the key of its first file. */
export interface Material {
  id: string;
  batchId: string;
  teacherId: string;
  chapter: string;
  title: string;
  fileKey: string;
  mime: string;
  sizeBytes: number;
  /** Shared by files uploaded together, which get one notice. Null on a copy, which gets none. */
  uploadId: string | null;
  /** When the file was added or replaced. Renaming does not change it. */
  updatedAt: Date;
}

export const materials = defineCollection<Material>("materials");

/** The files of one batch that a student has opened. The id is `{batchId}_{studentId}`. */
export interface MaterialViews {
  id: string;
  batchId: string;
  studentId: string;
  fileKeys: string[];
}

export const materialViews = defineCollection<MaterialViews>("materialViews");

export const materialDetailsSchema = z.object({ title: titleSchema, chapter: chapterSchema });
export type MaterialDetails = z.infer<typeof materialDetailsSchema>;

export const materialDestinationSchema = z.object({
  batchIds: z.array(idSchema).min(1, "noBatchSelected"),
  chapter: chapterSchema,
});
export type MaterialDestination = z.infer<typeof materialDestinationSchema>;

/** Adds only the files that the batch lacks, so a retry adds nothing. */
export const addMaterialsContract = defineContract({
  name: "addMaterials",
  access: ["teacher"],
  input: z.object({
    batchId: idSchema,
    uploadId: idSchema,
    chapter: chapterSchema,
    files: z
      .array(z.object({ fileKey: idSchema, title: titleSchema }))
      .min(1)
      .max(MAX_FILES_PER_UPLOAD),
  }),
  output: z.void(),
  errors: ["materialLimitReached"],
  maxCallsPerHour: 200,
});

/** Copies only the files that `toBatchId` lacks, so a second call copies nothing. */
export const copyBatchMaterialContract = defineContract({
  name: "copyBatchMaterial",
  access: ["teacher"],
  input: z.object({ fromBatchId: idSchema, toBatchId: idSchema }),
  output: z.custom<{ copiedCount: number }>(),
  errors: ["materialLimitReached"],
  maxCallsPerHour: 60,
});

/** A replaced file has a new key, so it is new again. */
export function isMaterialNew(material: Material, viewedFileKeys: string[]): boolean {
  return !viewedFileKeys.includes(material.fileKey);
}

function getChapterIndex(chapter: string): number {
  const index = SYLLABUS_CHAPTERS.findIndex((name) => name === chapter);
  return index === -1 ? SYLLABUS_CHAPTERS.length : index;
}

/** Syllabus order, then the teacher's own chapters; within a chapter, "Part 2" before "Part 10". */
export function sortMaterials(items: Material[]): Material[] {
  const collator = new Intl.Collator("en", { numeric: true });
  return [...items].sort(
    (first, second) =>
      getChapterIndex(first.chapter) - getChapterIndex(second.chapter) ||
      collator.compare(first.chapter, second.chapter) ||
      collator.compare(first.title, second.title),
  );
}

/** Keeps the items whose title or chapter contains every word of `searchText`. */
export function searchMaterials(items: Material[], searchText: string): Material[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return items.filter(({ title, chapter }) =>
    words.every((word) => `${title} ${chapter}`.toLowerCase().includes(word)),
  );
}

/** `rolling_motion.pdf` gives `rolling motion`. */
export function suggestTitle(fileName: string): string {
  const baseName = fileName.replace(/\.[a-z]{3,4}$/i, "");
  return baseName.replaceAll("_", " ").trim().slice(0, MAX_TITLE_LENGTH);
}
