import { courses } from "@tarang/domain/courses";
import { useDocument } from "../../../lib/query";

export function useCourse(courseId: string | null) {
  return useDocument(courses, courseId);
}
