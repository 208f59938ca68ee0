import { z } from "zod";

export const MAX_CHAPTER_LENGTH = 60;

/** A chapter is stored by name: one from the syllabus, or the teacher's own. */
export const chapterSchema = z.string().trim().min(1).max(MAX_CHAPTER_LENGTH);

/** The class 11 and class 12 physics syllabus, in teaching order. */
export const SYLLABUS_CHAPTERS = [
  "Units and measurements",
  "Motion in a straight line",
  "Motion in a plane",
  "Laws of motion",
  "Work, energy and power",
  "Rotational motion",
  "Gravitation",
  "Mechanical properties of solids",
  "Mechanical properties of fluids",
  "Thermal properties of matter",
  "Thermodynamics",
  "Kinetic theory",
  "Oscillations",
  "Waves",
  "Electric charges and fields",
  "Electrostatic potential and capacitance",
  "Current electricity",
  "Moving charges and magnetism",
  "Magnetism and matter",
  "Electromagnetic induction",
  "Alternating current",
  "Electromagnetic waves",
  "Ray optics",
  "Wave optics",
  "Dual nature of radiation and matter",
  "Atoms",
  "Nuclei",
  "Semiconductor electronics",
] as const;
