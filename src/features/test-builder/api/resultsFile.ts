import { serializeCsv } from "@tarang/domain/common";
import type { OnlineTest } from "@tarang/domain/online-tests";
import type { ResultSheet } from "@tarang/domain/test-builder";
import type { TFunction } from "i18next";

const COLUMNS = [
  "rank",
  "student",
  "status",
  "score",
  "maxScore",
  "percentile",
  "correct",
  "partial",
  "wrong",
  "skipped",
] as const;

/** Characters that a file name cannot hold on Android, iOS or Windows. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;
const MAX_FILE_NAME_LENGTH = 60;

export function createResultsFile(
  test: OnlineTest,
  { results, absentees }: ResultSheet,
  t: TFunction<"testBuilder">,
) {
  const text = serializeCsv([
    COLUMNS.map((column) => t(`csv.${column}`)),
    ...results.map(({ rank, studentName, score, percentile, counts }) => [
      ...[rank, studentName, t("csv.present"), score, test.maxScore, percentile],
      ...(counts ? [counts.correct, counts.partial, counts.wrong, counts.skipped] : []),
    ]),
    ...absentees.map(({ name }) => [null, name, t("report.absent")]),
  ]);
  const baseName = test.title.replace(RESERVED_CHARACTERS, "-").slice(0, MAX_FILE_NAME_LENGTH);
  return { fileName: `${baseName}.csv`, mime: "text/csv", text };
}
