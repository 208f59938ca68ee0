import { hasBatchEnded, type Batch } from "@tarang/domain/courses";
import { getAttendancePercent, type Session } from "@tarang/domain/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Footer,
  ListCard,
  ListRow,
  Pill,
  QueryList,
  Toolbar,
  type ButtonProps,
} from "../../../components/ui";
import { formatDatePattern } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { PastSessionRow, RecordedSessionRow, UpcomingSessionRow } from "../components/SessionRow";
import { useAttendanceSummary } from "../hooks/attendance";
import { useBatchSessions, useWatchedFractions, type SessionFilter } from "../hooks/sessions";

const FILTERS: SessionFilter[] = ["upcoming", "recorded", "past"];

function MyAttendanceCard({ batchId }: { batchId: string }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const { userId: studentId } = useAccount();
  const summaries = useAttendanceSummary(studentId).data?.summaries;
  const summary = summaries?.find((item) => item.batchId === batchId);
  if (!summary || summary.sessionCount === 0) return null;
  const { presentCount, sessionCount } = summary;
  const percent = `${getAttendancePercent(summary)}%`;
  return (
    <ListCard>
      <ListRow
        icon="checkmark-done"
        tone="success"
        title={t("list.myAttendance")}
        subtitle={t("attendance.summary", { presentCount, sessionCount })}
        trailing={<Pill label={percent} />}
        spokenStatus={percent}
        onPress={() => navigation.navigate("Attendance", { batchId, studentId })}
      />
    </ListCard>
  );
}

export function SessionsTab({ batch }: { batch: Batch }) {
  const { t } = useTranslation("sessions");
  const navigation = useAppNavigation();
  const isTeacher = useAccount().role === "teacher";
  const [filter, setFilter] = useState<SessionFilter>("upcoming");
  const query = useBatchSessions(batch.id, filter);
  const watchedFractions = useWatchedFractions(filter === "recorded" ? batch.id : null);
  const canSchedule = isTeacher && !hasBatchEnded(batch, getServerNow());
  const scheduleAction: ButtonProps = {
    icon: "add",
    label: t("form.scheduleTitle"),
    onPress: () => navigation.navigate("ScheduleSession", { batchId: batch.id }),
  };

  function renderRow(session: Session) {
    if (filter === "upcoming") return <UpcomingSessionRow session={session} />;
    if (filter === "past") return <PastSessionRow session={session} />;
    const watchedFraction = watchedFractions.get(session.id);
    return <RecordedSessionRow session={session} watchedFraction={watchedFraction} />;
  }

  return (
    <>
      <Toolbar>
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              label={t(`list.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </Toolbar>
      <QueryList
        key={filter}
        query={query}
        header={!isTeacher && filter !== "recorded" && <MyAttendanceCard batchId={batch.id} />}
        getSectionTitle={(session) => formatDatePattern(session.startsAt, "LLLL yyyy")}
        renderItem={renderRow}
        empty={
          <EmptyState
            illustration={filter === "recorded" ? "prism" : "pendulum"}
            title={t(`list.empty.${filter}`)}
            message={t(`list.${isTeacher ? "teacherHint" : "studentHint"}.${filter}`)}
            action={canSchedule ? scheduleAction : undefined}
          />
        }
      />
      {canSchedule && Boolean(query.data?.length) && (
        <Footer>
          <Button {...scheduleAction} />
        </Footer>
      )}
    </>
  );
}
