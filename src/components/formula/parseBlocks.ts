import { tokenize, type FormulaToken, type Token } from "./tokenize";

export interface TextSpan {
  kind: "text";
  text: string;
  isEmphasized: boolean;
}

export type Span = TextSpan | FormulaToken;

export type Block =
  | { kind: "paragraph"; spans: Span[] }
  | { kind: "formula"; formula: FormulaToken; punctuation: string }
  | { kind: "table"; rows: Span[][][] };

const IGNORED_MARKUP = ["\\begin{center}", "\\end{center}", "\\hline"];
const ROW_SEPARATOR = "\\\\";

function isMarkup(token: Token, source: string): boolean {
  return token.kind === "markup" && token.source.startsWith(source);
}

function splitTokens(tokens: Token[], separator: string): Token[][] {
  const groups: Token[][] = [[]];
  for (const token of tokens) {
    if (isMarkup(token, separator)) groups.push([]);
    else groups.at(-1)?.push(token);
  }
  return groups;
}

function trimSpans(spans: Span[]): Span[] {
  const [first, last] = [spans[0], spans.at(-1)];
  if (first?.kind === "text") first.text = first.text.trimStart();
  if (last?.kind === "text") last.text = last.text.trimEnd();
  return spans.filter((span) => span.kind === "formula" || span.text !== "");
}

function parseSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  const openGroups: ("emphasis" | "literal")[] = [];

  function appendText(text: string) {
    const isEmphasized = openGroups.includes("emphasis");
    const last = spans.at(-1);
    if (last?.kind === "text" && last.isEmphasized === isEmphasized) last.text += text;
    else spans.push({ kind: "text", text, isEmphasized });
  }

  function applyMarkup(source: string) {
    if (source === "{") openGroups.push("literal");
    const closedGroup = source === "}" ? openGroups.pop() : undefined;
    if (closedGroup === "emphasis" || IGNORED_MARKUP.includes(source)) return;
    if (/^\\(textbf|textit|emph)/.test(source)) openGroups.push("emphasis");
    else appendText(source.replace(/^\\([$%&#_])/, "$1"));
  }

  for (const token of tokens) {
    if (token.kind === "formula") spans.push(token);
    else if (token.kind === "text") appendText(token.source);
    else applyMarkup(token.source);
  }
  return trimSpans(spans);
}

function parseTable(tokens: Token[]): Block {
  const rows = splitTokens(tokens, ROW_SEPARATOR)
    .map((row) => splitTokens(row, "&").map(parseSpans))
    .filter((cells) => cells.some((spans) => spans.length > 0));
  return { kind: "table", rows };
}

/** A formula for which `needsOwnLine` is true becomes a block, like a display formula. */
export function parseBlocks(text: string, needsOwnLine: (formula: FormulaToken) => boolean) {
  const blocks: Block[] = [];
  let pending: Token[] = [];
  let isInTable = false;

  function closeBlock() {
    const spans = isInTable ? [] : parseSpans(pending);
    if (isInTable) blocks.push(parseTable(pending));
    if (spans.length > 0) blocks.push({ kind: "paragraph", spans });
    pending = [];
  }

  for (const token of tokenize(text)) {
    const lastBlock = blocks.at(-1);
    if (isMarkup(token, isInTable ? "\\end{tabular}" : "\\begin{tabular}")) {
      closeBlock();
      isInTable = !isInTable;
    } else if (!isInTable && isMarkup(token, "\n")) {
      closeBlock();
    } else if (!isInTable && token.kind === "formula" && needsOwnLine(token)) {
      closeBlock();
      blocks.push({ kind: "formula", formula: token, punctuation: "" });
    } else if (token.kind === "text" && pending.length === 0 && lastBlock?.kind === "formula") {
      // A full stop stays with its formula, and does not start the next line.
      const [punctuation = ""] = /^ ?[.,;:?।]+(?=\s|$)/.exec(token.source) ?? [];
      lastBlock.punctuation += punctuation;
      pending.push({ ...token, source: token.source.slice(punctuation.length) });
    } else {
      pending.push(token);
    }
  }
  closeBlock();
  return blocks;
}

/** Whether `FormulaText` shows `text` differently from how it is typed. */
export function hasFormatting(text: string): boolean {
  return tokenize(text).some(
    ({ kind, source }) => kind === "formula" || (kind === "markup" && source.startsWith("\\")),
  );
}
