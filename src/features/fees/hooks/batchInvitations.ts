import { batchInvitations } from "@tarang/domain/fees";
import { useLiveList } from "../../../lib/query";
import { useAccount } from "../../auth";

const MAX_LISTED_INVITATIONS = 200;

export function useBatchInvitations(batchId: string) {
  return useLiveList({
    collection: batchInvitations,
    where: [
      ["teacherId", "==", useAccount().userId],
      ["batchId", "==", batchId],
    ],
    limit: MAX_LISTED_INVITATIONS,
  });
}
