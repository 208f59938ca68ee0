import type { Assignment } from "@tarang/domain/assignments";
import { useTranslation } from "react-i18next";
import { ActionMenu, Header, QueryView, Screen } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation, useLeaveWithToast, type ScreenProps } from "../../../lib/navigation";
import { isRefusal } from "../../../lib/reportError";
import { useAccount } from "../../auth";
import { useBatch } from "../../courses";
import { useMarkTargetRead } from "../../notifications";
import { FormerStudentView } from "../components/FormerStudentView";
import { StudentAssignmentView } from "../components/StudentAssignmentView";
import { TeacherAssignmentView } from "../components/TeacherAssignmentView";
import { useAssignment, useDeleteAssignment } from "../hooks/assignments";

function AssignmentMenu({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation(["assignments", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const leaveWithToast = useLeaveWithToast();
  const deleteAssignment = useDeleteAssignment(() => leaveWithToast(t("editor.deleted")));

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("editor.deleteTitle"),
      message: t("editor.deleteMessage"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteAssignment.mutate(assignment.id);
  }

  return (
    <ActionMenu
      title={assignment.title}
      actions={[
        {
          label: t("common:edit"),
          icon: "create-outline",
          onPress: () => navigation.navigate("AssignmentEditor", { assignmentId: assignment.id }),
        },
        {
          label: t("common:delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}

export function AssignmentScreen({ route }: ScreenProps<"Assignment">) {
  const { t } = useTranslation("assignments");
  const { assignmentId } = route.params;
  const isTeacher = useAccount().role === "teacher";
  const query = useAssignment(assignmentId);
  const batch = useBatch(query.data?.batchId ?? null).data;
  useMarkTargetRead({ name: "Assignment", params: { assignmentId } });
  const AssignmentView = isTeacher ? TeacherAssignmentView : StudentAssignmentView;
  return (
    <Screen
      header={
        <Header
          title={t("title")}
          subtitle={batch?.name}
          action={isTeacher && query.data && <AssignmentMenu assignment={query.data} />}
        />
      }
    >
      {!isTeacher && isRefusal(query.error) ? (
        <FormerStudentView assignmentId={assignmentId} />
      ) : (
        <QueryView query={query}>
          {(assignment) => <AssignmentView assignment={assignment} />}
        </QueryView>
      )}
    </Screen>
  );
}
