import { mapKeys } from "es-toolkit/object/mapKeys";
import { pick } from "es-toolkit/object/pick";
import { LiteElement } from "mathjax-full/js/adaptors/lite/Element.js";
import { liteAdaptor } from "mathjax-full/js/adaptors/liteAdaptor.js";
import type { MmlNode } from "mathjax-full/js/core/MmlTree/MmlNode.js";
import { RegisterHTMLHandler } from "mathjax-full/js/handlers/html.js";
import { TeX } from "mathjax-full/js/input/tex.js";
import "mathjax-full/js/input/tex/ams/AmsConfiguration.js";
import "mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js";
import "mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js";
import type ParseOptions from "mathjax-full/js/input/tex/ParseOptions.js";
import { mathjax } from "mathjax-full/js/mathjax.js";
import { SVG } from "mathjax-full/js/output/svg.js";
import type { Drawing, Shape } from "./Drawing";

/** In thousandths of an em. Without it, pixel rounding crops the serifs of a bracket. */
const PADDING = 50;

const MACROS = {
  AA: "\\mathring{\\mathrm{A}}",
  degree: "{}^{\\circ}",
  ohm: "\\Omega",
  // The built-in \pmb repeats its argument, so nested uses grow exponentially.
  pmb: ["\\boldsymbol{#1}", 1],
  // The built-in \tag produces a full-width SVG without a viewBox.
  tag: ["\\qquad\\text{(#1)}", 1],
};

/** The SVG attributes that are kept, with their react-native-svg prop names. */
const PROP_NAMES: Record<string, string> = {
  ...Object.fromEntries(
    "transform d x y x1 y1 x2 y2 width height viewBox fill".split(" ").map((name) => [name, name]),
  ),
  "stroke-width": "strokeWidth",
  "font-size": "fontSize",
};

/** MathJax styles the rules of an array in a style sheet, which a phone does not have. */
const ARRAY_RULE_PROPS = { strokeWidth: "70", fill: "none" };

/** MathJax draws unknown characters one by one, which breaks Devanagari conjuncts. */
function keepDevanagariTextWhole({ data }: { data: ParseOptions }): void {
  for (const node of data.getList("mtext") as (MmlNode & { getText(): string })[]) {
    if (/[\u0900-\u097F]/.test(node.getText())) node.attributes.set("fontfamily", "sans-serif");
  }
}

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const texInput = new TeX({
  packages: ["base", "ams", "boldsymbol", "configmacros"],
  macros: MACROS,
  formatError: (_input: unknown, { message }: { message: string }) => {
    throw new SyntaxError(message);
  },
});
texInput.postFilters.add(keepDevanagariTextWhole);
const mathDocument = mathjax.document("", {
  InputJax: texInput,
  OutputJax: new SVG({ fontCache: "none" }),
});

function listChildShapes(element: LiteElement): Shape[] {
  return element.children.filter((child) => child instanceof LiteElement).flatMap(convertToShapes);
}

function convertToShapes(element: LiteElement): Shape[] {
  const attributes = element.attributes as Record<string, string>;
  const isArrayRule = "data-line" in attributes || "data-frame" in attributes;
  const props = {
    ...mapKeys(pick(attributes, Object.keys(PROP_NAMES)), (_value, name) => PROP_NAMES[name] ?? ""),
    ...(isArrayRule && ARRAY_RULE_PROPS),
  };
  const children = listChildShapes(element);
  // Each shape is a native view, so a group that changes nothing is left out.
  if (element.kind === "g" && Object.keys(props).length === 0) return children;
  if (element.kind === "path" && !attributes.d) return [];
  const text = element.kind === "text" ? adaptor.textContent(element) : null;
  return [{ tag: element.kind, props, children, text }];
}

/** Throws if `tex` is invalid. */
export function convertTex(tex: string, isDisplay: boolean): Drawing {
  texInput.reset();
  const container = mathDocument.convert(tex, { display: isDisplay }) as LiteElement;
  const svg = adaptor.firstChild(container) as LiteElement;
  const viewBox = String(adaptor.getAttribute(svg, "viewBox"));
  const [, top = NaN, width = NaN, height = NaN] = viewBox.split(" ").map(Number);
  return {
    viewBox: [0, top - PADDING, width, height + 2 * PADDING].join(" "),
    widthEm: width / 1000,
    ascentEm: (PADDING - top) / 1000,
    depthEm: (height + top + PADDING) / 1000,
    shapes: listChildShapes(adaptor.firstChild(svg) as LiteElement),
  };
}
