import { formatOptionMarker, joinLines, type Line } from "./textLines";

const USUAL_OPTION_COUNT = 4;
/** The index of `(i)`, which more often numbers a sub-list than labels a ninth option. */
const ROMAN_ONE_INDEX = 8;

export interface QuestionBody {
  text: string;
  options: string[];
  areDigitsOptions: boolean;
  /** An option whose label skips or repeats one. */
  misplacedLine: Line | null;
}

/** Splits `(A) 2 m (B) 4 m`. It stops before `endIndex`, which has a line of its own. */
function splitInlineOptions(
  text: string,
  style: string,
  index: number,
  endIndex: number,
): string[] {
  const marker = formatOptionMarker(style, index + 1);
  const position = index + 1 < endIndex ? text.replace(/\s/g, " ").indexOf(` ${marker}`) : -1;
  if (position === -1) return [text];
  const rest = text.slice(position + 1 + marker.length).trim();
  return [text.slice(0, position).trim(), ...splitInlineOptions(rest, style, index + 1, endIndex)];
}

/** The options are the last list of a question: an earlier one, such as "List-II", is wording. */
export function parseQuestionBody(body: Line[]): QuestionBody {
  const startIndex = body.findLastIndex(({ option }) => option?.index === 0);
  const style = body[startIndex]?.option?.style;
  const areDigitsOptions = style?.includes("1") ?? false;
  const lastLine = body.at(-1);
  // A numbered list with a paragraph after it holds statements, and that paragraph asks the question.
  const isStatementList = areDigitsOptions && !lastLine?.option && lastLine?.isAfterBlank;
  if (style === undefined || isStatementList) {
    return { text: joinLines(body), options: [], areDigitsOptions: false, misplacedLine: null };
  }

  const lines = body.slice(startIndex);
  const options: string[] = [];
  let misplacedLine: Line | null = null;
  lines.forEach((line, lineIndex) => {
    const option = line.option?.style === style ? line.option : null;
    if (option?.index === options.length) {
      const next = lines.slice(lineIndex + 1).find((other) => other.option?.style === style);
      const endIndex =
        next?.option?.index ?? (option.index + 1 < USUAL_OPTION_COUNT ? Infinity : 0);
      options.push(...splitInlineOptions(option.text, style, option.index, endIndex));
    } else if (option && option.index !== ROMAN_ONE_INDEX) {
      misplacedLine ??= line;
    } else {
      options.push(joinLines([{ text: options.pop() ?? "", isAfterBlank: false }, line]));
    }
  });
  return { text: joinLines(body.slice(0, startIndex)), options, areDigitsOptions, misplacedLine };
}
