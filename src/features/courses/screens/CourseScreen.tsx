import { useTranslation } from "react-i18next";
import { EmptyState, Header, ListSkeleton, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { isRefusal } from "../../../lib/reportError";
import { useAccount } from "../../auth";
import { CourseMenu } from "../components/CourseMenu";
import { CourseOffer } from "../components/CourseOffer";
import { OwnCourse } from "../components/OwnCourse";
import { useCourse } from "../hooks/courses";

export function CourseScreen({ route }: ScreenProps<"Course">) {
  const { t } = useTranslation("courses");
  const { userId, role } = useAccount();
  const query = useCourse(route.params.courseId);
  const ownCourse = query.data?.teacherId === userId ? query.data : null;
  return (
    <Screen
      header={
        <Header title={t("course.title")} action={ownCourse && <CourseMenu course={ownCourse} />} />
      }
    >
      {isRefusal(query.error) && role !== "teacher" ? (
        <EmptyState
          illustration="orbit"
          title={t("course.closedTitle")}
          message={t("course.closedMessage")}
        />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton hasHero rowCount={2} />}>
          {(course) =>
            ownCourse ? (
              <OwnCourse course={course} />
            ) : (
              <CourseOffer course={course} linkedBatchId={route.params.batchId} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
