import type { Course } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { Column, HeroCard, Pill, Row, Section, Text } from "../../../components/ui";
import { useCourseLabels } from "../hooks/labels";

/** The course's name, teacher, fee and description. */
export function CourseHero({
  course,
  feeMinor = course.priceMinor,
}: {
  course: Course;
  feeMinor?: number;
}) {
  const { t } = useTranslation("courses");
  const { formatPrice } = useCourseLabels();
  return (
    <>
      <HeroCard>
        <Row>
          <Pill tone="hero" icon="person-outline" label={course.teacherName} />
        </Row>
        <Text role="heading" variant="title" color="onHero">
          {course.title}
        </Text>
        <Column>
          <Text variant="caption" color="onHeroMuted">
            {t("course.fee")}
          </Text>
          <Text variant="titleLarge" color="highlight">
            {formatPrice(feeMinor)}
          </Text>
        </Column>
      </HeroCard>
      {course.description !== "" && (
        <Section title={t("course.about")}>
          <Text color="muted">{course.description}</Text>
        </Section>
      )}
    </>
  );
}
