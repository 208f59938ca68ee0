import { useTranslation } from "react-i18next";
import { Header, Screen } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { CourseForm } from "../components/CourseForm";
import { useCreateCourse } from "../hooks/courses";

export function NewCourseScreen() {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const createCourse = useCreateCourse();
  return (
    <Screen header={<Header title={t("teacher.newCourse")} />}>
      <CourseForm
        saveCourse={createCourse}
        onSaved={(courseId) => navigation.replace("Course", { courseId })}
      />
    </Screen>
  );
}
