import { AppError } from "@tarang/domain/common";
import { attempts, onlineTests, testPapers } from "@tarang/domain/online-tests";
import {
  fromDraftDocuments,
  fromPublishedTest,
  testDraftPapers,
  testDrafts,
  toDraftDocuments,
  type DraftContent,
} from "@tarang/domain/test-builder";
import { omit } from "es-toolkit/object/omit";
import { serverTimestamp } from "firebase/firestore";
import { deleteDocument, setDocument, type Database } from "../../../services";

export const DRAFT_OUTBOX_KIND = "testDraft";

/** The newest state of a draft, in the outbox under the draft's id. Null deletes the draft. */
export type DraftPayload = DraftContent | null;

/** `locked` is a published test with attempts: only its keys, solutions and wording may change. */
export type EditingMode = "draft" | "published" | "locked";

export interface EditedTest {
  content: DraftContent;
  mode: EditingMode;
  hasChanges: boolean;
}

export function writeDraft(database: Database, id: string, payload: DraftPayload): Promise<void> {
  if (payload === null) {
    return database.commit(deleteDocument(testDrafts, id), deleteDocument(testDraftPapers, id));
  }
  const { draft, paper } = toDraftDocuments(payload, new Date());
  return database.commit(
    setDocument(testDrafts, id, { ...omit(draft, ["id"]), updatedAt: serverTimestamp() }),
    setDocument(testDraftPapers, id, omit(paper, ["id"])),
  );
}

export async function loadDraft(database: Database, id: string): Promise<EditedTest | null> {
  const [draft, paper] = await Promise.all([
    database.getDocument(testDrafts, id),
    database.getDocument(testDraftPapers, id),
  ]);
  if (!draft || !paper) return null;
  return { content: fromDraftDocuments(draft, paper), mode: "draft", hasChanges: false };
}

export async function loadPublishedTest(database: Database, id: string): Promise<EditedTest> {
  const [test, paper] = await Promise.all([
    database.getDocument(onlineTests, id),
    database.getDocument(testPapers, id),
  ]);
  if (!test || !paper) throw new AppError("notFound");
  const attemptCount = await database.getCount({
    collection: attempts,
    where: [
      ["teacherId", "==", test.teacherId],
      ["testId", "==", id],
    ],
    limit: 1,
  });
  const mode = attemptCount > 0 ? "locked" : "published";
  return { content: fromPublishedTest(test, paper.questions), mode, hasChanges: false };
}
