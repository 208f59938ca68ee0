import {
  getAttendancePercent,
  type AttendanceRecord,
  type AttendanceSummary,
} from "@tarang/domain/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Header,
  HeroCard,
  ListRow,
  QueryList,
  Screen,
  SegmentedControl,
  StatRow,
  Text,
} from "../../../components/ui";
import { formatDate, formatDatePattern, joinDetails } from "../../../lib/format";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useEnrollment } from "../../courses";
import { AttendancePill } from "../components/AttendancePill";
import { DateTile } from "../components/DateTile";
import { formatAttendedTime } from "../formatSession";
import { useAttendanceHistory, useAttendanceSummary } from "../hooks/attendance";

function SummaryHero({ summary }: { summary: AttendanceSummary }) {
  const { t } = useTranslation("sessions");
  return (
    <HeroCard>
      <StatRow
        isOnHero
        stats={[
          { label: t("attendance.title"), value: `${getAttendancePercent(summary)}%` },
          { label: t("attendance.attended"), value: summary.presentCount },
          { label: t("attendance.missed"), value: summary.sessionCount - summary.presentCount },
        ]}
      />
      <Text variant="caption" color="onHeroMuted" align="center">
        {t("attendance.rule")}
      </Text>
    </HeroCard>
  );
}

/** A student opens the class for its recording, and a teacher to correct it. A parent only reads. */
function HistoryRow({ record }: { record: AttendanceRecord }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const isParent = useAccount().role === "parent";
  const openSession = () => navigation.push("Session", { sessionId: record.sessionId });
  return (
    <ListRow
      leading={<DateTile date={record.startsAt} />}
      title={record.sessionTitle}
      subtitle={formatAttendedTime(record)}
      trailing={<AttendancePill isPresent={record.isPresent} />}
      spokenStatus={joinDetails(
        formatDate(record.startsAt),
        t(record.isPresent ? "attendance.present" : "attendance.absent"),
      )}
      onPress={isParent ? undefined : openSession}
    />
  );
}

export function AttendanceScreen({ route }: ScreenProps<"Attendance">) {
  const { t } = useTranslation("sessions");
  const { batchId, studentId } = route.params;
  const isOwn = useAccount().userId === studentId;
  const [filter, setFilter] = useState<"all" | "missed">("all");
  const history = useAttendanceHistory(batchId, studentId, filter === "missed");
  const enrollment = useEnrollment(batchId, studentId).data;
  const summary = useAttendanceSummary(studentId).data?.summaries.find(
    (item) => item.batchId === batchId && item.sessionCount > 0,
  );
  const emptyKey = summary && filter === "missed" ? "noneMissed" : "empty";
  return (
    <Screen
      header={
        <Header
          title={t("attendance.title")}
          subtitle={joinDetails(!isOwn && enrollment?.studentName, enrollment?.batchName)}
        />
      }
      toolbar={
        summary && (
          <SegmentedControl
            value={filter}
            onChange={setFilter}
            options={[
              { value: "all", label: t("attendance.all") },
              { value: "missed", label: t("attendance.missed") },
            ]}
          />
        )
      }
    >
      <QueryList
        query={history}
        header={summary && <SummaryHero summary={summary} />}
        getSectionTitle={(record) => formatDatePattern(record.startsAt, "LLLL yyyy")}
        renderItem={(record) => <HistoryRow record={record} />}
        empty={
          <EmptyState
            illustration="orbit"
            title={t(`attendance.${emptyKey}Title`)}
            message={t(`attendance.${emptyKey}Message`)}
          />
        }
      />
    </Screen>
  );
}
