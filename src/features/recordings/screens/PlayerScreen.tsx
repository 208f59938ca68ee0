import { HELD_STATUSES, type Session } from "@tarang/domain/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionMenu,
  DarkScope,
  EmptyState,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
} from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { formatDay, joinDetails } from "../../../lib/format";
import type { ScreenProps } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useSession } from "../../sessions";
import { RecordingLinkSheet } from "../components/RecordingLinkSheet";
import { RecordingPlayer } from "../components/RecordingPlayer";
import { useRemoveRecording } from "../hooks/recordingLink";

export function PlayerScreen({ route }: ScreenProps<"Player">) {
  return (
    <DarkScope>
      <SessionRecording sessionId={route.params.sessionId} />
    </DarkScope>
  );
}

function SessionRecording({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation("recordings");
  const isTeacher = useAccount().role === "teacher";
  const query = useSession(sessionId);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const openLinkSheet = () => setIsLinkSheetOpen(true);
  const session = query.data;
  const isRecorded = session?.status === "recorded";

  const header = (
    <Header
      title={session?.title ?? t("title")}
      subtitle={session && joinDetails(session.teacherName, formatDay(session.startsAt))}
      action={
        isTeacher && isRecorded && <RecordingMenu session={session} onReplace={openLinkSheet} />
      }
    />
  );
  return (
    <>
      {isRecorded ? (
        <RecordingPlayer
          key={JSON.stringify(session.recording, ["recordingId", "url"])}
          session={session}
          header={header}
        />
      ) : (
        <Screen header={header}>
          <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={2} />}>
            {(loadedSession) => <NoRecording session={loadedSession} onAdd={openLinkSheet} />}
          </QueryView>
        </Screen>
      )}
      <RecordingLinkSheet
        sessionId={sessionId}
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
      />
    </>
  );
}

function NoRecording({ session, onAdd }: { session: Session; onAdd: () => void }) {
  const { t } = useTranslation("recordings");
  const isTeacher = useAccount().role === "teacher";
  const isHeld = HELD_STATUSES.includes(session.status);
  const teacherMessage = t(isHeld ? "empty.teacher" : "empty.notEnded");
  return (
    <ScrollContent>
      <EmptyState
        illustration="prism"
        title={t("empty.title")}
        message={isTeacher ? teacherMessage : t("empty.student")}
        action={
          isTeacher && isHeld ? { label: t("link.add"), icon: "link", onPress: onAdd } : undefined
        }
      />
    </ScrollContent>
  );
}

function RecordingMenu({ session, onReplace }: { session: Session; onReplace: () => void }) {
  const { t } = useTranslation("recordings");
  const confirm = useConfirm();
  const removeRecording = useRemoveRecording();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t("remove.title"),
      message: t("remove.message"),
      confirmLabel: t("remove.action"),
      isDestructive: true,
    });
    if (isConfirmed) removeRecording.mutate({ sessionId: session.id });
  }

  return (
    <ActionMenu
      title={t("title")}
      actions={[
        {
          label: t("link.replace"),
          description: t("link.replaceHint"),
          icon: "link-outline",
          onPress: onReplace,
        },
        {
          label: t("remove.action"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
