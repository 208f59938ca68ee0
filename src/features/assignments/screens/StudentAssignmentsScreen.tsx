import { useTranslation } from "react-i18next";
import { EmptyState, Header, QueryList, Screen } from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { useAccount, useWardName } from "../../auth";
import { AssignmentRow } from "../components/AssignmentRow";
import { useStudentAssignments } from "../hooks/studentAssignments";

/** One student's assignments across their batches. A parent sees the status and marks only. */
export function StudentAssignmentsScreen({ route }: ScreenProps<"StudentAssignments">) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const { studentId } = route.params;
  const wardName = useWardName(studentId);
  const query = useStudentAssignments(studentId, "all");
  const openAssignment = (assignmentId: string) =>
    navigation.navigate("Assignment", { assignmentId });
  return (
    <Screen header={<Header title={t("listTitle")} subtitle={wardName} />}>
      <QueryList
        query={query}
        renderItem={(assignment) => (
          <AssignmentRow
            assignment={assignment}
            onPress={role === "student" ? () => openAssignment(assignment.id) : undefined}
          />
        )}
        empty={
          <EmptyState
            illustration="prism"
            title={t("list.emptyTitle")}
            message={t("list.emptyStudent")}
          />
        }
      />
    </Screen>
  );
}
