import { announcements, type Announcement } from "@tarang/domain/announcements";
import { addDuration, joinIds } from "@tarang/domain/common";
import type { SeedStep } from "./demoClass";

type Post = Pick<Announcement, "kind" | "title" | "body" | "link"> & { ageHours: number };

export const seedAnnouncements: SeedStep = async (driver, { teacher, batch, upcomingBatch }) => {
  const posts: Post[] = [
    {
      ageHours: 100,
      kind: "course",
      title: "Optics crash course starts next week",
      body: "Six weekends of ray and wave optics, with the diagrams that NEET asks most often.",
      link: {
        title: upcomingBatch.courseTitle,
        target: { name: "Course", params: { courseId: upcomingBatch.courseId } },
      },
    },
    {
      ageHours: 26,
      kind: "special",
      title: "Extra class: rotation revision",
      body: "We meet on Saturday morning to go through moment of inertia and rolling. Bring the problems that you could not finish.",
      link: null,
    },
    {
      ageHours: 2,
      kind: "exam",
      title: "Full mock test next Sunday",
      body: "It covers all of mechanics so far, in the JEE Main pattern: 25 questions in 60 minutes, +4 and −1.\n\nRevise collisions and the work-energy theorem first; most marks were lost there last time.",
      link: null,
    },
  ];
  for (const { ageHours, ...post } of posts) {
    const postId = driver.createId();
    driver.now = addDuration(new Date(), { hours: -ageHours });
    const announcement = {
      ...post,
      id: joinIds(postId, batch.id),
      postId,
      batchId: batch.id,
      teacherId: teacher.id,
      isForAllBatches: false,
      createdAt: driver.now,
    };
    await driver.save(announcements, announcement);
    await driver.runTriggers(announcements, null, announcement);
  }
};
