import { attempt } from "es-toolkit/util/attempt";
import type { Drawing } from "./Drawing";
import type * as MathJax from "./mathjax";

export const MAX_TEX_LENGTH = 2000;
const MAX_NESTING_DEPTH = 12;
const MAX_CACHE_SIZE = 2000;
/** Android draws an SVG into one bitmap, and crashes if that is too large. */
const MAX_WIDTH_EM = 80;
const MAX_HEIGHT_EM = 24;

/** These change later formulas, set raw SVG attributes, or loop over a given column count. */
const UNSAFE_COMMAND_PATTERN = /DeclareMathOperator|mmlToken|align(?:ed)?at/;

const cache = new Map<string, Drawing | null>();

function getNestingDepth(tex: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const token of tex.match(/\\[a-zA-Z]+|\\.|[{}]/g) ?? []) {
    if (["{", "\\left", "\\begin"].includes(token)) depth += 1;
    if (["}", "\\right", "\\end"].includes(token)) depth -= 1;
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

function hasDrawableSize({ widthEm, ascentEm, depthEm }: Drawing): boolean {
  const heightEm = ascentEm + depthEm;
  return widthEm > 0 && widthEm <= MAX_WIDTH_EM && heightEm > 0 && heightEm <= MAX_HEIGHT_EM;
}

function createDrawing(tex: string, isDisplay: boolean): Drawing | null {
  if (tex.length > MAX_TEX_LENGTH || getNestingDepth(tex) > MAX_NESTING_DEPTH) return null;
  if (UNSAFE_COMMAND_PATTERN.test(tex)) return null;
  // Evaluating MathJax takes hundreds of milliseconds, so it is not part of the launch.
  const { convertTex } = require("./mathjax") as typeof MathJax;
  const [, drawing] = attempt(() => convertTex(tex, isDisplay));
  return drawing && hasDrawableSize(drawing) ? drawing : null;
}

/** Returns null if `tex` is invalid or too large. Results are kept in an LRU cache. */
export function typesetFormula(tex: string, isDisplay: boolean): Drawing | null {
  const key = `${isDisplay}:${tex}`;
  const cached = cache.get(key);
  const drawing = cached === undefined ? createDrawing(tex, isDisplay) : cached;
  cache.delete(key);
  cache.set(key, drawing);
  const [oldestKey = key] = cache.keys();
  if (cache.size > MAX_CACHE_SIZE) cache.delete(oldestKey);
  return drawing;
}
