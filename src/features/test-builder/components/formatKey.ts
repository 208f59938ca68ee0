import { formatNumericKey, type Question } from "@tarang/domain/online-tests";

/** `B`, `AC / AD`, `45.8 ± 0.2` or `2.3 – 2.4`. */
export function formatKey({ answer, rangeEnd, tolerance, alternativeAnswers }: Question): string {
  const range = rangeEnd ? ` – ${formatNumericKey(rangeEnd)}` : "";
  const margin = tolerance ? ` ± ${formatNumericKey(String(tolerance))}` : "";
  return [
    formatNumericKey(answer) + range + margin,
    ...alternativeAnswers.map(formatNumericKey),
  ].join(" / ");
}
