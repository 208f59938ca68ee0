const COLUMN_PATTERNS = {
  question: /^(questions?|questiontext|ques|text|प्रश्न)$/,
  answer: /^((correct|right)?(answers?|ans)|correct(option|choice)?|(answer)?key|उत्तर)$/,
  tolerance: /^tolerance$/,
  marks: /^(marks?|points|अंक)$/,
  penaltyMarks: /^(negative(marks?)?|penalty)$/,
  chapter: /^(chapter|topic|अध्याय)$/,
  solution: /^(solution|explanation|हल)$/,
  kind: /^(question)?type$/,
  figure: /^(image|figure)$/,
  serialNumber: /^((s|sr|sl|q|question)?(no|number)|id|#)$/,
};
export type ColumnName = keyof typeof COLUMN_PATTERNS;

const OPTION_PATTERN =
  /^(?:(?:option|opt|choice|answer|विकल्प)?([a-j])|(?:option|opt|choice|answer|विकल्प)(\d{1,2}))$/;

export interface Header {
  rowIndex: number;
  cells: string[];
  columnIndexes: Partial<Record<ColumnName, number>>;
  /** In the order of the options' labels. */
  optionIndexes: number[];
  areDigitsOptions: boolean;
  unusedIndexes: number[];
  repeatedIndexes: number[];
}

function parseHeader(cells: string[], rowIndex: number): Header {
  const columnIndexes: Header["columnIndexes"] = {};
  const optionIndexes = new Map<number, number>();
  const header = {
    areDigitsOptions: false,
    unusedIndexes: [] as number[],
    repeatedIndexes: [] as number[],
  };
  cells.forEach((cell, index) => {
    const title = cell.toLowerCase().replace(/[\s_.:*()-]/g, "");
    const [, letter, digits] = OPTION_PATTERN.exec(title) ?? [];
    const name = (Object.keys(COLUMN_PATTERNS) as ColumnName[]).find((key) =>
      COLUMN_PATTERNS[key].test(title),
    );
    const position = letter ? letter.charCodeAt(0) : Number(digits);
    if (name ? name in columnIndexes : optionIndexes.has(position))
      header.repeatedIndexes.push(index);
    else if (name) columnIndexes[name] = index;
    else if (letter ?? digits) optionIndexes.set(position, index);
    else header.unusedIndexes.push(index);
    header.areDigitsOptions ||= digits !== undefined;
  });
  const sortedOptions = [...optionIndexes].sort(([first], [second]) => first - second);
  return {
    ...header,
    rowIndex,
    cells,
    columnIndexes,
    optionIndexes: sortedOptions.map(([, index]) => index),
  };
}

export const MAX_HEADER_ROW_COUNT = 30;

/** The header is the first row with a question column and an option or answer column. */
export function findHeader(rows: string[][]): Header | undefined {
  return rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map(parseHeader)
    .find(
      ({ columnIndexes, optionIndexes }) =>
        "question" in columnIndexes && ("answer" in columnIndexes || optionIndexes.length > 0),
    );
}
