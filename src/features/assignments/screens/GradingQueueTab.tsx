import { useTranslation } from "react-i18next";
import { EmptyState, QueryList, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { StartGradingFooter } from "../components/StartGradingFooter";
import { SubmissionRow } from "../components/SubmissionRow";
import { useSubmissionCount, useSubmissionList } from "../hooks/grading";

export function GradingQueueTab() {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const query = useSubmissionList("submitted");
  const totalCount = useSubmissionCount("submitted").data;
  const count = (query.hasMore ? totalCount : query.data?.length) ?? 0;
  return (
    <>
      <QueryList
        query={query}
        header={count > 0 && <Section title={t("review.waitingCount", { count })} />}
        renderItem={(submission) => <SubmissionRow submission={submission} />}
        empty={
          <EmptyState
            illustration="orbit"
            title={t("review.queueEmptyTitle")}
            message={t("review.queueEmptyMessage")}
            action={{
              label: t("editor.newTitle"),
              icon: "add",
              onPress: () => navigation.navigate("AssignmentEditor", {}),
            }}
          />
        }
      />
      <StartGradingFooter queue={query.data} />
    </>
  );
}
