import type { StudentAssignment } from "@tarang/domain/assignments";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, ListSkeleton, QueryView, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import type { QueryState } from "../../../lib/query";
import { PendingAssignmentRow, PendingAssignmentsStatusRow } from "../../assignments";
import { useAccount } from "../../auth";
import { PendingTestRow, type PendingTest } from "../../online-tests";

const MAX_ROWS_PER_KIND = 2;

interface ToDoListProps {
  tests: PendingTest[];
  assignmentsQuery: QueryState<StudentAssignment[]>;
}

function ToDoList({ tests, assignmentsQuery }: ToDoListProps) {
  const { t } = useTranslation("home");
  const navigation = useAppNavigation();
  const studentId = useAccount().userId;
  const assignments = assignmentsQuery.data ?? [];
  const hiddenTestCount = tests.length - MAX_ROWS_PER_KIND;
  const hiddenAssignmentCount = assignments.length - MAX_ROWS_PER_KIND;
  return (
    <ListCard>
      {tests.length === 0 && assignmentsQuery.data?.length === 0 && (
        <ListRow
          icon="checkmark-done"
          tone="success"
          title={t("student.allDone")}
          subtitle={t("student.allDoneHint")}
        />
      )}
      {tests.slice(0, MAX_ROWS_PER_KIND).map((test) => (
        <PendingTestRow key={test.id} test={test} />
      ))}
      {hiddenTestCount > 0 && (
        <ListRow
          icon="documents-outline"
          title={t("student.moreTests", { count: hiddenTestCount })}
          onPress={() => navigation.navigate("Tabs", { screen: "TestsTab" })}
        />
      )}
      {!assignmentsQuery.data && <PendingAssignmentsStatusRow query={assignmentsQuery} />}
      {assignments.slice(0, MAX_ROWS_PER_KIND).map((assignment) => (
        <PendingAssignmentRow key={assignment.id} assignment={assignment} />
      ))}
      {hiddenAssignmentCount > 0 && (
        <ListRow
          icon="albums-outline"
          tone="review"
          title={t("student.moreAssignments", { count: hiddenAssignmentCount })}
          onPress={() => navigation.navigate("StudentAssignments", { studentId })}
        />
      )}
    </ListCard>
  );
}

interface ToDoSectionProps {
  testsQuery: QueryState<PendingTest[]>;
  assignmentsQuery: QueryState<StudentAssignment[]>;
}

export function ToDoSection({ testsQuery, assignmentsQuery }: ToDoSectionProps) {
  const { t } = useTranslation("home");
  return (
    <Section title={t("student.toDo")}>
      <QueryView query={testsQuery} skeleton={<ListSkeleton isInline rowCount={2} />}>
        {(tests) => <ToDoList tests={tests} assignmentsQuery={assignmentsQuery} />}
      </QueryView>
    </Section>
  );
}
