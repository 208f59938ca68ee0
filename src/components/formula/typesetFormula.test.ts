import fc from "fast-check";
import { SYMBOLS } from "./symbols";
import { typesetFormula } from "./typesetFormula";

test("a fraction extends above and below the baseline", () => {
  const drawing = typesetFormula("\\frac{2}{5}", false);

  expect(Math.min(drawing.ascentEm, drawing.depthEm)).toBeGreaterThan(0.3);
});

test("a repeated formula comes from the cache", () => {
  expect(typesetFormula("mc^2", false)).toBe(typesetFormula("mc^2", false));
});

test.each([
  "5\\,\\AA",
  "F = ma \\tag{1}",
  ...SYMBOLS.map(({ tex }) => `x ${tex.replace("|", "y")}`),
])("%s is typeset", (tex) => {
  expect(typesetFormula(tex, true)).not.toBeNull();
});

test("Devanagari text stays one run, so that its conjuncts form", () => {
  expect(typesetFormula("\\text{त्वरण}", false).shapes).toMatchObject([{ text: "त्वरण" }]);
});

test.each([
  ["an unknown command", "\\nosuchcommand"],
  ["an unclosed group", "\\frac{1}{"],
  ["a recursive macro", "\\def\\a{\\a\\a}\\a"],
  ["a recursive command", "\\newcommand{\\a}{\\a\\a}\\a"],
  ["a recursive operator", "\\DeclareMathOperator{\\a}{\\a\\a}\\a"],
  ["a huge column count", "\\begin{alignat}{999999999}x\\end{alignat}"],
  ["a huge rule", "\\rule{9999em}{9999em}"],
  ["300 nested roots", `${"\\sqrt{".repeat(300)}x${"}".repeat(300)}`],
])("%s is refused", (_description, tex) => {
  expect(typesetFormula(tex, true)).toBeNull();
});

test("any sequence of TeX fragments gives a finite drawing or null", () => {
  const fragments = String.raw`\frac \sqrt \left( \right) \begin{matrix} \end{matrix} \pmb \text \def\a \a \\ { } ^ _ & x 2 $ # ~`;
  const unit = fc.oneof(
    fc.constantFrom(...fragments.split(" ")),
    fc.string({ unit: "binary", maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), (tex) => {
      expect(typesetFormula(tex, false)?.widthEm ?? 0).toBeLessThan(Infinity);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("any nesting gives a finite drawing or null", () => {
  const wrappers = ["\\frac{1}{#}", "\\sqrt{#}", "\\pmb{#}", "\\left(#\\right)", "x^{#}"];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...wrappers), { maxLength: 40, size: "max" }),
      (layers) => {
        const tex = layers.reduce((inner, wrapper) => wrapper.replace("#", inner), "x");

        expect(typesetFormula(tex, true)?.widthEm ?? 0).toBeLessThan(Infinity);
      },
    ),
    { seed: 3, numRuns: 50 },
  );
});
