import { normalizeText } from "./importResult";

export interface OptionMarker {
  /** 0 for `A` or `1`. */
  index: number;
  /** The marker with its first label, such as `(A)`, `a)` or `(1)`. */
  style: string;
  text: string;
}

type LabelName = "answer" | "solution" | "chapter";

/** A non-blank line, with each way in which it can be read. */
export interface Line {
  number: number;
  text: string;
  isAfterBlank: boolean;
  numbering: { value: number; text: string } | null;
  option: OptionMarker | null;
  label: { name: LabelName; text: string } | null;
}

const NUMBERING_PATTERN =
  /^(?:(?:Q|Ques|Question|प्रश्न)\.?\s?(\d{1,4})\b\s?[.):-]?|(\d{1,4})\s?(?:\.(?!\d)|\)))\s*/i;
/** The lookahead keeps "A.C. circuits" and "e.g." from being options. */
const OPTION_PATTERN = /^(?:\([a-j1-9]\)|\[[a-j1-9]\]|[a-j1-9]\)|[a-j]\.(?![a-z]\.))/i;
/** The `**bold**` of Markdown, at the start of a line. */
const MARKDOWN_BOLD_PATTERN = /^\*\*([^*\s][^*]*)\*\*/;
/** The `*bold*` of WhatsApp. The lookarounds keep a multiplication sign from closing it. */
const WHATSAPP_BOLD_PATTERN = /^\*([^*\s][^*]*)(?<!\s)\*(?![\p{L}\p{N}(])/u;
const LABEL_PATTERNS: [LabelName, RegExp][] = [
  [
    "answer",
    /^(?:(?:correct|सही)\s)?(?:answers?(?: key)?|ans|उत्तर)\s?(?:\.?\s?(?::-(?=\s|[a-j(])|[:=]|[-–](?=\s|[a-j(]))|\.|(?=\()|\s(?=(?:[a-j]|-?\d[\d.]*)$))/i,
  ],
  ["solution", /^(?:solution|sol|explanation|हल)\s?[:.]/i],
  ["chapter", /^(?:chapter|topic|अध्याय)\s?:/i],
];

function getFirstLabel(label: string): string {
  if (/\d/.test(label)) return "1";
  return /[A-Z]/.test(label) ? "A" : "a";
}

function parseOptionMarker(text: string): OptionMarker | null {
  const [marker] = OPTION_PATTERN.exec(text) ?? [];
  if (!marker) return null;
  const label = marker.replace(/\W/g, "");
  const firstLabel = getFirstLabel(label);
  return {
    index: label.charCodeAt(0) - firstLabel.charCodeAt(0),
    style: marker.replace(label, firstLabel),
    text: text.slice(marker.length).trim(),
  };
}

export function formatOptionMarker(style: string, index: number): string {
  return style.replace(/\w/, (label) => String.fromCharCode(label.charCodeAt(0) + index));
}

function parseNumbering(text: string): Line["numbering"] {
  const match = NUMBERING_PATTERN.exec(text);
  return match && { value: Number(match[1] ?? match[2]), text: text.slice(match[0].length) };
}

function removeBoldMarks(text: string): string {
  return text.replace(MARKDOWN_BOLD_PATTERN, "$1").replace(WHATSAPP_BOLD_PATTERN, "$1").trim();
}

function parseLabel(text: string): Line["label"] {
  const [name, pattern] = LABEL_PATTERNS.find(([, candidate]) => candidate.test(text)) ?? [];
  return name && pattern ? { name, text: text.replace(pattern, "").trim() } : null;
}

export function parseLines(source: string): Line[] {
  const texts = normalizeText(source)
    .split("\n")
    .map((text) => removeBoldMarks(text.trim()));
  return texts.flatMap((text, index) => {
    if (text === "") return [];
    return {
      number: index + 1,
      text,
      isAfterBlank: texts[index - 1] === "",
      numbering: parseNumbering(text),
      option: parseOptionMarker(text),
      label: parseLabel(text),
    };
  });
}

export function joinLines(lines: Pick<Line, "text" | "isAfterBlank">[]): string {
  return lines
    .map(({ text, isAfterBlank }) => (isAfterBlank ? `\n${text}` : text))
    .join("\n")
    .trim();
}
