import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Header, IconButton, QueryView, Screen, Sheet } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { BriefContent } from "../components/BriefCard";
import { GradingForm } from "../components/GradingForm";
import { useAssignment } from "../hooks/assignments";
import { useSubmission } from "../hooks/submissions";

function BriefButton({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation("assignments");
  const [isOpen, setIsOpen] = useState(false);
  const assignment = useAssignment(assignmentId).data;
  if (!assignment) return null;
  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={t("grading.showBrief")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={assignment.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <BriefContent assignment={assignment} />
      </Sheet>
    </>
  );
}

export function GradingScreen({ route }: ScreenProps<"Grading">) {
  const query = useSubmission(route.params.submissionId);
  const { data } = query;
  return (
    <Screen
      header={
        <Header
          title={data?.assignmentTitle ?? ""}
          subtitle={data?.batchName}
          action={data && <BriefButton assignmentId={data.assignmentId} />}
        />
      }
    >
      <QueryView query={query}>
        {(submission) => (
          <GradingForm
            // Work that the student replaces starts with an empty form.
            key={submission.submittedAt.getTime()}
            submission={submission}
            assignmentId={route.params.assignmentId}
          />
        )}
      </QueryView>
    </Screen>
  );
}
