import type { User } from "@tarang/domain/auth";
import { addDuration } from "@tarang/domain/common";
import { doubtReplies, doubts, setDoubtResolvedContract } from "@tarang/domain/doubts";
import type { BackendDriver } from "../BackendDriver";
import type { DemoClass, SeedStep } from "./demoClass";
import { createImageFromSvg, createNotebookPhoto, uploadSeedFile, type SeedFile } from "./files";

interface DemoMessage {
  text: string | null;
  createImage?: () => Promise<SeedFile>;
}

interface DemoDoubt extends DemoMessage {
  /** Without it, the demo student asks. */
  classmateIndex?: number;
  chapter: string;
  ageHours: number;
  /** The teacher and the student take turns. */
  replies?: DemoMessage[];
  isResolved?: boolean;
}

const FRICTION_MARKS = `<g fill="none" stroke="#e01e1e" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
  <ellipse cx="322" cy="208" rx="44" ry="34"/><path d="M316 204L176 142m42-6l-42 6 24 34"/></g>`;

export function createInclinePhoto(marks = ""): Promise<SeedFile> {
  return createImageFromSvg(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="520">
    <rect width="900" height="520" fill="#fbf8ec"/>
    <g fill="none" stroke="#25337f" stroke-width="5" stroke-linejoin="round">
      <path d="M130 120v300h660zM680 420q0-24 10-45M440 150l104 47m-20-26l20 26-33 3"/>
      <circle cx="346" cy="158" r="55"/>
    </g>
    <g font-family="serif" font-style="italic" font-size="46" fill="#25337f">
      <text x="328" y="170">m</text><text x="560" y="222">a</text><text x="630" y="408">θ</text>
    </g>${marks}</svg>`);
}

const DEMO_DOUBTS: DemoDoubt[] = [
  {
    chapter: "Rotational motion",
    ageHours: 2,
    text: String.raw`I get $g\sin\theta$. Why is the answer smaller?`,
    createImage: createInclinePhoto,
    replies: [
      {
        text: String.raw`You left out friction at the contact point. Add $fR = I\alpha$ and solve again.`,
        createImage: () => createInclinePhoto(FRICTION_MARKS),
      },
    ],
  },
  {
    chapter: "Gravitation",
    ageHours: 1,
    text: "Why does a satellite speed up when air drag lowers its orbit?",
  },
  {
    chapter: "Laws of motion",
    ageHours: 150,
    text: "If action and reaction are equal, how does the horse pull the cart?",
    replies: [{ text: "They act on different bodies. Draw the forces on the cart alone." }],
    isResolved: true,
  },
  {
    classmateIndex: 0,
    chapter: "Work, energy and power",
    ageHours: 20,
    text: "Can the normal force ever do work?",
    replies: [
      { text: "Yes, if the surface moves. Think of the floor of a rising lift." },
      { text: String.raw`So is the work $m(g + a)h$ when the lift accelerates?` },
    ],
  },
  {
    classmateIndex: 1,
    chapter: "Rotational motion",
    ageHours: 3,
    text: "The book gives 3g/2L. Where did I go wrong?",
    createImage: () => createNotebookPhoto(["τ = mg · L/2", "I = mL² / 12", "α = τ / I = 6g / L"]),
  },
];

async function uploadImage(driver: BackendDriver, author: User, { createImage }: DemoMessage) {
  if (!createImage) return [];
  return [(await uploadSeedFile(driver, author, "doubt", await createImage())).fileKey];
}

async function seedDoubt(driver: BackendDriver, demo: DemoClass, content: DemoDoubt) {
  const { batch, teacher } = demo;
  const student = demo.classmates[content.classmateIndex ?? -1] ?? demo.student;
  const createdAt = addDuration(new Date(), { hours: -content.ageHours });
  const doubt = await driver.save(doubts, {
    id: driver.createId(),
    batchId: batch.id,
    teacherId: teacher.id,
    studentId: student.id,
    studentName: student.name,
    chapter: content.chapter,
    text: content.text,
    imageKeys: await uploadImage(driver, student, content),
    question: null,
    status: "open",
    isFollowUp: false,
    waitingSince: createdAt,
    updatedAt: createdAt,
    createdAt,
  });

  for (const [index, message] of (content.replies ?? []).entries()) {
    const author = index % 2 === 0 ? teacher : student;
    const reply = await driver.save(doubtReplies, {
      id: driver.createId(),
      doubtId: doubt.id,
      authorId: author.id,
      authorName: author.name,
      text: message.text,
      imageKeys: await uploadImage(driver, author, message),
      createdAt: addDuration(createdAt, { minutes: 19 * (index + 1) }),
    });
    await driver.runTriggers(doubtReplies, null, reply);
  }

  if (content.isResolved) {
    driver.now = addDuration(createdAt, { hours: 1 });
    await driver.call(setDoubtResolvedContract, student, { doubtId: doubt.id, isResolved: true });
    driver.now = null;
  }
}

export const seedDoubts: SeedStep = async (driver, demo) => {
  for (const content of DEMO_DOUBTS) await seedDoubt(driver, demo, content);
};
