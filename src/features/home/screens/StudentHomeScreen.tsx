import { useTranslation } from "react-i18next";
import {
  ListCard,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Section,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { usePendingAssignments } from "../../assignments";
import { useAccount } from "../../auth";
import { useCurrentBatches } from "../../courses";
import { DueBanner } from "../../fees";
import { HomeHeader, NotificationPermissionBanner, useLocalReminders } from "../../notifications";
import { usePendingTests } from "../../online-tests";
import { NextSessionCard, useUpcomingSessions } from "../../sessions";
import { PerformanceSummaryRow } from "../../student-performance";
import { AnnouncementsSection } from "../components/AnnouncementsSection";
import { NoBatchState } from "../components/NoBatchState";
import { NoClassCard } from "../components/NoClassCard";
import { ToDoSection } from "../components/ToDoSection";
import { listReminderEvents } from "../reminderEvents";

export function StudentHomeScreen() {
  const { t } = useTranslation("home");
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const batches = useCurrentBatches();
  const tests = usePendingTests();
  const assignments = usePendingAssignments(userId);
  const agenda = combineQueries({ tests, assignments, sessions: useUpcomingSessions() });
  useLocalReminders(agenda.data && listReminderEvents(agenda.data));
  const openCourses = () => navigation.navigate("Tabs", { screen: "CoursesTab" });

  return (
    <Screen header={<HomeHeader />}>
      <QueryView query={batches} skeleton={<ListSkeleton hasHero />}>
        {({ length: batchCount }) =>
          batchCount === 0 ? (
            <ScrollContent>
              <DueBanner studentId={userId} />
              <NoBatchState onBrowse={openCourses} />
            </ScrollContent>
          ) : (
            <ScrollContent onRefresh={agenda.refetch}>
              <NextSessionCard
                fallback={
                  <NoClassCard
                    title={t("student.noClassTitle")}
                    message={t("student.noClassMessage")}
                    action={{ label: t("student.openCourses"), onPress: openCourses }}
                  />
                }
              />
              <DueBanner studentId={userId} />
              <NotificationPermissionBanner />
              <ToDoSection testsQuery={tests} assignmentsQuery={assignments} />
              <AnnouncementsSection />
              <Section title={t("student.progress")}>
                <ListCard>
                  <PerformanceSummaryRow />
                </ListCard>
              </Section>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
