import type { Course } from "@tarang/domain/courses";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Illustration, Row, Text, Touchable } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { spacing } from "../../../theme";
import { chooseIllustration } from "../chooseIllustration";
import { useCourseLabels } from "../hooks/labels";

export function CourseCard({ course }: { course: Course }) {
  const { t } = useTranslation("courses");
  const { formatPrice } = useCourseLabels();
  const navigation = useAppNavigation();
  const openCourse = () => navigation.navigate("Course", { courseId: course.id });
  return (
    <Card>
      <Touchable label={course.title} onPress={openCourse} style={{ gap: spacing.md }}>
        <Row gap="md">
          <Illustration name={chooseIllustration(course.title)} size={56} />
          <Column isFlexible>
            <Text variant="titleSmall" numberOfLines={2}>
              {course.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {course.teacherName}
            </Text>
          </Column>
        </Row>
        {course.description !== "" && (
          <Text color="muted" numberOfLines={2}>
            {course.description}
          </Text>
        )}
      </Touchable>
      <Row>
        <Text isFlexible variant="title">
          {formatPrice(course.priceMinor)}
        </Text>
        <Button
          size="medium"
          label={t("enroll")}
          spokenLabel={t("enrollIn", { title: course.title })}
          onPress={openCourse}
        />
      </Row>
    </Card>
  );
}
