import {
  cancelSessionContract,
  endSessionContract,
  hasEndedEarly,
  joinSessionContract,
  sessions,
  startSessionContract,
  type SeriesScope,
  type Session,
} from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../lib/confirm";
import { useAction } from "../../../lib/query";
import { getServerNow } from "../../../lib/serverClock";
import { showToast } from "../../../lib/toast";
import { useServices } from "../../../services";
import { useAccount } from "../../auth";

/** Records the student's join, or the teacher's start, and opens the meeting link. */
export function useOpenMeetingLink(sessionId: string) {
  const { callFunction, links } = useServices();
  const contract = useAccount().role === "teacher" ? startSessionContract : joinSessionContract;
  return useAction(async () => {
    const { meetingUrl } = await callFunction(contract, { sessionId });
    if (meetingUrl !== null) await links.openUrl(meetingUrl);
  });
}

/** Returns a function that cancels once the teacher has confirmed. */
export function useCancelSession(session: Session) {
  const { t } = useTranslation("sessions");
  const confirm = useConfirm();
  const { callFunction } = useServices();
  // The toast is part of the action, because the listener may unmount the caller before the reply.
  const cancel = useAction(
    async (scope: SeriesScope) => {
      await callFunction(cancelSessionContract, { sessionId: session.id, scope });
      showToast(t("cancel.done"));
    },
    { invalidates: [sessions] },
  );
  return async (scope: SeriesScope) => {
    const isScheduled = session.status === "scheduled";
    const scheduledTitle = t(scope === "one" ? "cancel.title" : "cancel.followingTitle");
    const isConfirmed = await confirm({
      title: isScheduled ? scheduledTitle : t("cancel.earlyTitle"),
      message: t(isScheduled ? "cancel.message" : "cancel.earlyMessage"),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancel.mutate(scope);
  };
}

/** Ends a live class once the teacher has confirmed, and offers to cancel one that was short. */
export function useEndSession(session: Session) {
  const { t } = useTranslation("sessions");
  const { callFunction } = useServices();
  const confirm = useConfirm();
  const end = useAction(async () => {
    await callFunction(endSessionContract, { sessionId: session.id });
    if (!hasEndedEarly({ ...session, endedAt: getServerNow() })) return;
    const shouldCancel = await confirm({
      title: t("cancel.earlyTitle"),
      message: t("cancel.earlyMessage"),
      confirmLabel: t("cancel.confirm"),
      cancelLabel: t("cancel.keep"),
    });
    if (shouldCancel) {
      await callFunction(cancelSessionContract, { sessionId: session.id, scope: "one" });
    }
  });
  async function confirmEnd() {
    const isConfirmed = await confirm({
      title: t("end.title"),
      message: t("end.message"),
      confirmLabel: t("end.confirm"),
      cancelLabel: t("end.keep"),
      isDestructive: true,
    });
    if (isConfirmed) end.mutate();
  }
  return { confirmEnd, isEnding: end.isPending };
}
