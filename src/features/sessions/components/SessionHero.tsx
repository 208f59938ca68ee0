import {
  getSessionPhase,
  isJoinable,
  type Session,
  type SessionPhase,
} from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Column, HeroCard, Icon, Pill, Row, Text, Touchable } from "../../../components/ui";
import { formatDay, formatTimeSpan, joinDetails } from "../../../lib/format";
import { useServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { formatTimeRange } from "../formatSession";
import { useClassRoom } from "../hooks/sessions";
import { EnterButton } from "./EnterButton";

interface PhasePillProps {
  session: Session;
  phase: SessionPhase;
  now: Date;
}

function PhasePill({ session, phase, now }: PhasePillProps) {
  const { t } = useTranslation("sessions");
  const isTeacher = useAccount().role === "teacher";
  const isTeacherAwaited = isTeacher && isJoinable(phase) && phase !== "live";
  const waitingCount = useClassRoom(isTeacherAwaited ? session : null).data?.participantCount ?? 0;
  const remainingMs = session.startsAt.getTime() - now.getTime();

  function describePhase(): string {
    if (session.status === "cancelled") return t("status.cancelled");
    if (phase === "over") return t(session.endedAt ? "status.ended" : "status.notHeld");
    if (phase === "teacherLate" && !isTeacher) return t("status.teacherLate");
    if (remainingMs <= 0) return t("status.startingSoon");
    return t("status.startsIn", { span: formatTimeSpan(remainingMs) });
  }

  if (phase === "live") return <Pill tone="alert" icon="radio" label={t("status.live")} />;
  if (waitingCount > 0) {
    return <Pill tone="hero" icon="people" label={t("status.waiting", { count: waitingCount })} />;
  }
  return <Pill tone="hero" icon="time-outline" label={describePhase()} />;
}

interface SessionHeroProps {
  session: Session;
  batchName?: string;
  /** Makes the title open the class's details. */
  onOpenDetails?: () => void;
}

export function SessionHero({ session, batchName, onOpenDetails }: SessionHeroProps) {
  const { t } = useTranslation("sessions");
  const now = useServerNow(1000);
  const phase = getSessionPhase(session, now);
  const day = !isJoinable(phase) && formatDay(session.startsAt);
  const summary = (
    <Column gap="md">
      <Row justify="space-between">
        <PhasePill session={session} phase={phase} now={now} />
        {onOpenDetails && <Icon name="chevron-forward" size={18} color="onHeroMuted" />}
      </Row>
      <Column>
        <Text variant="title" color="onHero" numberOfLines={onOpenDetails ? 2 : undefined}>
          {session.title}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {joinDetails(batchName, day, formatTimeRange(session))}
        </Text>
      </Column>
    </Column>
  );
  return (
    <HeroCard>
      {onOpenDetails ? (
        <Touchable label={t("enter.details", { title: session.title })} onPress={onOpenDetails}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {phase !== "over" && (
        <EnterButton session={session} phase={phase} onLinkStarted={onOpenDetails} />
      )}
    </HeroCard>
  );
}
