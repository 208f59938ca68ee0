import { users } from "@tarang/domain/auth";
import { AppError, CURRENCY } from "@tarang/domain/common";
import { courses, deleteCourseContract, type CourseDetails } from "@tarang/domain/courses";
import { serverTimestamp } from "firebase/firestore";
import { useCountedCommit } from "../../../lib/countedCommit";
import { useCreateOnce } from "../../../lib/createOnce";
import { useNewId } from "../../../lib/newId";
import {
  useAction,
  useCallableAction,
  useDocument,
  useLiveList,
  useLivePagedList,
} from "../../../lib/query";
import { updateDocument, useServices } from "../../../services";
import { useAccount } from "../../auth";

export function useCourse(courseId: string | null) {
  return useDocument(courses, courseId);
}

export function useCatalogue() {
  return useLivePagedList({
    collection: courses,
    where: [["published", "==", true]],
    orderBy: [["createdAt", "desc"]],
  });
}

export function useTeacherCourses() {
  const { userId } = useAccount();
  return useLiveList({
    collection: courses,
    where: [["teacherId", "==", userId]],
    orderBy: [["createdAt", "desc"]],
  });
}

/** Resolves to the new course's id, which stays the same across retries. */
export function useCreateCourse() {
  const { database } = useServices();
  const { userId } = useAccount();
  const createOnce = useCreateOnce("course");
  const id = useNewId();
  return useAction(async (details: CourseDetails) => {
    // The rules require the current name, which another phone may have changed.
    const teacher = await database.getDocument(users, userId);
    if (!teacher) throw new AppError("unauthenticated");
    await createOnce(
      courses,
      id,
      {
        ...details,
        teacherId: teacher.id,
        teacherName: teacher.name,
        currency: CURRENCY,
        createdAt: serverTimestamp(),
      },
      details,
    );
    return id;
  });
}

export function useUpdateCourse(courseId: string) {
  const commitCounted = useCountedCommit("course");
  return useAction(
    (details: Partial<CourseDetails>) =>
      commitCounted(courseId, updateDocument(courses, courseId, details)),
    { invalidates: [courses] },
  );
}

export function useDeleteCourse(onSuccess: () => void) {
  return useCallableAction(deleteCourseContract, { invalidates: [courses], onSuccess });
}
