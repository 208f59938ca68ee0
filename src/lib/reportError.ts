/** For a background failure that the user cannot act on. Expected connection errors stay quiet. */
export function reportError(error: unknown): void {
  if (!isConnectionError(error)) console.warn(error);
}

/** Whether the same request may succeed later with no change by the user. */
export function isConnectionError(error: unknown): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return code === "offline" || code === "unreachable";
}
