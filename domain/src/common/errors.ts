import type { AssignmentsErrorCode } from "../assignments/errorCodes";
import type { AuthErrorCode } from "../auth/errorCodes";
import type { CoursesErrorCode } from "../courses/errorCodes";
import type { DoubtsErrorCode } from "../doubts/errorCodes";
import type { FeesErrorCode } from "../fees/errorCodes";
import type { FilesErrorCode } from "../files/errorCodes";
import type { LiveClassErrorCode } from "../live-class/errorCodes";
import type { MaterialErrorCode } from "../material/errorCodes";
import type { OnlineTestsErrorCode } from "../online-tests/errorCodes";
import type { ParentsErrorCode } from "../parents/errorCodes";
import type { ProfileErrorCode } from "../profile/errorCodes";
import type { RecordingsErrorCode } from "../recordings/errorCodes";
import type { SessionsErrorCode } from "../sessions/errorCodes";
import type { StudentPerformanceErrorCode } from "../student-performance/errorCodes";
import type { TestBuilderErrorCode } from "../test-builder/errorCodes";

/** Codes that any request or field can produce. */
export const COMMON_ERROR_CODES = [
  "unauthenticated",
  "forbidden",
  "notFound",
  "invalidInput",
  "rateLimited",
  "hourlyLimitReached",
  "offline",
  "unreachable",
  "unknown",
  "invalidAmount",
  "amountTooLarge",
] as const;
export type CommonErrorCode = (typeof COMMON_ERROR_CODES)[number];

export type ErrorCode =
  | CommonErrorCode
  | AssignmentsErrorCode
  | AuthErrorCode
  | CoursesErrorCode
  | DoubtsErrorCode
  | FeesErrorCode
  | FilesErrorCode
  | LiveClassErrorCode
  | MaterialErrorCode
  | OnlineTestsErrorCode
  | ParentsErrorCode
  | ProfileErrorCode
  | RecordingsErrorCode
  | SessionsErrorCode
  | StudentPerformanceErrorCode
  | TestBuilderErrorCode;

export type ErrorValues = Record<string, string | number>;

/** An expected failure. The app shows the sentence for `code`, filled in with `values`. */
export class AppError extends Error {
  override readonly name = "AppError";

  constructor(
    readonly code: ErrorCode,
    readonly values: ErrorValues = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(values)}`, options);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : "unknown";
}
