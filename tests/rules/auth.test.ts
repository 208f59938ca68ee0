import { access } from "../access/auth";
import { describeCollectionAccess, setUpRules } from "../support/backend";
import { STUDENT } from "../support/factories";

const rules = setUpRules();

describeCollectionAccess(rules, access);

test.each([
  ["role", { role: "teacher" }],
  ["contact", { phone: "+919876543210" }],
  ["creation time", { createdAt: new Date() }],
  ["name to an empty one", { name: "" }],
  ["name to 61 characters", { name: "a".repeat(61) }],
  ["push tokens to 21 of them", { pushTokens: Array(21).fill("token") }],
  ["language to an unknown one", { language: "fr" }],
])("a user cannot change their %s", async (_description, patch) => {
  const change = { id: STUDENT.id, ...patch };

  expect(await rules.tryCountedWrite(STUDENT, "update", "users", change, "rename")).toBe(false);
});
