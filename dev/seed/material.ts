import { addDuration, joinIds } from "@tarang/domain/common";
import { materials, materialViews, type Material } from "@tarang/domain/material";
import type { SeedStep } from "./demoClass";
import { createNotebookPhoto, createPdf, uploadSeedFile, type PdfPage } from "./files";

interface Handout {
  title: string;
  chapter: string;
  ageDays: number;
  /** Typed pages make a PDF, and handwritten lines a photo. */
  content: { pages: PdfPage[] } | { lines: string[] };
}

const ROLLING_PAGES = [
  {
    heading: "Rolling without slipping",
    paragraphs: [
      "A wheel rolls without slipping when its point of contact is at rest. Its centre then moves at v = wR, where w is the angular speed.",
      "The top of the wheel moves at 2v. Every point turns, for that instant, about the point of contact.",
      "Static friction acts at the contact, but it does no work, so mechanical energy is conserved.",
      "Kinetic energy: K = ½ m v² (1 + k²/R²), where k is the radius of gyration.",
    ],
  },
  {
    heading: "Rolling down an incline",
    paragraphs: [
      "On a slope of angle A, the acceleration is a = g sin A / (1 + k²/R²). It depends on neither mass nor radius.",
      "k²/R² is 2/5 for a solid sphere, 1/2 for a disc and 1 for a ring, so they finish in that order.",
    ],
  },
  {
    heading: "Try these",
    paragraphs: [
      "1. A disc rolls from rest down a height of 1.2 m. Find its speed at the bottom. Take g = 10 m/s².",
      "2. What fraction of a rolling ring's kinetic energy is rotational?",
    ],
  },
];

const HANDOUTS: Handout[] = [
  {
    title: "Projectile formula sheet",
    chapter: "Motion in a plane",
    ageDays: 58,
    content: {
      pages: [
        {
          heading: "Projectile motion",
          paragraphs: [
            "Time of flight: T = 2u sin A / g",
            "Greatest height: H = u² sin² A / 2g",
            "Range: R = u² sin 2A / g, greatest at 45°",
          ],
        },
      ],
    },
  },
  {
    title: "Friction notes",
    chapter: "Laws of motion",
    ageDays: 41,
    content: {
      pages: [
        {
          heading: "Friction",
          paragraphs: [
            "Static friction takes whatever value prevents slipping, up to the limit µN.",
            "A block rests on a slope until tan A exceeds µ. That angle is the angle of repose.",
          ],
        },
      ],
    },
  },
  {
    title: "Pulley problem from class",
    chapter: "Laws of motion",
    ageDays: 37,
    content: {
      lines: ["Atwood machine: 5 kg and 3 kg", "5g − T = 5a", "T − 3g = 3a", "a = g/4 = 2.5 m/s²"],
    },
  },
  {
    title: "Rolling motion notes",
    chapter: "Rotational motion",
    ageDays: 3,
    content: { pages: ROLLING_PAGES },
  },
  {
    title: "Moments of inertia",
    chapter: "Rotational motion",
    ageDays: 0.2,
    content: {
      lines: ["Ring: MR²", "Disc: MR²/2", "Solid sphere: 2MR²/5", "Rod, about its centre: ML²/12"],
    },
  },
];

export const seedMaterial: SeedStep = async (driver, { teacher, student, batch }) => {
  async function publishHandout({ title, chapter, ageDays, content }: Handout): Promise<Material> {
    const file = await ("pages" in content
      ? createPdf(`${title}.pdf`, content.pages)
      : createNotebookPhoto(content.lines));
    const { name: _name, ...stored } = await uploadSeedFile(driver, teacher, "material", file);
    return driver.save(materials, {
      ...stored,
      id: joinIds(batch.id, stored.fileKey),
      batchId: batch.id,
      teacherId: teacher.id,
      chapter,
      title,
      uploadId: driver.createId(),
      updatedAt: addDuration(new Date(), { days: -ageDays }),
    });
  }

  const published = await Promise.all(HANDOUTS.map(publishHandout));
  const lastVisit = addDuration(new Date(), { weeks: -1 });
  await driver.save(materialViews, {
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    studentId: student.id,
    fileKeys: published
      .filter(({ updatedAt }) => updatedAt < lastVisit)
      .map(({ fileKey }) => fileKey),
  });
};
