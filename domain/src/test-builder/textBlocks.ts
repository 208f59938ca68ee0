import type { Line } from "./textLines";

/** The lines of one question, or of text between questions. */
export interface Block {
  firstLine: Line;
  /** The question's number, if the paper numbers its questions. */
  number: number | null;
  /** The wording and the options, without the question's number. */
  body: Line[];
  answer: Line | null;
  solution: Line[] | null;
  chapter: string | null;
  /** The last number of a list such as `1.`, `2.` inside the block. */
  innerNumber: number;
  hasOptions: boolean;
}

function startsNumberedQuestion(block: Block, line: Line, value: number, nextLine?: Line): boolean {
  if (!/^\d/.test(line.text)) return true;
  const isNextQuestion = block.number !== null && value === block.number + 1;
  const continuesInnerList = value === block.innerNumber + 1;
  if (block.solution)
    return isNextQuestion
      ? !continuesInnerList || line.isAfterBlank
      : block.number === null && line.isAfterBlank;
  if (block.answer) return true;
  if (block.number !== null)
    return isNextQuestion ? !continuesInnerList : block.hasOptions && !continuesInnerList;
  // After unnumbered text: either a heading ends here, or that text lists statements or options.
  const startsInnerList = value === 1 && !line.isAfterBlank && nextLine?.numbering?.value === 2;
  return !(startsInnerList || (value > 1 && continuesInnerList));
}

function startsBlock(block: Block, line: Line, nextLine?: Line): boolean {
  if (line.label) return line.label.name === "answer" && block.answer !== null;
  if (line.numbering) return startsNumberedQuestion(block, line, line.numbering.value, nextLine);
  const precedesOptions = !line.option && nextLine?.option?.index === 0;
  if (block.solution) return block.number === null && (line.isAfterBlank || precedesOptions);
  if (block.answer) return true;
  // In the Aiken format nothing but its position marks the start of a question.
  return (
    block.number === null &&
    block.hasOptions &&
    !line.option &&
    (line.isAfterBlank || precedesOptions)
  );
}

function createBlock(firstLine: Line): Block {
  const number = firstLine.numbering?.value ?? null;
  const parts = { body: [], answer: null, solution: null, chapter: null };
  return { firstLine, number, ...parts, innerNumber: 0, hasOptions: false };
}

function appendLine(block: Block, line: Line): void {
  const { label, numbering } = line;
  if (label?.name === "answer") {
    block.answer = { ...line, text: label.text };
  } else if (label?.name === "chapter") {
    block.chapter = label.text || null;
  } else if (label) {
    block.solution = [...(block.solution ?? []), { ...line, text: label.text }];
    block.innerNumber = 0;
  } else if (numbering && line === block.firstLine) {
    block.body.push({ ...line, text: numbering.text, option: null });
  } else {
    (block.solution ?? block.body).push(line);
    block.innerNumber = numbering?.value ?? block.innerNumber;
    block.hasOptions ||= line.option !== null;
  }
}

export function splitBlocks(lines: Line[]): Block[] {
  const blocks: Block[] = [];
  lines.forEach((line, index) => {
    let block = blocks.at(-1);
    if (!block || startsBlock(block, line, lines[index + 1])) {
      block = createBlock(line);
      blocks.push(block);
    }
    appendLine(block, line);
  });
  return blocks;
}
