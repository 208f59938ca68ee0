import type { Assignment, Submission } from "@tarang/domain/assignments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Footer, Pill, QueryView, ScrollContent } from "../../../components/ui";
import { mapQuery } from "../../../lib/query";
import { useOwnSubmission } from "../hooks/submissions";
import { useStatusPill } from "./AssignmentRow";
import { BriefCard } from "./BriefCard";
import { SubmissionForm } from "./SubmissionForm";
import { GradeSummary, SubmittedWork } from "./SubmittedWork";

interface StudentWorkProps {
  assignment: Assignment;
  submission: Submission | null;
}

function StudentWork({ assignment, submission }: StudentWorkProps) {
  const { t } = useTranslation("assignments");
  const [isReplacing, setIsReplacing] = useState(false);
  const pill = useStatusPill({ ...assignment, submission });
  const brief = <BriefCard assignment={assignment} pill={<Pill {...pill} />} />;

  if (submission?.status === "graded") {
    return (
      <ScrollContent>
        <GradeSummary submission={submission} />
        <SubmittedWork submission={submission} />
        <BriefCard assignment={assignment} />
      </ScrollContent>
    );
  }
  if (submission === null || isReplacing) {
    return (
      <SubmissionForm
        assignment={assignment}
        previous={submission}
        header={brief}
        onClose={() => setIsReplacing(false)}
      />
    );
  }
  return (
    <>
      <ScrollContent>
        <Banner tone="success" icon="checkmark-circle-outline" message={t("work.waiting")} />
        {brief}
        <SubmittedWork submission={submission} />
      </ScrollContent>
      <Footer>
        <Button
          variant="secondary"
          label={t("work.replace")}
          onPress={() => setIsReplacing(true)}
        />
      </Footer>
    </>
  );
}

export function StudentAssignmentView({ assignment }: { assignment: Assignment }) {
  const query = mapQuery(useOwnSubmission(assignment.id), (submission) => ({ submission }));
  return (
    <QueryView query={query}>
      {({ submission }) => <StudentWork assignment={assignment} submission={submission} />}
    </QueryView>
  );
}
