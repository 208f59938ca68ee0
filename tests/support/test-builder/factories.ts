import {
  testDraftPapers,
  testDrafts,
  toDraftDocuments,
  type DraftContent,
} from "@tarang/domain/test-builder";
import type { BackendDriver } from "../../../dev/BackendDriver";
import { BATCH } from "../factories";
import { buildTestContent } from "../online-tests/factories";

export function buildDraftContent(fields: Partial<DraftContent> = {}, batch = BATCH): DraftContent {
  return {
    ...buildTestContent(),
    id: "draft1",
    batchId: batch.id,
    teacherId: batch.teacherId,
    markingPreset: null,
    ...fields,
  };
}

export function buildDraftDocuments(fields: Partial<DraftContent> = {}, batch = BATCH) {
  return toDraftDocuments(buildDraftContent(fields, batch), new Date());
}

export async function saveDraft(
  driver: BackendDriver,
  fields: Partial<DraftContent> = {},
  batch = BATCH,
) {
  const { draft, paper } = buildDraftDocuments(fields, batch);
  await driver.save(testDraftPapers, paper);
  return driver.save(testDrafts, draft);
}
