import { useTranslation } from "react-i18next";
import { ListCard, ListRow, ListSkeleton, QueryView, Section } from "../../../components/ui";
import { useAppNavigation } from "../../../lib/navigation";
import { AnnouncementRow, useLatestAnnouncements } from "../../announcements";

export function AnnouncementsSection() {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useAppNavigation();
  const query = useLatestAnnouncements();
  const seeAll = { label: t("common:seeAll"), onPress: () => navigation.navigate("Announcements") };
  return (
    <Section title={t("student.announcements")} action={query.data?.length ? seeAll : undefined}>
      <QueryView query={query} skeleton={<ListSkeleton isInline rowCount={2} />}>
        {(announcements) => (
          <ListCard>
            {announcements.length === 0 && (
              <ListRow
                icon="megaphone-outline"
                title={t("student.noAnnouncements")}
                subtitle={t("student.noAnnouncementsHint")}
              />
            )}
            {announcements.map((announcement) => (
              <AnnouncementRow key={announcement.id} announcement={announcement} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
