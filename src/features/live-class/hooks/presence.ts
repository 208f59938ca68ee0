import { presences } from "@tarang/domain/sessions";
import { useEffect } from "react";
import { useLivePagedList } from "../../../lib/query";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";
import { trackPresence } from "../api/trackPresence";

export function useOwnPresence(sessionId: string, isAttending: boolean): void {
  const { database, callFunction } = useServices();
  const { userId } = useAccount();
  useEffect(() => {
    if (isAttending) return trackPresence({ database, callFunction }, sessionId, userId);
  }, [database, callFunction, sessionId, userId, isAttending]);
}

/** For the teacher. Each listed student costs a read a minute, so mount it only while shown. */
export function usePresentStudents(sessionId: string) {
  return useLivePagedList(
    {
      collection: presences,
      where: [
        ["sessionId", "==", sessionId],
        ["hasLeft", "==", false],
      ],
      orderBy: [["studentName", "asc"]],
    },
    { isTransient: true },
  );
}
