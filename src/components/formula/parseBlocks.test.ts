import fc from "fast-check";
import { hasFormatting, parseBlocks } from "./parseBlocks";
import { insertSymbol } from "./symbols";
import { tokenize } from "./tokenize";

const parse = (text: string) => parseBlocks(text, ({ isDisplay }) => isDisplay);
const listFormulas = (text: string) =>
  tokenize(text).flatMap((token) => (token.kind === "formula" ? [token.tex] : []));

test.each(["$v$", "\\(v\\)", "$$v$$", "\\[v\\]"])("%s is a formula", (source) => {
  expect(listFormulas(`The speed ${source} is constant`)).toEqual(["v"]);
});

test.each(["$5 and $6", "between $5-$6", "it costs $5", "$ 5 or $ 6", "R&D {1, 2}"])(
  "%s stays text",
  (text) => {
    expect(hasFormatting(text)).toBe(false);
  },
);

test("a price does not swallow the formula after it", () => {
  expect(listFormulas("Pay $5 for $x$ metres")).toEqual(["x"]);
});

test("an escaped dollar sign is shown without its backslash", () => {
  expect(parse("\\$x\\$")).toMatchObject([{ spans: [{ text: "$x$" }] }]);
});

test("a display formula is a block between two paragraphs", () => {
  const kinds = parse("Since \\[F = ma\\] it follows").map(({ kind }) => kind);

  expect(kinds).toEqual(["paragraph", "formula", "paragraph"]);
});

test("the full stop after a display formula stays on its line", () => {
  expect(parse("$$F = ma$$. Hence")).toMatchObject([
    { punctuation: "." },
    { spans: [{ text: "Hence" }] },
  ]);
});

test("\\textbf emphasizes its argument only", () => {
  expect(parse("\\textbf{List {I}} of two")).toMatchObject([
    {
      spans: [
        { text: "List {I}", isEmphasized: true },
        { text: " of two", isEmphasized: false },
      ],
    },
  ]);
});

test("a tabular environment becomes rows of cells", () => {
  const source =
    "\\begin{tabular}{|c|c|}\n\n\\hline $t$ & x \\\\\n\n1 & 5 \\\\ \\hline\\end{tabular}";

  expect(parse(source)).toMatchObject([
    {
      rows: [
        [[{ tex: "t" }], [{ text: "x" }]],
        [[{ text: "1" }], [{ text: "5" }]],
      ],
    },
  ]);
});

test("the tokens of any text add up to that text", () => {
  const fragments = ["$", "$$", "\\(", "\\)", "\\[", "\\]", "\\", "{", "}", "x", " ", "5", "\n"];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...fragments), maxLength: 60 }), (text) => {
      expect(
        tokenize(text)
          .map(({ source }) => source)
          .join(""),
      ).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a symbol inserted into plain text gets its delimiters", () => {
  expect(insertSymbol("Find ", { start: 5, end: 5 }, "\\sqrt{|}")).toEqual({
    text: "Find $\\sqrt{}$",
    cursorIndex: 12,
  });
});

test("a symbol inserted into a formula wraps the selection", () => {
  expect(insertSymbol("$2g$", { start: 1, end: 3 }, "\\sqrt{|}").text).toBe("$\\sqrt{2g}$");
});
