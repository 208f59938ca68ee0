import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { isEqual, uniqWith } from "es-toolkit";

interface IndexFile {
  indexes: unknown[];
  fieldOverrides: unknown[];
}

function readSources(directory: string): { name: string; text: string }[] {
  return readdirSync(directory)
    .sort()
    .map((name) => ({ name, text: readFileSync(join(directory, name), "utf8") }));
}

function buildRules(): string {
  const sections = readSources("firestore/rules").map(({ name, text }) =>
    `// ${name}\n\n${text}`.replace(/^(?=.)/gm, "    "),
  );
  return `// Generated from firestore/rules by \`npm run build:firestore\`. What is not allowed is denied.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
${sections.join("\n")}  }
}
`;
}

function buildIndexes(): string {
  const files = readSources("firestore/indexes").map(({ text }) => JSON.parse(text) as IndexFile);
  const merged: IndexFile = {
    indexes: uniqWith(
      files.flatMap((file) => file.indexes),
      isEqual,
    ),
    fieldOverrides: files.flatMap((file) => file.fieldOverrides),
  };
  return `${JSON.stringify(merged, null, 2)}\n`;
}

// Firebase reads one rules file and one index file; the sources are kept per feature.
writeFileSync("firestore.rules", buildRules());
writeFileSync("firestore.indexes.json", buildIndexes());
