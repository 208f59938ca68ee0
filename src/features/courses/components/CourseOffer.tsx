import type { Batch, Course, Enrollment } from "@tarang/domain/courses";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  ChoiceCard,
  Column,
  Footer,
  ListSkeleton,
  QueryView,
  ScrollContent,
  Section,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useAccount } from "../../auth";
import { useOpenBatches } from "../hooks/batches";
import { useBatchFeeMinor } from "../hooks/batchFee";
import { useEnrollments } from "../hooks/enrollments";
import { useCourseLabels } from "../hooks/labels";
import { CourseHero } from "./CourseHero";

function EnrollButton({ batch, enrollment }: { batch: Batch; enrollment?: Enrollment }) {
  const { t } = useTranslation("courses");
  const navigation = useAppNavigation();
  const params = { batchId: batch.id };
  if (enrollment?.status === "active") {
    return (
      <Button label={t("course.openBatch")} onPress={() => navigation.navigate("Batch", params)} />
    );
  }
  const label = t(enrollment?.status === "pending_payment" ? "course.payToJoin" : "enroll");
  return <Button label={label} onPress={() => navigation.navigate("Enroll", params)} />;
}

/** The course page of everyone but its teacher. `linkedBatchId` is preselected. */
export function CourseOffer({ course, linkedBatchId }: { course: Course; linkedBatchId?: string }) {
  const { t } = useTranslation("courses");
  const { formatBatchDates } = useCourseLabels();
  const { userId, role } = useAccount();
  const batches = useOpenBatches(course.id);
  const enrollments = useEnrollments(role === "student" ? userId : null).data ?? [];
  const [chosenId, setChosenId] = useState(linkedBatchId);
  const joinedBatchId = enrollments.find(({ courseId }) => courseId === course.id)?.batchId;
  const selectedId = chosenId ?? joinedBatchId;
  const selected = batches.data?.find(({ id }) => id === selectedId) ?? batches.data?.[0];
  const feeMinor = useBatchFeeMinor(course, selected);
  return (
    <>
      <ScrollContent onRefresh={batches.refetch}>
        <CourseHero course={course} feeMinor={feeMinor} />
        <Section
          title={t(role === "student" && !joinedBatchId ? "course.chooseBatch" : "course.batches")}
        >
          <QueryView query={batches} skeleton={<ListSkeleton isInline rowCount={1} />}>
            {(items) => (
              <Column role="radiogroup" gap="sm">
                {items.length === 0 && (
                  <Banner icon="time-outline" message={t("course.noOpenBatch")} />
                )}
                {items.map((batch) => (
                  <ChoiceCard
                    key={batch.id}
                    icon="people-outline"
                    title={batch.name}
                    subtitle={formatBatchDates(batch)}
                    isSelected={batch === selected}
                    onPress={() => setChosenId(batch.id)}
                  />
                ))}
              </Column>
            )}
          </QueryView>
        </Section>
      </ScrollContent>
      {role === "student" && selected && (
        <Footer>
          <EnrollButton
            batch={selected}
            enrollment={enrollments.find(({ batchId }) => batchId === selected.id)}
          />
        </Footer>
      )}
    </>
  );
}
