import { difference } from "es-toolkit";
import { FieldValue } from "firebase/firestore";

// Each function returns patches by description. A patch makes a valid write invalid in one way.

const WRONG_TYPE_VALUE = { isUnexpected: true };
const OTHER_USER = { id: "stranger1", name: "Another Name" };

function getOtherValue(value) {
  if (value instanceof Date) return new Date(value.getTime() + 1000);
  if (typeof value === "boolean") return !value;
  if (typeof value === "number") return value + 1;
  return Array.isArray(value) ? [...value, "other"] : "other";
}

export function listCreateTamperings({ id, ...fields }, author) {
  const patches = { "an extra field": { isExtra: true } };
  if (id.includes(author.id)) {
    patches["another user's document id"] = { id: id.replace(author.id, OTHER_USER.id) };
  }
  for (const [name, value] of Object.entries(fields)) {
    patches[`${name} of the wrong type`] = { [name]: WRONG_TYPE_VALUE };
    if (value instanceof FieldValue) patches[`a forged ${name}`] = { [name]: new Date(0) };
    if (value === author.id) patches[`another user's ${name}`] = { [name]: OTHER_USER.id };
    if (value === author.name) patches[`another user's ${name}`] = { [name]: OTHER_USER.name };
  }
  return patches;
}

export function listUpdateTamperings({ document, update, editableFields = Object.keys(update) }) {
  const patches = { "an extra field": { isExtra: true } };
  for (const name of difference(Object.keys(document), ["id", ...editableFields])) {
    patches[`a changed ${name}`] = { [name]: getOtherValue(document[name]) };
  }
  for (const name of editableFields) {
    patches[`${name} of the wrong type`] = { [name]: WRONG_TYPE_VALUE };
    if (update[name] instanceof FieldValue) patches[`a forged ${name}`] = { [name]: new Date(0) };
  }
  return patches;
}
