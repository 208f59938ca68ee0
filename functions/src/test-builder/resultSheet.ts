import { attempts } from "@tarang/domain/online-tests";
import type { ResultRow, ResultSheet } from "@tarang/domain/test-builder";
import { sortBy } from "es-toolkit";
import { getCollection, type CallerContext } from "../core";
import { listActiveEnrollments } from "../courses";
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
  const [snapshot, enrollments] = await Promise.all([
    getCollection(context, attempts)
      .where("testId", "==", testId)
      .select(...RESULT_FIELDS)
      .get(),
    listActiveEnrollments(context, test.batchId),
  ]);
  const results = snapshot.docs.map((document) => document.data() as ResultRow);
  const presentIds = new Set(results.map(({ studentId }) => studentId));
  const absentees = enrollments
    .filter(
      ({ studentId, activatedAt }) =>
        !presentIds.has(studentId) && activatedAt !== null && activatedAt < test.closesAt,
    )
    .map(({ studentId, studentName }) => ({ id: studentId, name: studentName }));
  return {
    results: sortBy(results, ["rank", "studentName"]),
    absentees: sortBy(absentees, ["name"]),
  };
}
