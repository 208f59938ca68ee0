import {
  assignments,
  gradeSubmissionContract,
  submitAssignmentContract,
  type Assignment,
} from "@tarang/domain/assignments";
import type { User } from "@tarang/domain/auth";
import { addDuration, joinIds } from "@tarang/domain/common";
import type { Attachment } from "@tarang/domain/files";
import type { BackendDriver } from "../BackendDriver";
import type { DemoClass, SeedStep } from "./demoClass";
import { createNotebookPhoto, createPdf, uploadSeedFile } from "./files";
import { getLocalTime } from "./localTime";

interface DemoAssignment {
  title: string;
  brief: string;
  dueInDays: number;
  working: string[];
  /** How many classmates submit. The demo student submits whatever is already due. */
  classmateCount: number;
  /** The marks of the first submitters, starting with the demo student. */
  marks: number[];
  feedback?: string;
}

const DEMO_ASSIGNMENTS: DemoAssignment[] = [
  {
    title: "Projectile problems",
    brief: String.raw`A ball leaves the ground at $20\ \text{m/s}$, $30^\circ$ above the horizontal. Find its time of flight, greatest height and range. Take $g = 10\ \text{m/s}^2$.`,
    dueInDays: -30,
    working: [
      "T = 2u sin θ / g = 2 s",
      "H = u² sin²θ / 2g = 5 m",
      "R = u² sin 2θ / g",
      "   = 34.6 m",
    ],
    classmateCount: 8,
    marks: [16, 19, 14, 17, 12, 18, 15, 13.5, 17],
    feedback: "All three results are right. Sketch the path and mark the axes next time.",
  },
  {
    title: "Friction on an incline",
    brief: String.raw`A block slides down a $37^\circ$ incline with $\mu = 0.25$. Draw its free-body diagram, and find its acceleration and its speed after $2\ \text{m}$.`,
    dueInDays: -9,
    working: [
      "N = mg cos θ",
      "ma = mg sin θ − μN",
      "a = 10 (0.6 − 0.2) = 4 m/s²",
      "v² = 2as = 16",
      "v = 4 m/s",
    ],
    classmateCount: 8,
    marks: [18, 20, 13, 16, 11, 17.5, 15, 14, 19],
    feedback: String.raw`Clear steps. The free-body diagram is missing: show $N$, $mg$ and $\mu N$ on it.`,
  },
  {
    title: "Collisions worksheet",
    brief: String.raw`A $2\ \text{kg}$ cart at $3\ \text{m/s}$ sticks to a $1\ \text{kg}$ cart at rest. Find their speed and the kinetic energy lost.`,
    dueInDays: -1,
    working: [
      "m₁u₁ = (m₁ + m₂) v",
      "v = 6 / 3 = 2 m/s",
      "K before = 9 J",
      "K after = 6 J",
      "Energy lost = 3 J",
    ],
    classmateCount: 6,
    marks: [],
  },
  {
    title: "Torque problem set",
    brief: String.raw`Solve the three problems in the sheet. Start each from $\tau = I\alpha$, and say which axis you take torques about.`,
    dueInDays: 2,
    working: ["τ = rF sin θ = 6 N m", "I = ½ MR² = 0.18 kg m²", "α = τ / I = 33 rad/s²"],
    classmateCount: 2,
    marks: [],
  },
];

const TORQUE_PROBLEMS = [
  "1. A 20 N force acts along the rim of a 4 kg disc of radius 0.3 m. Find its angular acceleration.",
  "2. A uniform rod of length 1 m, hinged at one end, is released from the horizontal. Find the initial acceleration of its tip.",
  "3. A 2 kg block hangs from a string wound on a 4 kg solid pulley. Find the tension.",
];

async function saveAssignment(
  driver: BackendDriver,
  { batch, teacher }: DemoClass,
  { title, brief, dueInDays }: DemoAssignment,
): Promise<Assignment> {
  const dueAt = getLocalTime(dueInDays, 21);
  const attachments: Attachment[] = [];
  if (dueInDays > 0) {
    const sheet = await createPdf(`${title}.pdf`, [
      { heading: title, paragraphs: TORQUE_PROBLEMS },
    ]);
    attachments.push(await uploadSeedFile(driver, teacher, "assignmentBrief", sheet));
  }
  return driver.save(assignments, {
    id: driver.createId(),
    batchId: batch.id,
    teacherId: teacher.id,
    title,
    brief,
    attachments,
    fileKeys: attachments.map(({ fileKey }) => fileKey),
    dueAt,
    maxMarks: 20,
    remindAt: dueInDays > 0 ? addDuration(dueAt, { days: -1 }) : null,
    hasGrades: false,
    createdAt: addDuration(dueAt, { days: -5 }),
  });
}

async function seedAssignment(driver: BackendDriver, demo: DemoClass, content: DemoAssignment) {
  const assignment = await saveAssignment(driver, demo, content);
  const classmates = demo.classmates.slice(0, content.classmateCount);
  const isDue = content.dueInDays < 0;
  const submitters: User[] = isDue ? [demo.student, ...classmates] : classmates;
  const photo = await createNotebookPhoto(content.working);
  const pages = await Promise.all(
    submitters.map((student) => uploadSeedFile(driver, student, "submission", photo)),
  );

  for (const [index, student] of submitters.entries()) {
    const isLate = isDue && index === submitters.length - 1;
    const submittedAt = isLate
      ? addDuration(assignment.dueAt, { minutes: 40 })
      : addDuration(isDue ? assignment.dueAt : new Date(), { hours: 2 * index - 20 });
    driver.now = submittedAt;
    await driver.call(submitAssignmentContract, student, {
      assignmentId: assignment.id,
      attachments: pages.slice(index, index + 1),
      comment: isLate ? "Sorry for the delay, there was a power cut." : "",
    });

    const marks = content.marks[index];
    if (marks === undefined) continue;
    driver.now = addDuration(assignment.dueAt, { days: 1 });
    await driver.call(gradeSubmissionContract, demo.teacher, {
      submissionId: joinIds(assignment.id, student.id),
      submittedAt,
      marks,
      feedback: content.feedback ?? "",
      corrections: [],
    });
  }
}

export const seedAssignments: SeedStep = async (driver, demo) => {
  for (const content of DEMO_ASSIGNMENTS) await seedAssignment(driver, demo, content);
};
