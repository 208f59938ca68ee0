import type { FileRecord } from "@tarang/domain/files";
import { attempts, getAttemptId, onlineTests, testPapers } from "@tarang/domain/online-tests";
import { testDrafts } from "@tarang/domain/test-builder";
import type { Query } from "firebase-admin/firestore";
import {
  getCollection,
  getDocument,
  type CallerContext,
  type Context,
  type FilePolicy,
} from "../core";
import { findActiveEnrollment } from "../courses";

function queryReferences(collection: Query, file: FileRecord): Query {
  return collection
    .where("teacherId", "==", file.ownerId)
    .where("imageKeys", "array-contains", file.id)
    .select();
}

/** A student reads a paper's figures with an attempt, or as a member of the batch once it is ranked. */
async function canReadPaper(context: CallerContext, testId: string): Promise<boolean> {
  const { caller } = context;
  if (await getDocument(context, attempts, getAttemptId(testId, caller.id))) return true;
  const test = await getDocument(context, onlineTests, testId);
  if (test?.status !== "ranked") return false;
  return (await findActiveEnrollment(context, test.batchId, caller.id)) !== null;
}

async function canRead(context: CallerContext, file: FileRecord): Promise<boolean> {
  const { docs } = await queryReferences(getCollection(context, testPapers), file).get();
  const permissions = await Promise.all(docs.map(({ id }) => canReadPaper(context, id)));
  return permissions.includes(true);
}

async function isReferenced(context: Context, file: FileRecord): Promise<boolean> {
  const collections = [getCollection(context, testPapers), getCollection(context, testDrafts)];
  const snapshots = await Promise.all(
    collections.map((collection) => queryReferences(collection, file).limit(1).get()),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}

export const questionFilePolicy: FilePolicy = { canRead, isReferenced };
