import { serializeCsv } from "./csv";

test.each(["=SUM(A1)", "+1", "@name", "=A1\nB"])("keeps the name %j as text", (name) => {
  expect(serializeCsv([[name]])).toBe(`\uFEFF"'${name}"`);
});

test("keeps a negative score as a number", () => {
  expect(serializeCsv([["Diya", -1]])).toBe("\uFEFFDiya,-1");
});
