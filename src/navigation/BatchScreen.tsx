import type { BatchTab } from "@tarang/domain/common";
import type { Batch } from "@tarang/domain/courses";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { Header, QueryView, Screen, SegmentedControl } from "../components/ui";
import { AssignmentsTab } from "../features/assignments/screens/AssignmentsTab";
import { useAccount } from "../features/auth";
import { BatchMenu, useBatch } from "../features/courses";
import { RosterTab } from "../features/fees/screens/RosterTab";
import { MaterialTab } from "../features/material/screens/MaterialTab";
import { SessionsTab } from "../features/sessions/screens/SessionsTab";
import { LeaderboardTab } from "../features/student-performance/screens/LeaderboardTab";
import { BatchTestsTab } from "../features/test-builder/screens/BatchTestsTab";
import { joinDetails } from "../lib/format";
import { useAppNavigation, type ScreenProps } from "../lib/navigation";

const TAB_COMPONENTS: Record<BatchTab, ComponentType<{ batch: Batch }>> = {
  sessions: SessionsTab,
  students: RosterTab,
  tests: BatchTestsTab,
  material: MaterialTab,
  assignments: AssignmentsTab,
  leaderboard: LeaderboardTab,
};

const STUDENT_TABS: BatchTab[] = ["sessions", "material", "assignments", "leaderboard"];
const TEACHER_TABS: BatchTab[] = [
  "sessions",
  "students",
  "tests",
  "material",
  "assignments",
  "leaderboard",
];

export function BatchScreen({ route }: ScreenProps<"Batch">) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useAccount();
  const query = useBatch(route.params.batchId);
  const tabs = role === "teacher" ? TEACHER_TABS : STUDENT_TABS;
  const tab = tabs.find((name) => name === route.params.tab) ?? "sessions";
  const TabContent = TAB_COMPONENTS[tab];
  const batch = query.data;
  return (
    <Screen
      header={
        <Header
          title={batch?.name ?? ""}
          subtitle={joinDetails(batch?.courseTitle, role === "student" && batch?.teacherName)}
          action={batch && <BatchMenu batch={batch} />}
        />
      }
      toolbar={
        batch && (
          <SegmentedControl
            options={tabs.map((value) => ({ value, label: t(`batchTabs.${value}`) }))}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
        )
      }
    >
      <QueryView query={query}>{(loadedBatch) => <TabContent batch={loadedBatch} />}</QueryView>
    </Screen>
  );
}
