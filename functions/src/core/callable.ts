import { users, type User } from "@tarang/domain/auth";
import { AppError, type Contract } from "@tarang/domain/common";
import type { z } from "zod";
import type { CallerContext, PublicContext } from "./context";
import { getDocument } from "./firestore";
import { consumeRateLimit } from "./rateLimit";

export interface Callable {
  contract: Contract;
  run: (context: PublicContext, input: unknown) => Promise<unknown>;
}

type Handler<HandlerContext, Input extends z.ZodType, Output> = (
  context: HandlerContext,
  input: z.output<Input>,
) => Promise<NoInfer<Output>>;

function parseInput<Input extends z.ZodType>(schema: Input, input: unknown): z.output<Input> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const paths = result.error.issues.map((issue) => issue.path.join("."));
  throw new AppError("invalidInput", { paths: paths.slice(0, 10).join(", ") });
}

/** Reads the user document, because an ID token outlives a deletion request by up to an hour. */
async function authorizeCaller(context: PublicContext, { access }: Contract): Promise<User> {
  const caller = context.userId === null ? null : await getDocument(context, users, context.userId);
  if (caller?.status !== "active") throw new AppError("unauthenticated");
  if (access !== "public" && !access.includes(caller.role)) throw new AppError("forbidden");
  return caller;
}

async function countCall(context: CallerContext, { name, maxCallsPerHour }: Contract) {
  if (maxCallsPerHour === undefined) return;
  const limit = { name, maxCount: maxCallsPerHour, windowMin: 60 };
  await consumeRateLimit(context, limit, context.caller.id);
}

/** Runs `handler` after checking sign-in, account status, role, input and rate. */
export function defineCallable<Input extends z.ZodType, Output>(
  contract: Contract<Input, Output>,
  handler: Handler<CallerContext, Input, Output>,
): Callable {
  return {
    contract,
    run: async (context, input) => {
      const callerContext = { ...context, caller: await authorizeCaller(context, contract) };
      const parsedInput = parseInput(contract.input, input);
      await countCall(callerContext, contract);
      return handler(callerContext, parsedInput);
    },
  };
}

/** Runs `handler` for anyone, after checking the input. */
export function definePublicCallable<Input extends z.ZodType, Output>(
  contract: Contract<Input, Output>,
  handler: Handler<PublicContext, Input, Output>,
): Callable {
  return {
    contract,
    run: async (context, input) => handler(context, parseInput(contract.input, input)),
  };
}
