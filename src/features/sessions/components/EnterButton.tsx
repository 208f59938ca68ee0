import {
  isJoinable,
  JOIN_LEAD_MIN,
  type Session,
  type SessionPhase,
} from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Button, Column, Text } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useOpenMeetingLink } from "../hooks/sessionActions";

interface EnterButtonProps {
  session: Session;
  phase: SessionPhase;
  /** The teacher has started a `link` session, which is ended from its details. */
  onLinkStarted?: () => void;
}

/** Joins or starts the class in one tap. It sits on a hero card. */
export function EnterButton({ session, phase, onLinkStarted }: EnterButtonProps) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  const openMeetingLink = useOpenMeetingLink(session.id);
  const isOpen = isJoinable(phase);
  const sessionId = session.id;

  if (isTeacher && !isOpen && session.mode === "call") {
    return (
      <Button
        variant="highlight"
        icon="videocam-outline"
        label={t("enter.checkDevices")}
        onPress={() => navigation.navigate("LiveClass", { sessionId })}
      />
    );
  }

  function enterClass() {
    if (session.mode === "call") {
      navigation.navigate("LiveClass", { sessionId, shouldStart: isTeacher });
    } else {
      openMeetingLink.mutate(undefined, { onSuccess: isTeacher ? onLinkStarted : undefined });
    }
  }

  const teacherLabel = t(phase === "live" ? "enter.resume" : "enter.start");
  return (
    <Column gap="sm">
      <Button
        variant={isOpen ? "highlight" : "hero"}
        icon="videocam"
        label={isTeacher ? teacherLabel : t("enter.join")}
        isDisabled={!isOpen}
        isLoading={openMeetingLink.isPending}
        onPress={enterClass}
      />
      {!isOpen && (
        <Text variant="caption" color="onHeroMuted" align="center">
          {t(isTeacher ? "enter.startOpens" : "enter.joinOpens", { count: JOIN_LEAD_MIN })}
        </Text>
      )}
    </Column>
  );
}
