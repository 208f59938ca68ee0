import { onlineManager } from "@tanstack/react-query";
import { AppError, type ErrorCode, type ErrorValues } from "@tarang/domain/common";
import { TimeoutError } from "es-toolkit/error/TimeoutError";

interface FirebaseFailure {
  code?: string;
  details?: { code?: ErrorCode; values?: ErrorValues };
}

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  "permission-denied": "forbidden",
  "not-found": "notFound",
  unauthenticated: "unauthenticated",
  unavailable: "unreachable",
  "deadline-exceeded": "unreachable",
  "auth/network-request-failed": "unreachable",
  // The SDK reports a failed connection and a crashed function alike; both are worth a retry.
  "functions/internal": "unreachable",
  "functions/unavailable": "unreachable",
  "functions/resource-exhausted": "unreachable",
  "functions/deadline-exceeded": "unreachable",
  "functions/unauthenticated": "unauthenticated",
};

export function toAppError(error: unknown): AppError {
  if (error instanceof TimeoutError) return new AppError("unreachable");
  const { code = "", details } = error as FirebaseFailure;
  const errorCode = details?.code ?? ERROR_CODES_BY_FIREBASE_CODE[code] ?? "unknown";
  return new AppError(errorCode, details?.values, { cause: error });
}

/** Runs one network request, and reports its failure as an `AppError`. */
export async function sendRequest<T>(request: () => Promise<T>): Promise<T> {
  if (!onlineManager.isOnline()) throw new AppError("offline");
  try {
    return await request();
  } catch (error) {
    throw toAppError(error);
  }
}
