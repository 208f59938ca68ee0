import type { ParentLink } from "@tarang/domain/auth";
import type { Enrollment } from "@tarang/domain/courses";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { useTranslation } from "react-i18next";
import { ListCard, ListSkeleton, QueryView, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import {
  PendingAssignmentRow,
  PendingAssignmentsStatusRow,
  usePendingAssignments,
} from "../../assignments";
import { ContactRow } from "../../chat";
import { DueRow, useOpenDues } from "../../fees";

const MAX_ASSIGNMENT_COUNT = 3;

interface WardTasksProps {
  link: ParentLink;
  enrollments: Enrollment[];
}

/** What the parent can act on: each batch's next due, unsubmitted work, and the teachers. */
export function WardTasks({ link: { studentId, studentName }, enrollments }: WardTasksProps) {
  const { t } = useTranslation(["chat", "parents"]);
  const navigation = useAppNavigation();
  const duesQuery = useOpenDues(studentId);
  const assignmentsQuery = usePendingAssignments(studentId);
  const assignments = assignmentsQuery.data ?? [];
  const teachers = uniqBy(
    enrollments
      .filter(({ status }) => status !== "expired")
      .map(({ teacherId, teacherName }) => ({ id: teacherId, name: teacherName })),
    ({ id }) => id,
  );
  return (
    <QueryView query={duesQuery} skeleton={<ListSkeleton isInline rowCount={2} />}>
      {(dues) =>
        (dues.length + assignments.length + teachers.length > 0 || !assignmentsQuery.data) && (
          <Section title={t("parents:home.tasks")}>
            <ListCard>
              {uniqBy(dues, ({ batchId }) => batchId).map((due) => (
                <DueRow key={due.id} due={due} />
              ))}
              {assignments.slice(0, MAX_ASSIGNMENT_COUNT).map((assignment) => (
                <PendingAssignmentRow key={assignment.id} assignment={assignment} />
              ))}
              {!assignmentsQuery.data && <PendingAssignmentsStatusRow query={assignmentsQuery} />}
              {teachers.map((teacher) => (
                <ContactRow
                  key={teacher.id}
                  contact={teacher}
                  studentId={studentId}
                  title={t("messageContact", { name: teacher.name })}
                  subtitle={t("relation.teacher", { name: studentName })}
                  onOpened={(params) => navigation.navigate("ChatRoom", params)}
                />
              ))}
            </ListCard>
          </Section>
        )
      }
    </QueryView>
  );
}
