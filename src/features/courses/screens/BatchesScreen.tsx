import type { Batch, Course } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  Illustration,
  ListCard,
  ListRow,
  Pill,
  QueryList,
  Screen,
  TabHeader,
} from "../../../components/ui";
import { joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries, mapQuery } from "../../../lib/query";
import { chooseIllustration } from "../chooseIllustration";
import { BatchRow } from "../components/BatchRow";
import { useTeacherBatches } from "../hooks/batches";
import { useTeacherCourses } from "../hooks/courses";
import { useCourseLabels } from "../hooks/labels";

function CourseBatches({ course, batches }: { course: Course; batches: Batch[] }) {
  const { t } = useTranslation("courses");
  const { formatPrice } = useCourseLabels();
  const navigation = useAppNavigation();
  const params = { courseId: course.id };
  return (
    <ListCard>
      <ListRow
        leading={<Illustration name={chooseIllustration(course.title)} size={42} />}
        title={course.title}
        subtitle={joinDetails(t("teacher.courseDetails"), formatPrice(course.priceMinor))}
        trailing={course.published ? undefined : <Pill tone="warning" label={t("course.draft")} />}
        spokenStatus={t(course.published ? "course.published" : "course.draft")}
        onPress={() => navigation.navigate("Course", params)}
      />
      {batches.map((batch) => (
        <BatchRow key={batch.id} batch={batch} />
      ))}
      {batches.length === 0 && (
        <ListRow
          icon="add"
          title={t("course.addBatch")}
          onPress={() => navigation.navigate("NewBatch", params)}
        />
      )}
    </ListCard>
  );
}

export function BatchesScreen() {
  const { t } = useTranslation(["courses", "common"]);
  const navigation = useAppNavigation();
  const query = mapQuery(
    combineQueries({ courses: useTeacherCourses(), batches: useTeacherBatches() }),
    ({ courses, batches }) =>
      courses.map((course) => ({
        id: course.id,
        course,
        batches: batches.filter(({ courseId }) => courseId === course.id),
      })),
  );
  const newCourse = {
    label: t("teacher.newCourse"),
    icon: "add",
    onPress: () => navigation.navigate("NewCourse"),
  } as const;
  return (
    <Screen
      header={<TabHeader title={t("common:tabs.batches")} action={<IconButton {...newCourse} />} />}
    >
      <QueryList
        layout="cards"
        query={query}
        renderItem={({ course, batches }) => <CourseBatches course={course} batches={batches} />}
        empty={
          <EmptyState
            illustration="prism"
            title={t("teacher.emptyTitle")}
            message={t("teacher.emptyMessage")}
            action={newCourse}
          />
        }
      />
    </Screen>
  );
}
