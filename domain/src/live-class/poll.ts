import { z } from "zod";
import { defineCollection, titleSchema } from "../common";

export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 4;
const MAX_POLL_OPTION_LENGTH = 60;

export const pollDraftSchema = z.object({
  question: titleSchema,
  options: z
    .array(z.string().trim().min(1).max(MAX_POLL_OPTION_LENGTH))
    .min(MIN_POLL_OPTION_COUNT)
    .max(MAX_POLL_OPTION_COUNT),
});
export type PollDraft = z.infer<typeof pollDraftSchema>;

/** Written only by the server. A class shows its newest poll. */
export interface ClassPoll extends PollDraft {
  id: string;
  sessionId: string;
  batchId: string;
  isOpen: boolean;
  /** The votes per option, once the poll is closed. */
  voteCounts: number[] | null;
  createdAt: Date;
}

export const classPolls = defineCollection<ClassPoll>("classPolls");

/** A vote is final. The id is `{pollId}_{studentId}`. */
export interface PollVote {
  id: string;
  pollId: string;
  studentId: string;
  optionIndex: number;
}

export const pollVotes = defineCollection<PollVote>("pollVotes");

export function countVotes({ options }: Pick<ClassPoll, "options">, votes: PollVote[]): number[] {
  return options.map((_option, index) => votes.filter((vote) => vote.optionIndex === index).length);
}
