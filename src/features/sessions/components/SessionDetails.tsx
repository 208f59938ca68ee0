import type { Session } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { Avatar, ListCard, ListRow } from "../../../components/ui";
import { formatDatePattern, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { formatAttendedTime, formatTimeRange } from "../formatSession";
import { useOwnAttendance } from "../hooks/attendance";
import { AttendancePill } from "./AttendancePill";

/** When, where and by whom a class is taught. */
export function SessionDetails({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const isStudent = useAccount().role === "student";
  const isInApp = session.mode === "call";
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={formatDatePattern(session.startsAt, "cccc, d MMMM")}
        subtitle={joinDetails(
          formatTimeRange(session),
          t("minutes", { count: session.durationMin }),
        )}
      />
      {session.status === "scheduled" && (
        <ListRow
          icon={isInApp ? "videocam-outline" : "link-outline"}
          tone="success"
          title={t(isInApp ? "details.inApp" : "details.byLink")}
          subtitle={t(isInApp ? "details.inAppHint" : "details.byLinkHint")}
        />
      )}
      {session.seriesId !== null && (
        <ListRow
          icon="repeat"
          tone="review"
          title={t("details.series")}
          subtitle={t("details.seriesHint")}
        />
      )}
      {isStudent && session.teacherName ? (
        <ListRow
          leading={<Avatar name={session.teacherName} />}
          title={session.teacherName}
          subtitle={t("details.teacher")}
        />
      ) : null}
    </ListCard>
  );
}

export function RecordingCard({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  const isRecorded = session.status === "recorded";
  const openPlayer = () => navigation.navigate("Player", { sessionId: session.id });
  const missingKey = isTeacher ? "addRecording" : "noRecording";
  const key = isRecorded ? "watch" : missingKey;
  return (
    <ListCard>
      <ListRow
        icon={isRecorded ? "play" : "film-outline"}
        title={t(`details.${key}`)}
        subtitle={t(`details.${key}Hint`)}
        onPress={isRecorded || isTeacher ? openPlayer : undefined}
      />
    </ListCard>
  );
}

export function OwnAttendanceCard({ session }: { session: Session }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const record = useOwnAttendance(session.id).data;
  if (!record && !session.isAttendancePending) return null;
  const params = { batchId: session.batchId, studentId: record?.studentId ?? "" };
  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        title={t("attendance.yours")}
        subtitle={record ? formatAttendedTime(record) : t("attendance.counting")}
        trailing={record && <AttendancePill isPresent={record.isPresent} />}
        spokenStatus={t(record?.isPresent ? "attendance.present" : "attendance.absent")}
        onPress={record ? () => navigation.navigate("Attendance", params) : undefined}
      />
    </ListCard>
  );
}
