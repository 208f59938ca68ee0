import { readFileSync } from "node:fs";
import { isEqual } from "es-toolkit";
import { EMULATOR_ENVIRONMENT } from "../../dev/settings";

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface IndexUsage {
  reports?: { index: Omit<Index, "collectionGroup"> & { name: string } }[];
}

/** The emulator runs any query, but it records the composite indexes that production would need. */
export async function assertQueriesAreIndexed(projectId: string): Promise<void> {
  const url = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports = [] } = (await (await fetch(url)).json()) as IndexUsage;
  const { indexes } = JSON.parse(readFileSync("firestore.indexes.json", "utf8")) as {
    indexes: Index[];
  };
  const missing = reports
    .map(({ index }) => ({
      collectionGroup: index.name.split("/").at(-3) ?? "",
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
    }))
    // Compared as JSON text, because the two sides come from different Jest realms.
    .map((index) => JSON.stringify(index))
    .filter((required) => !indexes.some((index) => isEqual(index, JSON.parse(required))));
  if (missing.length > 0) {
    throw new Error(`Add these indexes under firestore/indexes:\n${missing.join(",\n")}`);
  }
}
