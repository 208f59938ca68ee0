import { formatTargetLink, parseTargetLink } from "./target";

test("a formatted link parses to the same target", () => {
  const target = { name: "Course", params: { courseId: "c1", batchId: "b1" } } as const;

  expect(parseTargetLink(formatTargetLink(target))).toEqual(target);
});

test.each([
  "https://example.com/Course?courseId=c1",
  "tarang://open/Unknown?",
  "tarang://open/Course?",
  "tarang://open/Course?courseId=users%2Fu1",
])("%s names no target", (link) => {
  expect(parseTargetLink(link)).toBeNull();
});
