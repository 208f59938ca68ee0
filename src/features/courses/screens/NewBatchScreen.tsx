import type { Course } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { BatchForm } from "../components/BatchForm";
import { useCreateBatch } from "../hooks/batchActions";
import { useCourse } from "../hooks/courses";

function NewBatchForm({ course }: { course: Course }) {
  return <BatchForm saveBatch={useCreateBatch(course)} />;
}

export function NewBatchScreen({ route }: ScreenProps<"NewBatch">) {
  const { t } = useTranslation("courses");
  const query = useCourse(route.params.courseId);
  return (
    <Screen header={<Header title={t("batchEditor.newTitle")} subtitle={query.data?.title} />}>
      <QueryView query={query}>{(course) => <NewBatchForm course={course} />}</QueryView>
    </Screen>
  );
}
