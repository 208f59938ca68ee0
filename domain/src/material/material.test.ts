import { searchMaterials, sortMaterials, suggestTitle } from "./material";

const listTitles = (items) => items.map(({ title }) => title);

test("chapters follow the syllabus, and the teacher's own come last", () => {
  const items = ["Basic calculus", "Waves", "Laws of motion"].map((chapter) => ({
    chapter,
    title: chapter,
  }));

  expect(listTitles(sortMaterials(items))).toEqual(["Laws of motion", "Waves", "Basic calculus"]);
});

test("numbers in titles sort by value", () => {
  const items = ["Part 10", "Part 2"].map((title) => ({ chapter: "Waves", title }));

  expect(listTitles(sortMaterials(items))).toEqual(["Part 2", "Part 10"]);
});

test("a search needs every word, in the title or the chapter, in any case", () => {
  const items = [
    { chapter: "Waves", title: "Formula sheet" },
    { chapter: "Atoms", title: "Formula list" },
  ];

  expect(listTitles(searchMaterials(items, " WAVES formula "))).toEqual(["Formula sheet"]);
});

test.each([
  ["rolling_motion.pdf", "rolling motion"],
  ["Exercise 4.2.PDF", "Exercise 4.2"],
  ["Exercise 4.12", "Exercise 4.12"],
])("the file %s suggests the title %s", (fileName, expected) => {
  expect(suggestTitle(fileName)).toBe(expected);
});
