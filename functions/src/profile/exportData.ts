import { AppError } from "@tarang/domain/common";
import { omit, uniqBy } from "es-toolkit";
import {
  consumeRateLimit,
  listDocuments,
  type CallerContext,
  type UserDataLocation,
} from "../core";
import { queryUserDocuments } from "./userDocuments";

const EXPORTS_PER_USER = { name: "dataExport", maxCount: 5, windowMin: 24 * 60 };
/** A callable's response holds 32 MB, and the JSON text is escaped once more inside it. */
const MAX_EXPORT_BYTES = 20_000_000;

export async function exportMyData(context: CallerContext, locations: UserDataLocation[]) {
  const { caller } = context;
  await consumeRateLimit(context, EXPORTS_PER_USER, caller.id);

  const records: Record<string, { id: string }[]> = {};
  for (const location of locations.filter(({ isExported }) => isExported)) {
    const { name } = location.collection;
    const documents = await listDocuments(queryUserDocuments(context, location, caller.id));
    if (documents.length > 0)
      records[name] = uniqBy([...(records[name] ?? []), ...documents], ({ id }) => id);
  }

  const account = omit(caller, ["pushTokens"]);
  const json = JSON.stringify({ exportedAt: context.getNow(), account, records }, null, 2);
  if (Buffer.byteLength(json) > MAX_EXPORT_BYTES) throw new AppError("exportTooLarge");
  return { json };
}
