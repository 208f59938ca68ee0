import {
  copyBatchTestsContract,
  getResultSheetContract,
  publishDraftContract,
  readWorkbookContract,
  testDraftPapers,
  testDrafts,
} from "@tarang/domain/test-builder";
import { defineCallable, defineUserData, type Feature } from "../core";
import { copyBatchTests } from "./copying";
import { publishDraft } from "./publishDraft";
import { getResultSheet } from "./resultSheet";
import { readWorkbook } from "./workbook";

const OWNED_BY_TEACHER = { idField: "teacherId", isExported: true, onPurge: "delete" } as const;

export const testBuilderFeature: Feature = {
  callables: [
    defineCallable(publishDraftContract, publishDraft),
    defineCallable(readWorkbookContract, readWorkbook),
    defineCallable(copyBatchTestsContract, copyBatchTests),
    defineCallable(getResultSheetContract, getResultSheet),
  ],
  userData: [
    defineUserData({ collection: testDrafts, ...OWNED_BY_TEACHER }),
    defineUserData({ collection: testDraftPapers, ...OWNED_BY_TEACHER }),
  ],
};
