import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
} from "../../../components/ui";
import { useAppNavigation, type ScreenProps } from "../../../lib/navigation";
import type { QueryState } from "../../../lib/query";
import { useAccount } from "../../auth";
import { AttemptResult } from "../components/AttemptResult";
import { RunningAttempt } from "../components/RunningAttempt";
import { TestInstructions } from "../components/TestInstructions";
import { useAttempt } from "../hooks/attempts";
import { useTest } from "../hooks/tests";

function CancelledTest({ title }: { title: string }) {
  const { t } = useTranslation("onlineTests");
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <EmptyState
          illustration="orbit"
          title={t("cancelled.title")}
          message={t("cancelled.message")}
        />
      </ScrollContent>
    </Screen>
  );
}

/** An attempt shows without its test, which is unreadable once the enrollment has ended. */
function StudentTest({ testId }: { testId: string }) {
  const testQuery = useTest(testId);
  const attemptQuery = useAttempt(testId);
  const [test, attempt] = [testQuery.data, attemptQuery.data];

  if (test?.status === "cancelled") return <CancelledTest title={test.title} />;
  if (attempt?.status === "submitted") {
    return <AttemptResult attempt={attempt} closesAt={test?.closesAt} />;
  }
  if (attempt) return <RunningAttempt attempt={attempt} paperVersion={test?.paperVersion} />;
  if (test && attempt === null) return <TestInstructions test={test} />;
  const pendingQuery: QueryState<unknown> = test ? attemptQuery : testQuery;
  return (
    <Screen header={<Header title={test?.title ?? ""} />}>
      <QueryView query={pendingQuery} skeleton={<ListSkeleton hasHero />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function ReportRedirect({ testId }: { testId: string }) {
  const navigation = useAppNavigation();
  useEffect(() => navigation.replace("TestReport", { testId }), [navigation, testId]);
  return null;
}

/** A test as it stands for the student: its instructions, the running attempt, or the result. */
export function TestScreen({ route }: ScreenProps<"Test" | "TestResult">) {
  const { testId } = route.params;
  const Content = useAccount().role === "teacher" ? ReportRedirect : StudentTest;
  return <Content key={testId} testId={testId} />;
}
