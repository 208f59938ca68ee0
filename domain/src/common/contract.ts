import type { z } from "zod";
import type { ErrorCode } from "./errors";
import type { Role } from "./role";

/** Types both ends of one callable function. */
export interface Contract<Input extends z.ZodType = z.ZodType, Output = unknown> {
  name: string;
  /** The roles that may call it. `"public"` needs no account. */
  access: "public" | readonly Role[];
  input: Input;
  /** Carries the result's type only: `z.custom<Result>()` or `z.void()`. */
  output: z.ZodType<Output>;
  /** The codes that the handler throws, beside the common ones. */
  errors: readonly ErrorCode[];
  /** Per account. A call that notifies someone or fans out sets it; further calls are `rateLimited`. */
  maxCallsPerHour?: number;
}

export function defineContract<Input extends z.ZodType, Output>(
  contract: Contract<Input, Output>,
): Contract<Input, Output> {
  return contract;
}

export const FUNCTIONS_REGION = "asia-south1";
