import type { ParentLink } from "@tarang/domain/auth";
import { useTranslation } from "react-i18next";
import { EmptyState, ListSkeleton, QueryView, Screen, ScrollContent } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { useRefetchActiveReads } from "../../../lib/query";
import { useSelectedWard, useWardLinks, WardSwitcher } from "../../auth";
import { useEnrollments } from "../../courses";
import { HomeHeader, NotificationPermissionBanner } from "../../notifications";
import { WardProgress, WeakChapters } from "../../student-performance";
import { WardRecords } from "../components/WardRecords";
import { WardTasks } from "../components/WardTasks";

function WardOverview({ link }: { link: ParentLink }) {
  const { t } = useTranslation("parents");
  const refetchActiveReads = useRefetchActiveReads();
  const { studentId, studentName } = link;
  return (
    <QueryView query={useEnrollments(studentId)} skeleton={<ListSkeleton hasHero />}>
      {(enrollments) => {
        const started = enrollments.filter(({ activatedAt }) => activatedAt !== null);
        return (
          <ScrollContent onRefresh={refetchActiveReads}>
            {started.length > 0 && <WardProgress studentId={studentId} studentName={studentName} />}
            <WardTasks link={link} enrollments={enrollments} />
            <NotificationPermissionBanner />
            {started.length > 0 ? (
              <>
                <WardRecords studentId={studentId} enrollments={started} />
                <WeakChapters studentId={studentId} />
              </>
            ) : (
              <EmptyState
                illustration="prism"
                title={t("home.notEnrolledTitle", { name: studentName })}
                message={t("home.notEnrolledMessage")}
              />
            )}
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}

function NoWardState() {
  const { t } = useTranslation("parents");
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration="orbit"
        title={t("home.emptyTitle")}
        message={t("home.emptyMessage")}
        action={{
          label: t("link.title"),
          icon: "add",
          onPress: () => navigation.navigate("LinkWard"),
        }}
      />
    </ScrollContent>
  );
}

export function ParentHomeScreen() {
  const query = useWardLinks();
  const links = query.data ?? [];
  const selectedLink = useSelectedWard(links);
  return (
    <Screen header={<HomeHeader />} toolbar={selectedLink && <WardSwitcher links={links} />}>
      <QueryView query={query} skeleton={<ListSkeleton hasHero />}>
        {() =>
          selectedLink ? (
            <WardOverview key={selectedLink.id} link={selectedLink} />
          ) : (
            <NoWardState />
          )
        }
      </QueryView>
    </Screen>
  );
}
