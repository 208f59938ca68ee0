import { parentLinks, users } from "@tarang/domain/auth";
import { batches, courses, enrollments } from "@tarang/domain/courses";
import type { BackendDriver } from "../../dev/BackendDriver";
import {
  BATCH,
  buildEnrollment,
  buildParentLink,
  buildUser,
  CLASSMATE,
  COURSE,
  PARENT,
  STUDENT,
  TEACHER,
} from "./factories";

/** Everyone who might reach for the data of `BATCH` or of `STUDENT`. */
export const ACTORS = {
  signedOut: null,
  student: STUDENT,
  classmate: CLASSMATE,
  unenrolled: buildUser({ id: "student3", role: "student", name: "Diya Patel" }),
  unpaid: buildUser({ id: "student4", role: "student", name: "Rohan Mehta" }),
  expired: buildUser({ id: "student5", role: "student", name: "Sara Nair" }),
  deleted: buildUser({ id: "student6", role: "student", name: "Mira Joshi", status: "deleted" }),
  parent: PARENT,
  unlinkedParent: buildUser({ id: "parent2", role: "parent", name: "Suresh Pillai" }),
  teacher: TEACHER,
  otherTeacher: buildUser({ id: "teacher2", role: "teacher", name: "Vikram Sen" }),
};

export type ActorName = keyof typeof ACTORS;
export const ACTOR_NAMES = Object.keys(ACTORS) as ActorName[];

/** Every actor with a working account. */
export const SIGNED_IN = ACTOR_NAMES.filter((name) => ACTORS[name]?.status === "active");
/** The owning teacher and the active students. */
export const BATCH_MEMBERS: ActorName[] = ["student", "classmate", "teacher"];

export async function saveActors(driver: BackendDriver): Promise<void> {
  await Promise.all([
    driver.saveAll(
      users,
      Object.values(ACTORS).filter((user) => user !== null),
    ),
    driver.save(courses, COURSE),
    driver.save(batches, BATCH),
    driver.save(parentLinks, buildParentLink()),
    driver.saveAll(enrollments, [
      buildEnrollment(STUDENT),
      buildEnrollment(CLASSMATE),
      buildEnrollment(ACTORS.unpaid, { status: "pending_payment", activatedAt: null }),
      buildEnrollment(ACTORS.expired, { status: "expired" }),
    ]),
  ]);
}
