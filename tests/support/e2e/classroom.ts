import type { User } from "@tarang/domain/auth";
import { batches, courses, enrollments, type Batch, type Course } from "@tarang/domain/courses";
import type { BackendDriver } from "../../../dev/BackendDriver";
import { signUp } from "../../../dev/seed/accounts";
import { buildBatch, buildCourse, buildEnrollment } from "../factories";

/** A new teacher with a published ₹2,000 course and a running batch. */
export async function createBatch(
  backend: BackendDriver,
): Promise<{ teacher: User; course: Course; batch: Batch }> {
  const teacher = await signUp(backend, { role: "teacher", name: "Meera Iyer" });
  const course = buildCourse({ id: backend.createId(), teacherId: teacher.id });
  const batch = buildBatch({ id: backend.createId() }, course);
  await backend.save(courses, course);
  await backend.save(batches, batch);
  return { teacher, course, batch };
}

export async function createEnrolledStudent(
  backend: BackendDriver,
  batch: Batch,
  name = "Ananya Sharma",
): Promise<User> {
  const student = await signUp(backend, { role: "student", name });
  await backend.save(enrollments, buildEnrollment(student, {}, batch));
  return student;
}
