import { joinIds } from "@tarang/domain/common";
import { handRaises, MAX_QUEUE_LENGTH } from "@tarang/domain/live-class";
import { sortBy } from "es-toolkit";
import { serverTimestamp } from "firebase/firestore";
import { useEffect, useEffectEvent } from "react";
import { mapQuery, useAction, useLiveList } from "../../../lib/query";
import { reportError } from "../../../lib/reportError";
import { setDocument, updateDocument, useServices } from "../../../services";
import { useAccount, useUser } from "../../auth";

/** `hand` is null while it is down. Leaving the class lowers it. */
export function useOwnHand(sessionId: string) {
  const { database } = useServices();
  const { userId: studentId } = useAccount();
  const studentName = useUser().data?.name ?? "";
  const id = joinIds(sessionId, studentId);
  const { data } = useLiveList(
    {
      collection: handRaises,
      where: [
        ["sessionId", "==", sessionId],
        ["studentId", "==", studentId],
      ],
    },
    { isTransient: true },
  );
  const hand = data?.find(({ state }) => state !== "lowered") ?? null;

  const lowerHand = () => database.commit(updateDocument(handRaises, id, { state: "lowered" }));
  const raiseHand = () =>
    database.commit(
      setDocument(handRaises, id, {
        sessionId,
        studentId,
        studentName,
        raisedAt: serverTimestamp(),
        state: "raised",
      }),
    );
  const toggle = useAction(hand ? lowerHand : raiseHand);

  const lowerIfRaised = useEffectEvent(() => {
    if (hand) lowerHand().catch(reportError);
  });
  useEffect(() => () => lowerIfRaised(), []);

  return { hand, isHandKnown: data !== undefined, toggleHand: () => toggle.mutate() };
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
