import { enrollments, wasActivatedBefore } from "@tarang/domain/courses";
import { attempts } from "@tarang/domain/online-tests";
import { countsInBatch } from "@tarang/domain/student-performance";
import type { ResultRow, ResultSheet } from "@tarang/domain/test-builder";
import { sortBy } from "es-toolkit";
import { getCollection, listDocuments, type CallerContext } from "../core";
import { requireOwnedTest } from "../online-tests";

const RESULT_FIELDS: (keyof ResultRow)[] = [
  "studentId",
  "studentName",
  "rank",
  "score",
  "percentile",
  "counts",
];

export async function getResultSheet(
  context: CallerContext,
  { testId }: { testId: string },
): Promise<ResultSheet> {
  const test = await requireOwnedTest(context, testId);
  const [snapshot, batchEnrollments] = await Promise.all([
    getCollection(context, attempts)
      .where("testId", "==", testId)
      .select(...RESULT_FIELDS)
      .get(),
    listDocuments(getCollection(context, enrollments).where("batchId", "==", test.batchId)),
  ]);
  const results = snapshot.docs.map((document) => document.data() as ResultRow);
  const presentIds = new Set(results.map(({ studentId }) => studentId));
  const absentees = batchEnrollments
    .filter(countsInBatch)
    .filter(
      (enrollment) =>
        !presentIds.has(enrollment.studentId) && wasActivatedBefore(enrollment, test.closesAt),
    )
    .map(({ studentId, studentName }) => ({ id: studentId, name: studentName }));
  return {
    results: sortBy(results, ["rank", "studentName"]),
    absentees: sortBy(absentees, ["name"]),
  };
}
