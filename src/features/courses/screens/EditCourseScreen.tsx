import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { CourseForm } from "../components/CourseForm";
import { useCourse, useUpdateCourse } from "../hooks/courses";

export function EditCourseScreen({ route }: ScreenProps<"EditCourse">) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const query = useCourse(route.params.courseId);
  const updateCourse = useUpdateCourse(route.params.courseId);
  return (
    <Screen header={<Header title={t("course.edit")} />}>
      <QueryView query={query}>
        {(course) => (
          <CourseForm
            course={course}
            saveCourse={updateCourse}
            onSaved={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
