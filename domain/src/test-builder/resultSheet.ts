import { z } from "zod";
import { defineContract, idSchema } from "../common";
import type { Attempt } from "../online-tests";

export type ResultRow = Pick<
  Attempt,
  "studentId" | "studentName" | "rank" | "score" | "percentile" | "counts"
>;

export interface ResultSheet {
  /** In order of rank. */
  results: ResultRow[];
  /** The students who were enrolled by the close and made no attempt, by name. */
  absentees: { id: string; name: string }[];
}

export const getResultSheetContract = defineContract({
  name: "getResultSheet",
  access: ["teacher"],
  input: z.object({ testId: idSchema }),
  output: z.custom<ResultSheet>(),
  errors: [],
});
