import { chooseIllustration } from "./chooseIllustration";

test.each([
  ["NEET Optics crash course", "prism"],
  ["Electrostatics", "magnet"],
  ["कक्षा 11 यांत्रिकी", "pendulum"],
  ["JEE 2028 full syllabus", "orbit"],
])("the course %s is drawn as a %s", (title, expected) => {
  expect(chooseIllustration(title)).toBe(expected);
});
