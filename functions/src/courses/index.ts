import { users } from "@tarang/domain/auth";
import {
  batches,
  courses,
  deleteBatchContract,
  deleteCourseContract,
} from "@tarang/domain/courses";
import { defineCallable, defineTrigger, defineUserData, type Feature } from "../core";
import { deleteBatch, deleteCourse } from "./deletion";
import { closeDeletedTeacherCourses, handleBatchWrite, handleCourseWrite } from "./triggers";

export * from "./access";

const teacherFields = {
  idField: "teacherId",
  nameField: "teacherName",
  isExported: true,
  onPurge: "anonymize",
} as const;

export const coursesFeature: Feature = {
  callables: [
    defineCallable(deleteCourseContract, deleteCourse),
    defineCallable(deleteBatchContract, deleteBatch),
  ],
  triggers: [
    defineTrigger(courses, handleCourseWrite),
    defineTrigger(batches, handleBatchWrite),
    defineTrigger(users, closeDeletedTeacherCourses),
  ],
  userData: [
    defineUserData({ collection: courses, ...teacherFields, personalFields: ["description"] }),
    defineUserData({ collection: batches, ...teacherFields }),
  ],
};
