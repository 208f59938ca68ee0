import type { User } from "@tarang/domain/auth";
import { addDuration, joinIds, toCalendarDate } from "@tarang/domain/common";
import {
  batches,
  courses,
  enrollments,
  hasBatchEnded,
  type Batch,
  type Course,
} from "@tarang/domain/courses";
import { uniq } from "es-toolkit";
import {
  getCollection,
  getDocument,
  listDocuments,
  updateAll,
  writeInBatches,
  type Change,
  type Context,
} from "../core";
import { notifyUsers } from "../notifications";
import { createNewCourseText } from "./notices";

function queryBatches(context: Context, courseId: string) {
  return getCollection(context, batches).where("courseId", "==", courseId);
}

/** Tells the teacher's students once, when the course is published and has a batch to join. */
async function announceCourse(context: Context, courseId: string): Promise<void> {
  const course = await getDocument(context, courses, courseId);
  if (!course?.published || (await queryBatches(context, courseId).limit(1).get()).empty) return;
  const notice = {
    id: joinIds("newCourse", courseId),
    category: "announcements",
    text: createNewCourseText(course),
    target: { name: "Course", params: { courseId } },
  } as const;
  await notifyUsers(context, notice, async () => {
    const active = await listDocuments(
      getCollection(context, enrollments)
        .where("status", "==", "active")
        .where("teacherId", "==", course.teacherId),
    );
    return uniq(
      active
        .filter((enrollment) => enrollment.courseId !== courseId)
        .map(({ studentId }) => studentId),
    );
  });
}

export async function handleCourseWrite(context: Context, { id, before, after }: Change<Course>) {
  if (after?.published && !before?.published) await announceCourse(context, id);
  if (!before || before.title === after?.title) return;
  const course = await getDocument(context, courses, id);
  if (course) await updateAll(queryBatches(context, id), { courseTitle: course.title });
}

export async function handleBatchWrite(context: Context, { before, after }: Change<Batch>) {
  if (after && !before) await announceCourse(context, after.courseId);
}

/** A deleted teacher's courses leave the catalogue, and their running batches end. */
export async function closeDeletedTeacherCourses(
  context: Context,
  { id, before, after }: Change<User>,
) {
  if (after?.role !== "teacher" || after.status !== "deleted" || before?.status === "deleted")
    return;
  await updateAll(getCollection(context, courses).where("teacherId", "==", id), {
    published: false,
  });

  const now = context.getNow();
  const ownBatches = await listDocuments(
    getCollection(context, batches).where("teacherId", "==", id),
  );
  const runningBatches = ownBatches.filter((batch) => !hasBatchEnded(batch, now));
  await writeInBatches(context, runningBatches, (writes, batch) => {
    const endDate = toCalendarDate(addDuration(now, { days: -1 }), batch.timeZone);
    const startDate = batch.startDate < endDate ? batch.startDate : endDate;
    writes.update(getCollection(context, batches).doc(batch.id), { startDate, endDate });
  });
}
