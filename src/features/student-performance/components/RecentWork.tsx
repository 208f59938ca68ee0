import {
  getAssignmentStatus,
  type Assignment,
  type AssignmentStatus,
  type Submission,
} from "@tarang/domain/assignments";
import { formatMarks } from "@tarang/domain/online-tests";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Pill } from "../../../components/ui";
import { formatDate, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { getServerNow } from "../../../lib/serverClock";
import type { Tone } from "../../../theme";
import { ExpandableSection } from "./ExpandableSection";

const COLLAPSED_ASSIGNMENT_COUNT = 3;

const STATUS_TONES: Record<AssignmentStatus, Tone> = {
  pending: "primary",
  overdue: "danger",
  submitted: "warning",
  graded: "success",
};

interface Work {
  assignment: Assignment;
  submission: Submission | null;
}

/** One student's latest assignments, for the teacher. */
export function RecentWork({ work }: { work: Work[] }) {
  const { t } = useTranslation("studentPerformance");
  return (
    <ExpandableSection
      title={t("assignments")}
      items={work}
      collapsedCount={COLLAPSED_ASSIGNMENT_COUNT}
    >
      {(visibleWork) => (
        <ListCard>
          {visibleWork.map((item) => (
            <WorkRow key={item.assignment.id} {...item} />
          ))}
        </ListCard>
      )}
    </ExpandableSection>
  );
}

function WorkRow({ assignment, submission }: Work) {
  const { t } = useTranslation("studentPerformance");
  const navigation = useAppNavigation();
  const status = getAssignmentStatus(assignment.dueAt, submission, getServerNow());
  const marks = submission?.marks ?? null;
  const statusText =
    marks === null
      ? t(`overview.status.${status}`)
      : t("scoreOutOf", { score: formatMarks(marks), maxScore: assignment.maxMarks });
  return (
    <ListRow
      title={assignment.title}
      subtitle={joinDetails(
        t("overview.dueOn", { date: formatDate(assignment.dueAt) }),
        submission?.late && t("overview.late"),
      )}
      trailing={<Pill label={statusText} tone={STATUS_TONES[status]} />}
      spokenStatus={statusText}
      onPress={() => navigation.navigate("Assignment", { assignmentId: assignment.id })}
    />
  );
}
