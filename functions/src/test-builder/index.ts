import { onlineTests } from "@tarang/domain/online-tests";
import {
  copyBatchTestsContract,
  getResultSheetContract,
  publishDraftContract,
  readWorkbookContract,
  testDraftPapers,
  testDrafts,
} from "@tarang/domain/test-builder";
import {
  consumeRateLimit,
  defineCallable,
  defineUserData,
  getDocument,
  type Feature,
  type RateLimit,
} from "../core";
import { publishTest } from "../online-tests";
import { copyBatchTests } from "./copying";
import { getResultSheet } from "./resultSheet";
import { readWorksheets } from "./workbook";

const WORKBOOK_LIMIT: RateLimit = { name: "readWorkbook", maxCount: 60, windowMin: 60 };
const OWNED_BY_TEACHER = { idField: "teacherId", isExported: true, onPurge: "delete" } as const;

export const testBuilderFeature: Feature = {
  callables: [
    defineCallable(publishDraftContract, async (context, publication) => {
      const earlierTest = await getDocument(context, onlineTests, publication.testId);
      await publishTest(context, publication);
      return { wasPublished: earlierTest !== null };
    }),
    defineCallable(readWorkbookContract, async (context, { bytes }) => {
      await consumeRateLimit(context, WORKBOOK_LIMIT, context.caller.id);
      return readWorksheets(bytes);
    }),
    defineCallable(copyBatchTestsContract, copyBatchTests),
    defineCallable(getResultSheetContract, getResultSheet),
  ],
  userData: [
    defineUserData({ collection: testDrafts, ...OWNED_BY_TEACHER }),
    defineUserData({ collection: testDraftPapers, ...OWNED_BY_TEACHER }),
  ],
};
