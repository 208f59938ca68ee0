import { isLate, type Assignment } from "@tarang/domain/assignments";
import type { Batch } from "@tarang/domain/courses";
import { partition } from "es-toolkit/array/partition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  Footer,
  ListRow,
  Pill,
  QueryList,
  type ButtonProps,
} from "../../../components/ui";
import { formatDay, joinDetails } from "../../../lib/format";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries, mapQuery, type PagedQueryState } from "../../../lib/query";
import { useServerNow } from "../../../lib/serverClock";
import { useAccount } from "../../auth";
import { AssignmentRow } from "../components/AssignmentRow";
import { useBatchAssignments } from "../hooks/assignments";
import { useSubmissionCount } from "../hooks/grading";
import { useOwnBatchSubmissions } from "../hooks/submissions";

interface AssignmentListProps {
  query: PagedQueryState<Assignment>;
  renderItem: (assignment: Assignment) => ReactElement;
  emptyMessage: string;
  emptyAction?: ButtonProps;
}

/** The upcoming assignments, soonest first, and then the past ones, latest first. */
function AssignmentList({ query, renderItem, emptyMessage, emptyAction }: AssignmentListProps) {
  const { t } = useTranslation("assignments");
  const now = useServerNow();
  const isPast = ({ dueAt }: Assignment) => isLate(now, dueAt);
  const [past, upcoming] = partition(query.data ?? [], isPast);
  return (
    <QueryList
      query={{ ...query, data: query.data && [...upcoming.reverse(), ...past] }}
      getSectionTitle={(assignment) => t(isPast(assignment) ? "list.past" : "list.upcoming")}
      renderItem={renderItem}
      empty={
        <EmptyState
          illustration="prism"
          title={t("list.emptyTitle")}
          message={emptyMessage}
          action={emptyAction}
        />
      }
    />
  );
}

function StudentList({ batch }: { batch: Batch }) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const query = useBatchAssignments(batch.id);
  const submissions = useOwnBatchSubmissions(batch.id);
  return (
    <AssignmentList
      query={{
        ...query,
        ...mapQuery(combineQueries({ query, submissions }), (data) => data.query),
      }}
      emptyMessage={t("list.emptyStudent")}
      renderItem={(assignment) => {
        const submission = submissions.data?.find((own) => own.assignmentId === assignment.id);
        return (
          <AssignmentRow
            assignment={{ ...assignment, submission: submission ?? null }}
            onPress={() => navigation.navigate("Assignment", { assignmentId: assignment.id })}
          />
        );
      }}
    />
  );
}

function TeacherRow({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const waitingCount = useSubmissionCount("submitted", assignment.id).data;
  const status = waitingCount ? t("list.toGrade", { number: waitingCount }) : undefined;
  return (
    <ListRow
      icon="create-outline"
      tone="review"
      title={assignment.title}
      subtitle={joinDetails(
        formatDay(assignment.dueAt),
        t("marks", { count: assignment.maxMarks }),
      )}
      trailing={status ? <Pill tone="warning" label={status} /> : null}
      spokenStatus={status}
      onPress={() => navigation.navigate("Assignment", { assignmentId: assignment.id })}
    />
  );
}

function TeacherList({ batch }: { batch: Batch }) {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const query = useBatchAssignments(batch.id);
  const createAction: ButtonProps = {
    label: t("editor.newTitle"),
    icon: "add",
    onPress: () => navigation.navigate("AssignmentEditor", { batchId: batch.id }),
  };
  return (
    <>
      <AssignmentList
        query={query}
        emptyMessage={t("list.emptyTeacher")}
        emptyAction={createAction}
        renderItem={(assignment) => <TeacherRow assignment={assignment} />}
      />
      {Boolean(query.data?.length) && (
        <Footer>
          <Button {...createAction} />
        </Footer>
      )}
    </>
  );
}

export function AssignmentsTab({ batch }: { batch: Batch }) {
  const isTeacher = useAccount().role === "teacher";
  return isTeacher ? <TeacherList batch={batch} /> : <StudentList batch={batch} />;
}
