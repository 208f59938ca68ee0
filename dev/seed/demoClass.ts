import type { User } from "@tarang/domain/auth";
import { addDuration, CURRENCY, DEFAULT_TIME_ZONE, toCalendarDate } from "@tarang/domain/common";
import { batches, courses, type Batch, type Course } from "@tarang/domain/courses";
import type { BackendDriver } from "../BackendDriver";
import { signUp } from "./accounts";
import { DEMO_ACCOUNTS } from "./demoAccounts";

export interface DemoClass {
  teacher: User;
  student: User;
  parent: User;
  classmates: User[];
  course: Course;
  /** It began ten weeks ago. `student` and `classmates` are its students. */
  batch: Batch;
  /** A batch of another published course, which starts next week. */
  upcomingBatch: Batch;
  startedAt: Date;
}

/** Adds one feature's data. It may set `driver.now` to act in the past. */
export type SeedStep = (driver: BackendDriver, demo: DemoClass) => Promise<void>;

const CLASSMATE_NAMES = [
  "Diya Patel",
  "Kabir Rao",
  "Ishan Khanna",
  "Rohan Mehta",
  "Sara Nair",
  "Vihaan Thakur",
  "Mira Joshi",
  "Arjun Sharma",
  "Zoya Siddiqui",
  "Harpreet Singh",
  "Tenzin Dolma",
];

const MECHANICS = {
  title: "JEE Mechanics",
  description:
    "From kinematics to rolling motion, for JEE Main and Advanced. Three live classes a week, a test every fortnight, and doubts answered the same day.",
  priceMinor: 600000,
};

const OPTICS = {
  title: "NEET Optics crash course",
  description:
    "Ray and wave optics in six weeks, with the diagrams and numericals that NEET asks most often.",
  priceMinor: 200000,
};

async function createCourseWithBatch(
  driver: BackendDriver,
  teacher: User,
  details: typeof MECHANICS,
  batchName: string,
  startsAt: Date,
  weekCount: number,
) {
  const owner = {
    teacherId: teacher.id,
    teacherName: teacher.name,
    createdAt: driver.context.getNow(),
  };
  const course = await driver.save(courses, {
    id: driver.createId(),
    ...owner,
    ...details,
    currency: CURRENCY,
    published: true,
  });
  const batch = await driver.save(batches, {
    id: driver.createId(),
    ...owner,
    courseId: course.id,
    courseTitle: course.title,
    name: batchName,
    startDate: toCalendarDate(startsAt, DEFAULT_TIME_ZONE),
    endDate: toCalendarDate(addDuration(startsAt, { weeks: weekCount }), DEFAULT_TIME_ZONE),
    timeZone: DEFAULT_TIME_ZONE,
  });
  return { course, batch };
}

/** Without `hasDemoContacts` the contacts are random, so that several classes can coexist. */
export async function seedDemoClass(
  driver: BackendDriver,
  steps: SeedStep[],
  { hasDemoContacts = false } = {},
): Promise<DemoClass> {
  const startedAt = addDuration(new Date(), { weeks: -10 });
  driver.now = startedAt;
  const signUpDemo = ({
    contact,
    ...account
  }: (typeof DEMO_ACCOUNTS)[keyof typeof DEMO_ACCOUNTS]) =>
    signUp(driver, { ...account, contact: hasDemoContacts ? contact : undefined });

  const teacher = await signUpDemo(DEMO_ACCOUNTS.teacher);
  const optics = await createCourseWithBatch(
    driver,
    teacher,
    OPTICS,
    "Weekend batch",
    addDuration(new Date(), { weeks: 1 }),
    6,
  );
  driver.now = addDuration(startedAt, { minutes: 1 });
  const demo = {
    ...(await createCourseWithBatch(driver, teacher, MECHANICS, "JEE 2027 Evening", startedAt, 26)),
    upcomingBatch: optics.batch,
    teacher,
    student: await signUpDemo(DEMO_ACCOUNTS.student),
    parent: await signUpDemo(DEMO_ACCOUNTS.parent),
    classmates: await Promise.all(
      CLASSMATE_NAMES.map((name) => signUp(driver, { role: "student", name })),
    ),
    startedAt,
  };
  for (const step of steps) {
    driver.now = null;
    await step(driver, demo);
  }
  driver.now = null;
  return demo;
}
