import { invitations, inviteTeacherContract, cancelInvitationContract } from "@tarang/domain/auth";
import { mapQuery, useCallableAction, useList } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";

/** The signed-in teacher's invitations that have been neither accepted nor left to expire. */
export function usePendingInvitations() {
  const query = useList({
    collection: invitations,
    where: [["inviterId", "==", useAccount().userId]],
  });
  return mapQuery(query, (all) => all.filter(({ expiresAt }) => expiresAt > getServerNow()));
}

export function useInviteTeacher() {
  return useCallableAction(inviteTeacherContract, {
    invalidates: [invitations],
    isErrorShownInline: true,
  });
}

export function useCancelInvitation() {
  return useCallableAction(cancelInvitationContract, { invalidates: [invitations] });
}
