import { onlineTests } from "@tarang/domain/online-tests";
import type { publishDraftContract } from "@tarang/domain/test-builder";
import type { z } from "zod";
import { getDocument, type CallerContext } from "../core";
import { publishTest } from "../online-tests";

export async function publishDraft(
  context: CallerContext,
  publication: z.output<typeof publishDraftContract.input>,
) {
  const earlierTest = await getDocument(context, onlineTests, publication.testId);
  await publishTest(context, publication);
  return { wasPublished: earlierTest !== null };
}
