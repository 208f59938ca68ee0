import type { Course } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import { BatchForm } from "../components/BatchForm";
import { useCreateBatch } from "../hooks/batchActions";
import { useCourse } from "../hooks/courses";

function NewBatchForm({ course }: { course: Course }) {
  const navigation = useAppNavigation();
  return (
    <BatchForm
      saveBatch={useCreateBatch(course)}
      onSaved={(batchId) => navigation.replace("Batch", { batchId, tab: "students" })}
    />
  );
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
