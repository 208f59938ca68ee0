import type { Course } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ui";
import { useConfirm } from "../../../lib/confirm";
import { useAppNavigation, useLeaveWithToast } from "../../../lib/navigation";
import { showToast } from "../../../lib/toast";
import { useDeleteCourse, useUpdateCourse } from "../hooks/courses";

export function CourseMenu({ course }: { course: Course }) {
  const { t } = useTranslation(["courses", "common"]);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const updateCourse = useUpdateCourse(course.id);
  const leaveWithToast = useLeaveWithToast();
  const deleteCourse = useDeleteCourse(() => leaveWithToast(t("course.deleted")));
  const params = { courseId: course.id };

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("course.deleteTitle"),
      message: t("course.deleteMessage", { title: course.title }),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteCourse.mutate(params);
  }

  return (
    <ActionMenu
      title={course.title}
      actions={[
        {
          label: t("course.edit"),
          icon: "create-outline",
          onPress: () => navigation.navigate("EditCourse", params),
        },
        course.published && {
          label: t("course.unpublish"),
          description: t("course.unpublishHint"),
          icon: "eye-off-outline",
          onPress: () =>
            updateCourse.mutate(
              { published: false },
              { onSuccess: () => showToast(t("course.unpublishedToast")) },
            ),
        },
        {
          label: t("course.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
