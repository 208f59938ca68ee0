import type { Assignment, MissingStudent, Submission } from "@tarang/domain/assignments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Card, Chip, ChipRow, ListRow, QueryList, Text } from "../../../components/ui";
import { appendCount } from "../../../lib/format";
import { combineQueries } from "../../../lib/query";
import { useMissingStudents, useSubmissionCount, useSubmissionList } from "../hooks/grading";
import { BriefCard } from "./BriefCard";
import { StartGradingFooter } from "./StartGradingFooter";
import { SubmissionRow } from "./SubmissionRow";

const GROUPS = ["submitted", "graded", "missing"] as const;

export function TeacherAssignmentView({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation("assignments");
  const [group, setGroup] = useState<(typeof GROUPS)[number]>("submitted");
  const lists = {
    submitted: useSubmissionList("submitted", assignment.id),
    graded: useSubmissionList("graded", assignment.id),
    missing: useMissingStudents(assignment.id),
  };
  const counts = {
    submitted: useSubmissionCount("submitted", assignment.id).data,
    graded: useSubmissionCount("graded", assignment.id).data,
    missing: lists.missing.data?.length,
  };

  const header = (
    <>
      <BriefCard assignment={assignment} />
      <ChipRow>
        {GROUPS.map((name) => (
          <Chip
            key={name}
            label={appendCount(t(`review.${name}`), counts[name])}
            isSelected={name === group}
            onPress={() => setGroup(name)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <>
      <QueryList<Submission | MissingStudent>
        query={{ ...lists[group], refetch: combineQueries(lists).refetch }}
        header={header}
        renderItem={(item) =>
          "assignmentId" in item ? (
            <SubmissionRow submission={item} assignmentId={assignment.id} />
          ) : (
            <ListRow leading={<Avatar name={item.name} />} title={item.name} />
          )
        }
        empty={
          <Card>
            <Text color="muted" align="center">
              {t(`review.empty.${group}`)}
            </Text>
          </Card>
        }
      />
      <StartGradingFooter queue={lists.submitted.data} assignmentId={assignment.id} />
    </>
  );
}
