import { getTestPhase, type OnlineTest } from "@tarang/domain/online-tests";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Header, QueryView, Screen, SegmentedControl } from "../../../components/ui";
import type { ScreenProps } from "../../../lib/navigation";
import { useServerNow } from "../../../lib/serverClock";
import { useTest } from "../../online-tests";
import { Absentees } from "../components/Absentees";
import { PublishedOverview } from "../components/PublishedOverview";
import { QuestionAnalysis } from "../components/QuestionAnalysis";
import { RankedResults } from "../components/RankedResults";
import { ReportMenu } from "../components/ReportMenu";

const TABS = ["results", "questions", "absent"] as const;
type Tab = (typeof TABS)[number];

function ReportContent({ test, tab }: { test: OnlineTest; tab: Tab }) {
  const phase = getTestPhase(test, useServerNow());
  if (phase !== "ranked") return <PublishedOverview test={test} phase={phase} />;
  if (tab === "results") return <RankedResults test={test} />;
  return tab === "questions" ? (
    <QuestionAnalysis testId={test.id} />
  ) : (
    <Absentees testId={test.id} />
  );
}

/** The teacher's page for a published test: its schedule until it is ranked, and then its report. */
export function TestReportScreen({ route }: ScreenProps<"TestReport">) {
  const { t } = useTranslation("testBuilder");
  const query = useTest(route.params.testId);
  const [tab, setTab] = useState<Tab>("results");
  const test = query.data;
  return (
    <Screen
      header={
        <Header
          title={test?.title ?? ""}
          subtitle={test?.batchName}
          action={test && <ReportMenu test={test} />}
        />
      }
      toolbar={
        test?.status === "ranked" && (
          <>
            <SegmentedControl
              options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            {test.scoredVersion < test.paperVersion && (
              <Banner icon="sync-outline" message={t("report.rescoring")} />
            )}
          </>
        )
      }
    >
      <QueryView query={query}>
        {(loadedTest) => <ReportContent test={loadedTest} tab={tab} />}
      </QueryView>
    </Screen>
  );
}
