import { abbreviateName, getFirstName, getInitials } from "./names";

test("getFirstName ignores surrounding spaces", () => {
  expect(getFirstName("  Diya  Patel")).toBe("Diya");
});

test.each([
  ["Diya Patel", "Diya P."],
  ["Aadhya Lakshmi iyer", "Aadhya I."],
  ["Tenzin", "Tenzin"],
])("abbreviateName turns %s into %s", (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test.each([
  ["Aadhya Lakshmi iyer", "AI"],
  [" Tenzin ", "T"],
])("getInitials turns %s into %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
