import {
  formatNumericAnswer,
  parseNumericAnswer,
  type Question,
} from "@tarang/domain/online-tests";

/** `B`, `AC / AD`, `45.8 ± 0.2` or `2.3 – 2.4`. */
export function formatKey({ answer, rangeEnd, tolerance, alternativeAnswers }: Question): string {
  function formatValue(key: string): string {
    const decimal = parseNumericAnswer(key);
    return decimal === null ? key : formatNumericAnswer(decimal);
  }
  const range = rangeEnd ? ` – ${formatValue(rangeEnd)}` : "";
  const margin = tolerance ? ` ± ${tolerance}` : "";
  return [formatValue(answer) + range + margin, ...alternativeAnswers.map(formatValue)].join(" / ");
}
