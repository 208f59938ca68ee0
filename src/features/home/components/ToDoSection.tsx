import type { StudentAssignment } from "@tarang/domain/assignments";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, ListSkeleton, QueryView, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import type { QueryState } from "../../../lib/query";
import { PendingAssignmentRow } from "../../assignments";
import { useAccount } from "../../auth";
import { PendingTestRow, type PendingTest } from "../../online-tests";

const MAX_ROWS_PER_KIND = 2;

interface ToDoItems {
  tests: PendingTest[];
  assignments: StudentAssignment[];
}

function ToDoList({ tests, assignments }: ToDoItems) {
  const { t } = useTranslation("home");
  const navigation = useAppNavigation();
  const studentId = useAccount().userId;
  const hiddenTestCount = tests.length - MAX_ROWS_PER_KIND;
  const hiddenAssignmentCount = assignments.length - MAX_ROWS_PER_KIND;
  return (
    <ListCard>
      {tests.length + assignments.length === 0 && (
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

export function ToDoSection({ query }: { query: QueryState<ToDoItems> }) {
  const { t } = useTranslation("home");
  return (
    <Section title={t("student.toDo")}>
      <QueryView query={query} skeleton={<ListSkeleton isInline rowCount={2} />}>
        {(items) => <ToDoList {...items} />}
      </QueryView>
    </Section>
  );
}
