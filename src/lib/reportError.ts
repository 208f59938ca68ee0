import { getErrorCode } from "@tarang/domain/common";

/** For a background failure that the user cannot act on. Expected connection errors stay quiet. */
export function reportError(error: unknown): void {
  if (!isConnectionError(error)) console.warn(error);
}

/** Whether the same request may succeed later with no change by the user. */
export function isConnectionError(error: unknown): boolean {
  return ["offline", "unreachable"].includes(getErrorCode(error));
}

/** Whether the requested data was removed, or this account may not read it. */
export function isRefusal(error: unknown): boolean {
  return ["forbidden", "notFound", "notEnrolled"].includes(getErrorCode(error));
}
