import type { IllustrationName } from "../../components/ui";

const SUBJECT_PATTERNS: [IllustrationName, RegExp][] = [
  ["prism", /optic|light|प्रकाश/i],
  ["magnet", /magnet|electr|circuit|चुंबक|चुम्बक|विद्युत/i],
  ["pendulum", /mechanic|motion|kinematic|oscillat|wave|यांत्रिकी|गति|दोलन|तरंग/i],
];

/** The drawing of the subject that `courseTitle` names, or a general one. */
export function chooseIllustration(courseTitle: string): IllustrationName {
  return SUBJECT_PATTERNS.find(([, pattern]) => pattern.test(courseTitle))?.[0] ?? "orbit";
}
