import { readdirSync, readFileSync } from "node:fs";
import { FILE_KINDS } from "@tarang/domain/files";
import { difference } from "es-toolkit";
import { callables } from "../../functions/src/features";
import { accessMatrix } from "../support/backend/accessMatrix";

function listMatches(directory, pattern) {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(ts|rules)$/.test(path))
    .flatMap((path) => [...readFileSync(`${directory}/${path}`, "utf8").matchAll(pattern)])
    .map((match) => match[1]);
}

const DEFINED_COLLECTION = /= defineCollection<[^(]*\(\s*"(\w+)"/g;
const coveredCollections = accessMatrix.collections.map((row) => row.collection.name);

test.each([
  ["domain/src", DEFINED_COLLECTION],
  ["functions/src", DEFINED_COLLECTION],
  ["firestore/rules", /match \/(\w+)\//g],
])("every collection in %s has a row in the access matrix", (directory, pattern) => {
  const collectionNames = listMatches(directory, pattern);

  expect(collectionNames).not.toEqual([]);
  expect(difference(collectionNames, coveredCollections)).toEqual([]);
});

test("every callable has a row in the access matrix", () => {
  const getName = ({ contract }) => contract.name;

  expect(difference(callables.map(getName), accessMatrix.callables.map(getName))).toEqual([]);
});

test("every file kind has a row in the access matrix", () => {
  expect(
    difference(
      FILE_KINDS,
      accessMatrix.files.map(({ kind }) => kind),
    ),
  ).toEqual([]);
});
