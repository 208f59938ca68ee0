import type { Course } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Footer,
  ListCard,
  ListSkeleton,
  QueryView,
  ScrollContent,
  Section,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { mapQuery } from "../../../lib/query";
import { showToast } from "../../../lib/toast";
import { useTeacherBatches } from "../hooks/batches";
import { useUpdateCourse } from "../hooks/courses";
import { BatchRow } from "./BatchRow";
import { CourseHero } from "./CourseHero";

/** The course page of its teacher. */
export function OwnCourse({ course }: { course: Course }) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const updateCourse = useUpdateCourse(course.id);
  const batches = mapQuery(useTeacherBatches(), (all) =>
    all.filter(({ courseId }) => courseId === course.id),
  );
  const publishAction = {
    label: t("course.publish"),
    isLoading: updateCourse.isPending,
    onPress: () =>
      updateCourse.mutate(
        { published: true },
        { onSuccess: () => showToast(t("course.publishedToast")) },
      ),
  };
  return (
    <>
      <ScrollContent>
        {!course.published && (
          <Banner
            tone="warning"
            icon="eye-off-outline"
            message={t("course.draftBanner")}
            action={publishAction}
          />
        )}
        <CourseHero course={course} />
        <Section title={t("course.batches")}>
          <QueryView query={batches} skeleton={<ListSkeleton isInline rowCount={1} />}>
            {(items) =>
              items.length === 0 ? (
                <Banner icon="people-outline" message={t("course.needsBatch")} />
              ) : (
                <ListCard>
                  {items.map((batch) => (
                    <BatchRow key={batch.id} batch={batch} />
                  ))}
                </ListCard>
              )
            }
          </QueryView>
        </Section>
      </ScrollContent>
      <Footer>
        <Button
          icon="add"
          label={t("course.addBatch")}
          onPress={() => navigation.navigate("NewBatch", { courseId: course.id })}
        />
      </Footer>
    </>
  );
}
