import { joinIds } from "@tarang/domain/common";
import {
  classPolls,
  countVotes,
  openPollContract,
  pollVotes,
  type ClassPoll,
  type PollDraft,
} from "@tarang/domain/live-class";
import type { Session } from "@tarang/domain/sessions";
import { useState } from "react";
import { useCreateWithStableId } from "../../../lib/newId";
import { mapQuery, useAction, useLiveList } from "../../../lib/query";
import { setDocument, useServices } from "../../../services";
import { useAccount } from "../../auth";

const MAX_LIVE_VOTE_COUNT = 5000;

/** `poll` is undefined until the teacher has asked one. */
export function useLatestPoll({ id, batchId }: Session) {
  const query = useLiveList(
    {
      collection: classPolls,
      where: [
        ["batchId", "==", batchId],
        ["sessionId", "==", id],
      ],
      orderBy: [["createdAt", "desc"]],
      limit: 1,
    },
    { isTransient: true },
  );
  return mapQuery(query, ([poll]) => ({ poll }));
}

/** The latest poll, unless the student has hidden it. A hidden poll returns with its results. */
export function useVisiblePoll(session: Session) {
  const poll = useLatestPoll(session).data?.poll;
  const [hidden, setHidden] = useState<ClassPoll>();
  const isHidden =
    poll?.id === hidden?.id && Boolean(poll?.voteCounts) === Boolean(hidden?.voteCounts);
  return { poll: isHidden ? undefined : poll, hidePoll: () => setHidden(poll) };
}

export function useOwnVote(pollId: string) {
  const { database } = useServices();
  const { userId: studentId } = useAccount();
  const id = joinIds(pollId, studentId);
  const { data } = useLiveList(
    {
      collection: pollVotes,
      where: [
        ["pollId", "==", pollId],
        ["studentId", "==", studentId],
      ],
    },
    { isTransient: true },
  );
  const vote = useAction((optionIndex: number) =>
    database.commit(setDocument(pollVotes, id, { pollId, studentId, optionIndex })),
  );
  return { chosenIndex: data?.[0]?.optionIndex ?? null, castVote: vote.mutate };
}

/** For the teacher: the final counts, or the votes so far. */
export function useVoteCounts(poll: ClassPoll): number[] {
  const { data = [] } = useLiveList(
    poll.voteCounts
      ? null
      : { collection: pollVotes, where: [["pollId", "==", poll.id]], limit: MAX_LIVE_VOTE_COUNT },
    { isTransient: true },
  );
  return poll.voteCounts ?? countVotes(poll, data);
}

export function useOpenPoll(sessionId: string) {
  const { callFunction } = useServices();
  const openPoll = useCreateWithStableId((pollId, draft: PollDraft) =>
    callFunction(openPollContract, { ...draft, sessionId, pollId }),
  );
  return useAction(openPoll);
}
