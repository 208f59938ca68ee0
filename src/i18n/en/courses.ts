import type { CoursesErrorCode } from "@tarang/domain/courses";

export const courses = { batchLabel: "Batch" };

export const coursesErrors: Record<CoursesErrorCode, string> = {
  notEnrolled: "You need an active enrollment in this batch.",
  endBeforeStart: "The end date can't be before the start date.",
};
