import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { SolutionPages } from "../components/SolutionPages";
import { useAttempt } from "../hooks/attempts";
import { useSolutions } from "../hooks/papers";
import { useTest } from "../hooks/tests";

export function TestSolutionsScreen({ route }: ScreenProps<"TestSolutions">) {
  const { t } = useTranslation("onlineTests");
  const { testId } = route.params;
  const attemptQuery = useAttempt(testId);
  const attempt = attemptQuery.data;
  const test = useTest(testId).data;
  const solutions = useSolutions(testId, attempt?.scoredVersion ?? test?.paperVersion);
  const batchId = attempt?.batchId ?? test?.batchId;
  const title = attempt?.testTitle ?? test?.title ?? t("solution.screenTitle");

  if (solutions.data && attempt !== undefined && batchId !== undefined) {
    const { questions } = solutions.data;
    return (
      <SolutionPages title={title} batchId={batchId} questions={questions} attempt={attempt} />
    );
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={combineQueries({ solutions, attemptQuery })}>{() => null}</QueryView>
    </Screen>
  );
}
