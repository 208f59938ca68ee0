import { useTranslation } from "react-i18next";
import {
  EmptyState,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  Section,
} from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { combineQueries } from "../../../lib/query";
import { useTeacherBatches, useTeacherCourses } from "../../courses";
import { useFeeTotals } from "../../fees";
import { HomeHeader, NotificationPermissionBanner, useLocalReminders } from "../../notifications";
import { NextSessionCard, useUpcomingSessions } from "../../sessions";
import { AnnouncementsSection } from "../components/AnnouncementsSection";
import { NoClassCard } from "../components/NoClassCard";
import { QuickActions } from "../components/QuickActions";
import { TeacherQueueList } from "../components/TeacherQueueList";
import { useTeacherQueues } from "../hooks/teacherQueues";
import { listReminderEvents } from "../reminderEvents";

function TeachingDay() {
  const { t } = useTranslation("home", { keyPrefix: "teacher" });
  const navigation = useAppNavigation();
  const queues = useTeacherQueues();
  // A callable, which can start cold or fail, so the other queues do not wait for it.
  const fees = useFeeTotals();
  const sessions = useUpcomingSessions().data;
  useLocalReminders(sessions && listReminderEvents({ sessions }));
  const scheduleClass = {
    label: t("scheduleClass"),
    icon: "calendar",
    onPress: () => navigation.navigate("ScheduleSession", {}),
  } as const;
  return (
    <ScrollContent onRefresh={combineQueries({ queues, fees }).refetch}>
      <NextSessionCard
        fallback={
          <NoClassCard
            title={t("noClassTitle")}
            message={t("noClassMessage")}
            action={scheduleClass}
          />
        }
      />
      <QuickActions />
      <NotificationPermissionBanner />
      <Section title={t("waiting")}>
        <QueryView query={queues} skeleton={<ListSkeleton isInline />}>
          {(data) => <TeacherQueueList {...data} fees={fees} />}
        </QueryView>
      </Section>
      <AnnouncementsSection />
    </ScrollContent>
  );
}

function FirstBatchPrompt() {
  const { t } = useTranslation("home", { keyPrefix: "teacher" });
  const navigation = useAppNavigation();
  const hasCourse = Boolean(useTeacherCourses().data?.length);
  const action = hasCourse
    ? {
        label: t("openBatches"),
        onPress: () => navigation.navigate("Tabs", { screen: "BatchesTab" }),
      }
    : { label: t("createCourse"), onPress: () => navigation.navigate("NewCourse") };
  return (
    <ScrollContent>
      <EmptyState
        illustration="prism"
        title={t("emptyTitle")}
        message={t("emptyMessage")}
        action={action}
      />
    </ScrollContent>
  );
}

export function TodayScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <QueryView query={useTeacherBatches()} skeleton={<ListSkeleton hasHero />}>
        {(batches) => (batches.length === 0 ? <FirstBatchPrompt /> : <TeachingDay />)}
      </QueryView>
    </Screen>
  );
}
