import { z } from "zod";
import { defineCollection, defineContract, idSchema } from "../common";

export const MAX_GROUP_COUNT = 50;
const MAX_GROUP_NAME_LENGTH = 40;
const MAX_GROUP_SIZE = 2000;

/** Written only by the server, and read by the teacher. */
export interface PeerGroup {
  id: string;
  batchId: string;
  name: string;
  /** The order in which the batch's groups are listed. */
  position: number;
}

export const peerGroups = defineCollection<PeerGroup>("peerGroups");

/** The id is the enrollment's, so a student is in at most one group of a batch. */
interface PeerGroupMember {
  id: string;
  batchId: string;
  groupId: string;
  studentId: string;
}

export const peerGroupMembers = defineCollection<PeerGroupMember>("peerGroupMembers");

const groupNameSchema = z.string().trim().min(1).max(MAX_GROUP_NAME_LENGTH);

export const peerGroupFormSchema = z.object({
  name: groupNameSchema,
  studentIds: z.array(idSchema).min(1, "groupEmpty").max(MAX_GROUP_SIZE),
});

/** Creates or replaces a group. Its students leave their previous groups. */
export const savePeerGroupContract = defineContract({
  name: "savePeerGroup",
  access: ["teacher"],
  input: peerGroupFormSchema.extend({ batchId: idSchema, groupId: idSchema }),
  output: z.void(),
  errors: ["groupEmpty", "tooManyGroups"],
  maxCallsPerHour: 200,
});

export const deletePeerGroupContract = defineContract({
  name: "deletePeerGroup",
  access: ["teacher"],
  input: z.object({ batchId: idSchema, groupId: idSchema }),
  output: z.void(),
  errors: [],
});

/** Replaces all groups of the batch with one per name. */
export const splitBatchContract = defineContract({
  name: "splitBatch",
  access: ["teacher"],
  input: z.object({
    batchId: idSchema,
    names: z.array(groupNameSchema).min(2).max(MAX_GROUP_COUNT),
  }),
  output: z.void(),
  errors: ["tooFewStudents"],
  maxCallsPerHour: 60,
});

/** Deals `students`, strongest first, back and forth, so that groups match in size and strength. */
export function splitEvenly<T>(students: T[], groupCount: number): T[][] {
  const groups = Array.from({ length: groupCount }, (): T[] => []);
  students.forEach((student, index) => {
    const offset = index % groupCount;
    const isReversed = Math.floor(index / groupCount) % 2 === 1;
    groups[isReversed ? groupCount - 1 - offset : offset]?.push(student);
  });
  return groups;
}
