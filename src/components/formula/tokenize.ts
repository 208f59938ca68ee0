import { MAX_TEX_LENGTH } from "./typesetFormula";

export interface FormulaToken {
  kind: "formula";
  source: string;
  tex: string;
  isDisplay: boolean;
}

export type Token = FormulaToken | { kind: "text" | "markup"; source: string };

const BODY = String.raw`[^]{1,${MAX_TEX_LENGTH}}?`;

const TOKEN_PATTERN = [
  String.raw`\$\$(${BODY})\$\$`,
  String.raw`\\\[(${BODY})\\\]`,
  String.raw`(\\begin\{(equation\*?|align\*?|gather\*?)\}${BODY}\\end\{\4\})`,
  String.raw`\\\((${BODY})\\\)`,
  String.raw`\$((?:\\[^]|[^$\\]){1,${MAX_TEX_LENGTH}})\$`,
  String.raw`\\begin\{tabular\}(?:\{(?:[^{}]|\{[^{}]{0,20}\}){0,80}\})?`,
  String.raw`\\end\{tabular\}|\\(?:begin|end)\{center\}|\\hline`,
  String.raw`\\(?:textbf|textit|emph)\{|\\[\\$%&#_]|[{}&]|\n\s*\n`,
].join("|");

/** Tells a formula from the text between two prices, as in "$5 and $6". */
function isDollarFormula(tex: string, nextCharacter: string): boolean {
  if (/\n\s*\n/.test(tex) || tex.trim() === "") return false;
  const hasTexSyntax = /[\\^_]/.test(tex);
  const isPaddedOnOneSide = /^\s/.test(tex) !== /\s$/.test(tex);
  const isPrice = /\d/.test(nextCharacter) || (/^\s*\d/.test(tex) && /\s$/.test(tex));
  return hasTexSyntax || (!isPaddedOnOneSide && !isPrice);
}

/** Splits `text` into formulas, LaTeX markup and plain text. The sources add up to `text`. */
export function tokenize(text: string): Token[] {
  const pattern = new RegExp(TOKEN_PATTERN, "g");
  const tokens: Token[] = [];
  let textStart = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const [source, doubleDollarTex, bracketTex, environmentTex, , parenthesisTex, dollarTex] =
      match;
    if (dollarTex && !isDollarFormula(dollarTex, text.charAt(pattern.lastIndex))) {
      pattern.lastIndex = match.index + 1;
      continue;
    }
    const displayTex = doubleDollarTex ?? bracketTex ?? environmentTex;
    const tex = displayTex ?? parenthesisTex ?? dollarTex;
    tokens.push(
      { kind: "text", source: text.slice(textStart, match.index) },
      tex
        ? { kind: "formula", source, tex, isDisplay: displayTex !== undefined }
        : { kind: "markup", source },
    );
    textStart = pattern.lastIndex;
  }
  tokens.push({ kind: "text", source: text.slice(textStart) });
  return tokens.filter(({ source }) => source !== "");
}
