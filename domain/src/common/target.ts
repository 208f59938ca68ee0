import { z } from "zod";
import { idSchema } from "./schemas";

function defineTarget<Name extends string, Params extends z.ZodRawShape>(
  name: Name,
  params: Params,
) {
  return z.object({ name: z.literal(name), params: z.object(params) });
}

const batchTabSchema = z.enum([
  "sessions",
  "material",
  "assignments",
  "tests",
  "leaderboard",
  "students",
]);
export type BatchTab = z.infer<typeof batchTabSchema>;

/** A screen that a notification or a link opens: the route's name and parameters. */
export const targetSchema = z.discriminatedUnion("name", [
  defineTarget("Announcement", { announcementId: idSchema }),
  defineTarget("Assignment", { assignmentId: idSchema }),
  defineTarget("Attendance", { batchId: idSchema, studentId: idSchema }),
  defineTarget("Batch", { batchId: idSchema, tab: batchTabSchema.optional() }),
  defineTarget("BatchFees", { batchId: idSchema }),
  defineTarget("ChatRoom", { threadId: idSchema }),
  defineTarget("Course", { courseId: idSchema, batchId: idSchema.optional() }),
  defineTarget("Doubt", { doubtId: idSchema }),
  defineTarget("Fees", { studentId: idSchema }),
  defineTarget("Inbox", {}),
  defineTarget("LinkedParents", {}),
  defineTarget("Material", { materialId: idSchema }),
  defineTarget("Performance", { studentId: idSchema, batchId: idSchema.optional() }),
  defineTarget("Receipt", { receiptId: idSchema }),
  defineTarget("Session", { sessionId: idSchema }),
  defineTarget("Test", { testId: idSchema }),
]);

export type Target = z.infer<typeof targetSchema>;
export type TargetParams = { [T in Target as T["name"]]: T["params"] };

const LINK_PREFIX = "tarang://open/";

/** For example `tarang://open/Course?courseId=abc`. */
export function formatTargetLink({ name, params }: Target): string {
  return `${LINK_PREFIX}${name}?${new URLSearchParams(params).toString()}`;
}

/** Returns null for a link that names no target. */
export function parseTargetLink(link: string): Target | null {
  if (!link.startsWith(LINK_PREFIX)) return null;
  const [name, query] = link.slice(LINK_PREFIX.length).split("?");
  const params = Object.fromEntries(new URLSearchParams(query));
  return targetSchema.safeParse({ name, params }).data ?? null;
}
