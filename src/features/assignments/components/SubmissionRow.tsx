import type { Submission } from "@tarang/domain/assignments";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, Pill } from "../../../components/ui";
import { formatTimeAgo, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";

interface SubmissionRowProps {
  submission: Submission;
  /** The assignment that the list is limited to. Grading then stays within it. */
  assignmentId?: string;
}

export function SubmissionRow({ submission, assignmentId }: SubmissionRowProps) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { id, studentName, marks, maxMarks, late } = submission;
  const isGraded = submission.status === "graded";
  const lateLabel = late ? t("status.late") : undefined;
  const status = isGraded ? t("score", { marks, maxMarks }) : lateLabel;
  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={joinDetails(
        !assignmentId && submission.assignmentTitle,
        formatTimeAgo(submission.submittedAt),
        isGraded && lateLabel,
      )}
      trailing={status ? <Pill tone={isGraded ? "success" : "warning"} label={status} /> : null}
      spokenStatus={status}
      onPress={() => navigation.navigate("Grading", { submissionId: id, assignmentId })}
    />
  );
}
