import { getSessionPhase, isJoinable, type Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, IconTile, ListRow, Pill, ProgressBar } from "../../../components/ui";
import { formatDate, formatDay, formatRelativeDay, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { spacing } from "../../../theme";
import { useAccount } from "../../auth";
import { formatTimeRange } from "../formatSession";
import { DateTile } from "./DateTile";

/** A live class in the app opens at once. Any other opens its details. */
export function UpcomingSessionRow({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const phase = getSessionPhase(session, useServerNow(10_000));
  const isLive = phase === "live";
  const status = isJoinable(phase) ? t(isLive ? "status.live" : "status.open") : undefined;
  const routeName = isLive && session.mode === "call" ? "LiveClass" : "Session";
  return (
    <ListRow
      title={session.title}
      subtitle={joinDetails(formatRelativeDay(session.startsAt), formatTimeRange(session))}
      leading={<DateTile date={session.startsAt} />}
      trailing={status && <Pill tone={isLive ? "alert" : "success"} label={status} />}
      spokenStatus={joinDetails(formatDate(session.startsAt), status)}
      onPress={() => navigation.navigate(routeName, { sessionId: session.id })}
    />
  );
}

export function PastSessionRow({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  const isRecorded = session.status === "recorded";
  const { id: sessionId, title } = session;
  const isUnconfirmed = isTeacher && !session.isAttendanceConfirmed;
  return (
    <ListRow
      title={title}
      subtitle={isUnconfirmed ? t("attendance.confirm") : formatTimeRange(session)}
      leading={<DateTile date={session.startsAt} />}
      spokenStatus={formatDate(session.startsAt)}
      onPress={() => navigation.navigate("Session", { sessionId })}
      action={
        (isRecorded || isTeacher) && (
          <IconButton
            icon={isRecorded ? "play" : "link-outline"}
            color="primary"
            label={t(isRecorded ? "list.playRecording" : "list.addRecording", { title })}
            onPress={() => navigation.navigate("Player", { sessionId })}
          />
        )
      }
    />
  );
}

interface RecordedSessionRowProps {
  session: Session;
  watchedFraction?: number;
}

export function RecordedSessionRow({ session, watchedFraction = 0 }: RecordedSessionRowProps) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const isWatched = watchedFraction === 1;
  const isStarted = watchedFraction > 0 && !isWatched;
  const progress = t("list.watchedPercent", { percent: Math.round(watchedFraction * 100) });
  return (
    <View>
      <ListRow
        title={session.title}
        subtitle={joinDetails(
          formatDay(session.startsAt),
          isStarted && progress,
          isWatched && t("list.watched"),
        )}
        leading={
          <IconTile
            name={isWatched ? "checkmark" : "play"}
            tone={isWatched ? "success" : "primary"}
            size={46}
          />
        }
        onPress={() => navigation.navigate("Player", { sessionId: session.id })}
      />
      {isStarted && (
        <View style={{ paddingHorizontal: spacing.md, paddingBottom: spacing.md }}>
          <ProgressBar label={progress} fraction={watchedFraction} height={4} />
        </View>
      )}
    </View>
  );
}
