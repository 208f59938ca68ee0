import { useTranslation } from "react-i18next";
import { Banner, QueryView, ScrollContent, Text } from "../../../components/ui";
import { useOwnSubmission } from "../hooks/submissions";
import { GradeSummary, SubmittedWork } from "./SubmittedWork";

/** A student's own submission, once they can no longer read the assignment itself. */
export function FormerStudentView({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation("assignments");
  return (
    <QueryView query={useOwnSubmission(assignmentId)}>
      {(submission) => (
        <ScrollContent>
          {submission.status === "graded" ? (
            <GradeSummary submission={submission} />
          ) : (
            <Text role="heading" variant="title">
              {submission.assignmentTitle}
            </Text>
          )}
          <SubmittedWork submission={submission} />
          <Banner
            icon="flag-outline"
            message={t("work.formerBatch", { batch: submission.batchName })}
          />
        </ScrollContent>
      )}
    </QueryView>
  );
}
