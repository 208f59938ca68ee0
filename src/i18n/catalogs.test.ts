import { flattenObject, mapValues, uniq } from "es-toolkit";
import { en } from "./en";
import { hi } from "./hi";

function listPlaceholders(text) {
  return uniq(text.match(/{{.+?}}/g) ?? []).sort();
}

test("the Hindi catalog has the keys and placeholders of the English one", () => {
  const expected = mapValues(flattenObject(en), listPlaceholders);

  expect(mapValues(flattenObject(hi), listPlaceholders)).toEqual(expected);
});

test("every plural has both forms", () => {
  const keys = Object.keys(flattenObject(en));
  const listStems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(listStems("_one")).toEqual(listStems("_other"));
});
