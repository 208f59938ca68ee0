import { joinIds } from "@tarang/domain/common";
import { enrollments } from "@tarang/domain/courses";
import type { SeedStep } from "./demoClass";

export const seedEnrollments: SeedStep = (driver, { batch, student, classmates, startedAt }) =>
  driver.saveAll(
    enrollments,
    [student, ...classmates].map(({ id, name }) => ({
      id: joinIds(batch.id, id),
      batchId: batch.id,
      batchName: batch.name,
      courseId: batch.courseId,
      courseTitle: batch.courseTitle,
      teacherId: batch.teacherId,
      teacherName: batch.teacherName,
      studentId: id,
      studentName: name,
      status: "active",
      joinedAt: startedAt,
      activatedAt: startedAt,
      removedAt: null,
    })),
  );
