import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { CreateBatchPrompt, getOnlyBatchId, useCurrentBatches } from "../../courses";
import { AssignmentForm } from "../components/AssignmentForm";
import { useAssignment } from "../hooks/assignments";

function NewAssignmentForm({ batchId }: { batchId?: string }) {
  const query = useCurrentBatches();
  if (batchId) return <AssignmentForm existing={null} batchId={batchId} />;
  return (
    <QueryView query={query}>
      {(batches) =>
        batches.length > 0 ? (
          <AssignmentForm existing={null} batchId={getOnlyBatchId(batches)} />
        ) : (
          <CreateBatchPrompt />
        )
      }
    </QueryView>
  );
}

export function AssignmentEditorScreen({ route }: ScreenProps<"AssignmentEditor">) {
  const { t } = useTranslation("assignments");
  const { batchId, assignmentId } = route.params;
  const query = useAssignment(assignmentId ?? null);
  return (
    <Screen header={<Header title={t(assignmentId ? "editor.editTitle" : "editor.newTitle")} />}>
      {assignmentId ? (
        <QueryView query={query}>
          {(assignment) => <AssignmentForm existing={assignment} batchId={assignment.batchId} />}
        </QueryView>
      ) : (
        <NewAssignmentForm batchId={batchId} />
      )}
    </Screen>
  );
}
