import { tokenize } from "./tokenize";

/** In `tex`, `|` marks where the cursor goes. `name` is a key of the `formula.symbols` catalog. */
export const SYMBOLS = [
  { name: "formula", glyph: "$ $", tex: "|" },
  { name: "fraction", glyph: "a/b", tex: "\\frac{|}{}" },
  { name: "power", glyph: "x²", tex: "^{|}" },
  { name: "subscript", glyph: "x₀", tex: "_{|}" },
  { name: "squareRoot", glyph: "√x", tex: "\\sqrt{|}" },
  { name: "powerOfTen", glyph: "×10ⁿ", tex: "\\times 10^{|}" },
  { name: "vector", glyph: "→", tex: "\\vec{|}" },
  { name: "degree", glyph: "°", tex: "^{\\circ}|" },
  { name: "theta", glyph: "θ", tex: "\\theta |" },
  { name: "pi", glyph: "π", tex: "\\pi |" },
  { name: "omega", glyph: "ω", tex: "\\omega |" },
  { name: "alpha", glyph: "α", tex: "\\alpha |" },
  { name: "lambda", glyph: "λ", tex: "\\lambda |" },
  { name: "mu", glyph: "μ", tex: "\\mu |" },
  { name: "rho", glyph: "ρ", tex: "\\rho |" },
  { name: "epsilon", glyph: "ε", tex: "\\varepsilon |" },
  { name: "delta", glyph: "Δ", tex: "\\Delta |" },
  { name: "ohm", glyph: "Ω", tex: "\\Omega |" },
  { name: "plusMinus", glyph: "±", tex: "\\pm |" },
  { name: "integral", glyph: "∫", tex: "\\int |" },
  { name: "infinity", glyph: "∞", tex: "\\infty |" },
] as const;

export interface Selection {
  start: number;
  end: number;
}

function isInsideFormula(text: string, { start, end }: Selection): boolean {
  // A placeholder at the cursor makes an empty `$$` count as a formula.
  let offset = 0;
  for (const { kind, source } of tokenize(`${text.slice(0, start)}\\x${text.slice(end)}`)) {
    offset += source.length;
    if (offset > start) return kind === "formula";
  }
  return false;
}

/** Inserts `tex` around the selected text, with `$` delimiters unless it is already in a formula. */
export function insertSymbol(text: string, selection: Selection, tex: string) {
  const snippet = isInsideFormula(text, selection) ? tex : `$${tex}$`;
  const [opening = "", closing = ""] = snippet.split("|");
  const head =
    text.slice(0, selection.start) + opening + text.slice(selection.start, selection.end);
  return { text: head + closing + text.slice(selection.end), cursorIndex: head.length };
}
