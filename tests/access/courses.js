import {
  batches,
  courses,
  deleteBatchContract,
  deleteCourseContract,
  enrollments,
} from "@tarang/domain/courses";
import { serverTimestamp } from "firebase/firestore";
import { SIGNED_IN } from "../support/actors";
import { BATCH, buildBatch, buildCourse, buildEnrollment, COURSE } from "../support/factories";

export function buildOwnCourse(teacher) {
  return buildCourse({
    id: "course2",
    teacherId: teacher.id,
    teacherName: teacher.name,
    createdAt: serverTimestamp(),
  });
}

export function buildOwnBatch(teacher) {
  return buildBatch({
    id: "batch2",
    teacherId: teacher.id,
    teacherName: teacher.name,
    createdAt: serverTimestamp(),
  });
}

const COURSE_FIELDS = ["title", "description", "priceMinor", "published"];
const BATCH_FIELDS = ["name", "startDate", "endDate"];
const unpublishedCourse = buildCourse({ published: false });
const courseCounts = { create: (id) => ["course", id], update: (id) => ["course", id] };
const batchCounts = { create: (id) => ["batch", id], update: (id) => ["batch", id] };
const enrollmentReaders = ["student", "parent", "teacher"];

function defineEnrollmentRow(field, list) {
  return {
    collection: enrollments,
    title: `by ${field}`,
    document: buildEnrollment(),
    listBy: [field],
    allowed: { get: enrollmentReaders, list },
  };
}

/** @type {import("../support/FeatureAccess").FeatureAccess} */
export const access = {
  collections: [
    {
      collection: courses,
      title: "published",
      document: COURSE,
      listBy: ["published"],
      create: buildOwnCourse,
      update: { priceMinor: 0 },
      editableFields: COURSE_FIELDS,
      counts: courseCounts,
      allowed: {
        get: SIGNED_IN,
        list: SIGNED_IN,
        create: ["teacher", "otherTeacher"],
        update: ["teacher"],
      },
    },
    {
      collection: courses,
      title: "unpublished",
      document: unpublishedCourse,
      listBy: ["teacherId"],
      update: { published: true },
      editableFields: COURSE_FIELDS,
      counts: courseCounts,
      allowed: { get: ["teacher"], list: ["teacher"], update: ["teacher"] },
    },
    {
      collection: batches,
      title: "of a published course",
      document: BATCH,
      listBy: ["courseId"],
      create: buildOwnBatch,
      update: { endDate: "2099-03-31" },
      editableFields: BATCH_FIELDS,
      counts: batchCounts,
      allowed: { get: SIGNED_IN, list: SIGNED_IN, create: ["teacher"], update: ["teacher"] },
    },
    {
      collection: batches,
      title: "of an unpublished course",
      document: BATCH,
      arrange: (driver) => driver.save(courses, unpublishedCourse),
      listBy: ["teacherId"],
      update: { name: "Morning" },
      editableFields: BATCH_FIELDS,
      counts: batchCounts,
      allowed: {
        get: ["student", "classmate", "unpaid", "expired", "teacher"],
        list: ["teacher"],
        update: ["teacher"],
      },
    },
    defineEnrollmentRow("studentId", ["student", "parent"]),
    defineEnrollmentRow("teacherId", ["teacher"]),
    defineEnrollmentRow("batchId", []),
  ],
  callables: [
    {
      contract: deleteCourseContract,
      arrange: () => ({ courseId: COURSE.id }),
      allowed: ["teacher"],
    },
    { contract: deleteBatchContract, arrange: () => ({ batchId: BATCH.id }), allowed: ["teacher"] },
  ],
};
