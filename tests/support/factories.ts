import type { ParentLink, User, WriteCounter, WriteKind } from "@tarang/domain/auth";
import {
  addDuration,
  CURRENCY,
  DEFAULT_TIME_ZONE,
  joinIds,
  toCalendarDate,
} from "@tarang/domain/common";
import type { Batch, Course, Enrollment } from "@tarang/domain/courses";

const CREATED_AT = new Date("2026-04-01T04:30:00Z");

export function buildUser(fields: Partial<User> & Pick<User, "id" | "role" | "name">): User {
  return {
    status: "active",
    phone: null,
    email: `${fields.id.toLowerCase()}@example.com`,
    language: "en",
    pushTokens: [],
    mutedCategories: [],
    createdAt: CREATED_AT,
    deletionRequestedAt: null,
    ...fields,
  };
}

export const TEACHER = buildUser({ id: "teacher1", role: "teacher", name: "Meera Iyer" });
export const STUDENT = buildUser({ id: "student1", role: "student", name: "Ananya Sharma" });
export const CLASSMATE = buildUser({ id: "student2", role: "student", name: "Kabir Rao" });
export const PARENT = buildUser({ id: "parent1", role: "parent", name: "Rekha Sharma" });

export function buildCourse(fields: Partial<Course> = {}): Course {
  return {
    id: "course1",
    teacherId: TEACHER.id,
    teacherName: TEACHER.name,
    title: "JEE Mechanics",
    description: "From kinematics to rolling motion.",
    priceMinor: 200000,
    currency: CURRENCY,
    published: true,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export const COURSE = buildCourse();

/** A batch that began 90 days ago and runs for another year. */
export function buildBatch(fields: Partial<Batch> = {}, course = COURSE): Batch {
  return {
    id: "batch1",
    courseId: course.id,
    courseTitle: course.title,
    teacherId: course.teacherId,
    teacherName: course.teacherName,
    name: "JEE 2027 Evening",
    startDate: toCalendarDate(addDuration(new Date(), { days: -90 }), DEFAULT_TIME_ZONE),
    endDate: toCalendarDate(addDuration(new Date(), { years: 1 }), DEFAULT_TIME_ZONE),
    timeZone: DEFAULT_TIME_ZONE,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export const BATCH = buildBatch();

export function buildEnrollment(
  student = STUDENT,
  fields: Partial<Enrollment> = {},
  batch = BATCH,
): Enrollment {
  return {
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    batchName: batch.name,
    courseId: batch.courseId,
    courseTitle: batch.courseTitle,
    teacherId: batch.teacherId,
    teacherName: batch.teacherName,
    studentId: student.id,
    studentName: student.name,
    status: "active",
    joinedAt: CREATED_AT,
    activatedAt: CREATED_AT,
    removedAt: null,
    ...fields,
  };
}

export function buildParentLink(parent = PARENT, student = STUDENT): ParentLink {
  return {
    id: joinIds(parent.id, student.id),
    parentId: parent.id,
    parentName: parent.name,
    studentId: student.id,
    studentName: student.name,
    createdAt: CREATED_AT,
  };
}

export function buildWriteCounter(
  user: User,
  kind: WriteKind,
  fields: Partial<WriteCounter> = {},
): WriteCounter {
  return {
    id: joinIds(kind, user.id),
    kind,
    userId: user.id,
    count: 1,
    windowStartedAt: new Date(),
    subjectId: "subject1",
    countedAt: new Date(),
    ...fields,
  };
}
