import { joinIds } from "@tarang/domain/common";
import { handRaises, MAX_QUEUE_LENGTH } from "@tarang/domain/live-class";
import { sortBy } from "es-toolkit/array/sortBy";
import { serverTimestamp } from "firebase/firestore";
import { useEffect, useEffectEvent, useState } from "react";
import { useCountedCommit } from "../../../lib/countedCommit";
import { mapQuery, useAction, useList, useLiveDocument, useLiveList } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { setDocument, updateDocument, useServices } from "../../../services";
import { useAccount, useAuthorName } from "../../auth";

/** Most students never raise a hand, so a hand's document is listened to only once it exists. */
function useStoredHand(sessionId: string, studentId: string) {
  const [isRaisedHere, setIsRaisedHere] = useState(false);
  const earlierHands = useList({
    collection: handRaises,
    where: [
      ["sessionId", "==", sessionId],
      ["studentId", "==", studentId],
    ],
  }).data;
  const isStored = isRaisedHere || Boolean(earlierHands?.length);
  const id = isStored ? joinIds(sessionId, studentId) : null;
  const { data } = useLiveDocument(handRaises, id, { isTransient: true });
  return {
    hand: data && data.state !== "lowered" ? data : null,
    isHandKnown: (isStored ? data : earlierHands) !== undefined,
    markHandStored: () => setIsRaisedHere(true),
  };
}

/** `hand` is null while it is down. Leaving the class lowers it. */
export function useOwnHand(sessionId: string) {
  const { database } = useServices();
  const { userId: studentId } = useAccount();
  const getAuthorName = useAuthorName();
  const commitRaise = useCountedCommit("handRaise");
  const id = joinIds(sessionId, studentId);
  const { hand, isHandKnown, markHandStored } = useStoredHand(sessionId, studentId);

  const lowerHand = () => database.commit(updateDocument(handRaises, id, { state: "lowered" }));
  const raiseHand = () =>
    commitRaise(
      id,
      setDocument(handRaises, id, {
        sessionId,
        studentId,
        studentName: getAuthorName(),
        raisedAt: serverTimestamp(),
        state: "raised",
      }),
    ).then(markHandStored);
  const toggle = useAction(hand ? lowerHand : raiseHand, { invalidates: [handRaises] });

  const lowerIfRaised = useEffectEvent(() => {
    if (hand) lowerHand().catch(reportError);
  });
  useEffect(() => () => lowerIfRaised(), []);

  return { hand, isHandKnown, toggleHand: () => toggle.mutate() };
}

/** The speaker first, then the waiting hands in the server's order. */
export function useHandQueue(sessionId: string) {
  const query = useLiveList(
    {
      collection: handRaises,
      where: [
        ["sessionId", "==", sessionId],
        ["state", "in", ["raised", "admitted"]],
      ],
      orderBy: [["raisedAt", "asc"]],
      limit: MAX_QUEUE_LENGTH,
    },
    { isTransient: true },
  );
  return mapQuery(query, (hands) => sortBy(hands, [(hand) => hand.state !== "admitted"]));
}
