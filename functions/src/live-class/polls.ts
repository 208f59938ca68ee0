import { AppError } from "@tarang/domain/common";
import {
  classPolls,
  countVotes,
  pollVotes,
  type closePollContract,
  type openPollContract,
} from "@tarang/domain/live-class";
import type { z } from "zod";
import {
  getCollection,
  getDocument,
  listDocuments,
  requireDocument,
  type CallerContext,
} from "../core";
import { requireOwnedLiveSession } from "./access";

export async function openPoll(
  context: CallerContext,
  { pollId, ...draft }: z.output<typeof openPollContract.input>,
): Promise<void> {
  const { batchId } = await requireOwnedLiveSession(context, draft.sessionId);
  if (await getDocument(context, classPolls, pollId)) return;
  const createdAt = context.getNow();
  await getCollection(context, classPolls)
    .doc(pollId)
    .create({ ...draft, id: pollId, batchId, isOpen: true, voteCounts: null, createdAt });
}

export async function closePoll(
  context: CallerContext,
  { sessionId, pollId }: z.output<typeof closePollContract.input>,
): Promise<void> {
  await requireOwnedLiveSession(context, sessionId);
  const poll = await requireDocument(context, classPolls, pollId);
  if (poll.sessionId !== sessionId) throw new AppError("forbidden");
  const reference = getCollection(context, classPolls).doc(pollId);
  // Voting stops first, so that no accepted vote is left out of the counts.
  await reference.update({ isOpen: false });
  const votes = getCollection(context, pollVotes).where("pollId", "==", pollId);
  await reference.update({ voteCounts: countVotes(poll, await listDocuments(votes)) });
}
