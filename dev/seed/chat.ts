import { chatMessages, chatReadMarkers, openChatThreadContract } from "@tarang/domain/chat";
import { addDuration, joinIds } from "@tarang/domain/common";
import type { SeedStep } from "./demoClass";

const MESSAGES = [
  { ageMin: 3000, author: "parent", text: "Good evening, ma'am. How is Ananya doing in class?" },
  {
    ageMin: 2950,
    author: "teacher",
    text: "She is doing well, and she asks good questions. Rotation is the chapter that still needs work.",
  },
  { ageMin: 2940, author: "parent", text: "Thank you. Is there anything we can do at home?" },
  { ageMin: 45, author: "teacher", text: "Five torque problems a day would be enough." },
  {
    ageMin: 44,
    author: "teacher",
    text: "There is also a revision class on Saturday morning. Please make sure that she joins.",
  },
] as const;

/** A thread whose last two messages the parent has not read. */
export const seedChat: SeedStep = async (driver, demo) => {
  const members = { parentId: demo.parent.id, teacherId: demo.teacher.id };
  const { threadId } = await driver.call(openChatThreadContract, demo.parent, {
    studentId: demo.student.id,
    contactId: demo.teacher.id,
  });
  const getPastInstant = (ageMin: number) => addDuration(new Date(), { minutes: -ageMin });

  await driver.saveAll(chatReadMarkers, [
    { id: joinIds(threadId, demo.parent.id), ...members, readAt: getPastInstant(2940) },
    { id: joinIds(threadId, demo.teacher.id), ...members, readAt: getPastInstant(44) },
  ]);
  for (const { ageMin, author, text } of MESSAGES) {
    const message = await driver.save(chatMessages, {
      id: driver.createId(),
      threadId,
      ...members,
      authorId: demo[author].id,
      text,
      imageKeys: [],
      createdAt: getPastInstant(ageMin),
    });
    await driver.runTriggers(chatMessages, null, message);
  }
};
