import type { Enrollment } from "@tarang/domain/courses";
import type { AttendanceCounts } from "@tarang/domain/sessions";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, ListSkeleton, Pill, QueryView, Section } from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { useAssignmentProgress } from "../../assignments";
import { useAttendanceSummary } from "../../sessions";

const NO_ATTENDANCE: AttendanceCounts = { sessionCount: 0, presentCount: 0 };

interface AttendanceRowProps {
  enrollment: Enrollment;
  counts: AttendanceCounts;
}

function AttendanceRow({ enrollment, counts: { sessionCount, presentCount } }: AttendanceRowProps) {
  const { t } = useTranslation("parents");
  const navigation = useAppNavigation();
  const { batchId, batchName, studentId } = enrollment;
  const missedCount = sessionCount - presentCount;
  const missedLabel = missedCount > 0 ? t("home.missedCount", { count: missedCount }) : undefined;
  const details =
    sessionCount > 0
      ? t("home.attendanceDetails", { presentCount, sessionCount })
      : t("home.noClasses");
  return (
    <ListRow
      icon="calendar-outline"
      tone="success"
      title={t("home.attendance")}
      subtitle={joinDetails(batchName, details)}
      trailing={missedLabel && <Pill tone="warning" label={missedLabel} />}
      spokenStatus={missedLabel}
      onPress={() => navigation.navigate("Attendance", { batchId, studentId })}
    />
  );
}

interface WardRecordsProps {
  studentId: string;
  /** Those that are or once were active. */
  enrollments: Enrollment[];
}

/** Leads to the ward's attendance in each batch, and to all of their assignments. */
export function WardRecords({ studentId, enrollments }: WardRecordsProps) {
  const { t } = useTranslation("parents");
  const navigation = useAppNavigation();
  const query = combineQueries({
    attendance: useAttendanceSummary(studentId),
    progress: useAssignmentProgress(studentId),
  });
  return (
    <Section title={t("home.records")}>
      <QueryView query={query} skeleton={<ListSkeleton isInline rowCount={2} />}>
        {({ attendance, progress: { submittedCount, totalCount } }) => (
          <ListCard>
            {enrollments.map((enrollment) => (
              <AttendanceRow
                key={enrollment.id}
                enrollment={enrollment}
                counts={
                  attendance.summaries.find(({ batchId }) => batchId === enrollment.batchId) ??
                  NO_ATTENDANCE
                }
              />
            ))}
            <ListRow
              icon="create-outline"
              tone="review"
              title={t("home.assignments")}
              subtitle={
                totalCount > 0
                  ? t("home.assignmentDetails", { submittedCount, totalCount })
                  : t("home.noAssignments")
              }
              onPress={() => navigation.navigate("StudentAssignments", { studentId })}
            />
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
