import type { Enrollment } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  ListCard,
  ListSkeleton,
  QueryList,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  TabHeader,
  Text,
} from "../../../components/ui";
import { useAccount } from "../../auth";
import { CourseCard } from "../components/CourseCard";
import { EnrollmentRow } from "../components/EnrollmentRow";
import { useCatalogue } from "../hooks/courses";
import { useEnrollments } from "../hooks/enrollments";

function MyBatches({ enrollments }: { enrollments: Enrollment[] }) {
  const { t } = useTranslation("courses");
  if (enrollments.length === 0) return null;
  return (
    <Section title={t("catalogue.myBatches")}>
      <ListCard>
        {enrollments.map((enrollment) => (
          <EnrollmentRow key={enrollment.id} enrollment={enrollment} />
        ))}
      </ListCard>
    </Section>
  );
}

export function CoursesScreen() {
  const { t } = useTranslation(["courses", "common"]);
  const enrollmentsQuery = useEnrollments(useAccount().userId);
  const catalogue = useCatalogue();

  function renderCatalogue(enrollments: Enrollment[]) {
    // A student's own batches do not wait for the catalogue, which may not be saved for offline use.
    if (catalogue.data === undefined) {
      return (
        <ScrollContent>
          <MyBatches enrollments={enrollments} />
          <QueryView query={catalogue} skeleton={<ListSkeleton isInline />}>
            {() => null}
          </QueryView>
        </ScrollContent>
      );
    }
    const joinedCourseIds = enrollments
      .filter(({ status }) => status !== "expired")
      .map(({ courseId }) => courseId);
    return (
      <QueryList
        layout="cards"
        query={{
          ...catalogue,
          data: catalogue.data.filter(({ id }) => !joinedCourseIds.includes(id)),
        }}
        header={enrollments.length > 0 && <MyBatches enrollments={enrollments} />}
        getSectionTitle={() => t("catalogue.explore")}
        renderItem={(course) => <CourseCard course={course} />}
        empty={
          joinedCourseIds.length > 0 ? (
            <Text color="muted" align="center">
              {t("catalogue.noMore")}
            </Text>
          ) : (
            <EmptyState
              illustration="prism"
              title={t("catalogue.emptyTitle")}
              message={t("catalogue.emptyMessage")}
            />
          )
        }
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t("common:tabs.courses")} />}>
      <QueryView query={enrollmentsQuery}>{renderCatalogue}</QueryView>
    </Screen>
  );
}
