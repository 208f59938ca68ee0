import { getAssignmentStatus, type StudentAssignment } from "@tarang/domain/assignments";
import { addDuration } from "@tarang/domain/common";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Pill } from "../../../components/ui";
import { formatDay, formatTimeSpan, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";

type AssignmentResult = Omit<StudentAssignment, "studentId">;

/** The pill that says where a student stands on an assignment. */
export function useStatusPill(assignment: AssignmentResult): ComponentProps<typeof Pill> {
  const { t } = useTranslation("assignments");
  const now = useServerNow();
  const { dueAt, maxMarks, submission } = assignment;
  switch (getAssignmentStatus(dueAt, submission, now)) {
    case "graded":
      return { tone: "success", label: t("score", { marks: submission?.marks, maxMarks }) };
    case "submitted":
      return { tone: "accent", label: t("status.submitted") };
    case "overdue":
      return { tone: "danger", label: t("status.overdue") };
    case "pending":
      return {
        tone: dueAt < addDuration(now, { days: 1 }) ? "warning" : "primary",
        label: t("status.dueIn", { span: formatTimeSpan(dueAt.getTime() - now.getTime()) }),
      };
  }
}

interface AssignmentRowProps {
  assignment: AssignmentResult;
  /** Replaces the due day and the marks. */
  subtitle?: string;
  onPress?: () => void;
}

export function AssignmentRow({ assignment, subtitle, onPress }: AssignmentRowProps) {
  const { t } = useTranslation("assignments");
  const pill = useStatusPill(assignment);
  const { title, dueAt, maxMarks, submission } = assignment;
  const details = joinDetails(
    formatDay(dueAt),
    submission?.status !== "graded" && t("marks", { count: maxMarks }),
    submission?.late && t("status.late"),
  );
  return (
    <ListRow
      icon="create-outline"
      tone="review"
      title={title}
      subtitle={subtitle ?? details}
      trailing={<Pill {...pill} />}
      spokenStatus={pill.label}
      onPress={onPress}
    />
  );
}

/** A row of a student's to-do list, or of a parent's Home. */
export function PendingAssignmentRow({ assignment }: { assignment: StudentAssignment }) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { id, studentId, maxMarks } = assignment;
  return useAccount().role === "parent" ? (
    <AssignmentRow
      assignment={assignment}
      subtitle={t("status.notSubmitted")}
      onPress={() => navigation.navigate("StudentAssignments", { studentId })}
    />
  ) : (
    <AssignmentRow
      assignment={assignment}
      subtitle={joinDetails(t("title"), t("marks", { count: maxMarks }))}
      onPress={() => navigation.navigate("Assignment", { assignmentId: id })}
    />
  );
}
